export type Channel = { id: 'whatsApp' | 'sheet'; send(text: string): Promise<unknown> };

export type Messaging = {
  /** What comes before a link's path. */
  origin: string;
  /** The ways to send here, the main one first. */
  channels: Channel[];
  copy(text: string): Promise<void>;
};
