export type SqlValue = string | number | null;

/** The part of expo-sqlite that we use. Only its async calls are safe on web. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
};

export type Database = {
  /** Runs between writes, so it never sees half of one. */
  read<Result>(query: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs one transaction. `onCommit` is called before the next read or write begins. */
  write<Result>(
    work: (sql: Sql) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result>;
};

export type DatabaseFault = 'cannotOpen' | 'fromNewerVersion' | 'inAnotherTab' | 'insecureAddress';

export class DatabaseUnavailable extends Error {
  constructor(readonly fault: DatabaseFault) {
    super(`The database is unavailable: ${fault}`);
  }
}

export type DatabaseFile = {
  open(): Promise<Database>;
  /** Readies another try after a failed `open`. On web that takes a reload. */
  reclaim(): Promise<void>;
};

export const DATABASE_NAME = 'tea.db';
