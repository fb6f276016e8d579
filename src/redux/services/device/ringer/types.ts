/** The app's own ring, beside the system's. Starting or stopping twice does nothing more. */
export type Ringer = { start(): Promise<void>; stop(): void };
