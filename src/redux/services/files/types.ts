export type TextFile = { name: string; mimeType: string; text: string };

export type Files = {
  /** Undefined when the user picks nothing. */
  pick(): Promise<{ size: number; text(): Promise<string> } | undefined>;
  /** Hands a file to the user: the share sheet on phones, a download in a browser. */
  save(file: TextFile): Promise<void>;
};
