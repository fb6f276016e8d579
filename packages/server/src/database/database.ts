import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction on it. Inside a transaction, use only that transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Listener = {
  onMessage(payload: string): void;
  /** Listening was interrupted and is back, so messages may have been missed. */
  onGap(): void;
};

export type Database = {
  db: Db;
  listen(channel: string, listener: Listener): Promise<() => Promise<void>>;
  close(): Promise<void>;
};

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
