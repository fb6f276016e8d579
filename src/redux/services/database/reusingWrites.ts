import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from './types';

/** Keeps each write prepared, which makes it one call to SQLite's thread instead of three. */
export function reusingWrites(file: SQLiteDatabase): Sql {
  const prepared: Record<string, SQLiteStatement> = {};
  return {
    execAsync: (source) => file.execAsync(source),
    getAllAsync: <Row>(source: string, params: SqlValue[]) => file.getAllAsync<Row>(source, params),
    runAsync: async (source, params) =>
      (prepared[source] ??= await file.prepareAsync(source)).executeAsync(params),
  };
}
