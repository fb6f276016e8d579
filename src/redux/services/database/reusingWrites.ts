import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from './types';

/** Keeps each write prepared, which makes it one call to SQLite's thread instead of three. */
export function reusingWrites(file: SQLiteDatabase): Sql {
  const prepared: Record<string, SQLiteStatement | undefined> = {};
  return {
    execAsync: (source) => file.execAsync(source),
    getAllAsync: <Row>(source: string, params: SqlValue[]) => file.getAllAsync<Row>(source, params),
    async runAsync(source, params) {
      const statement = (prepared[source] ??= await file.prepareAsync(source));
      try {
        return await statement.executeAsync(params);
      } catch (error) {
        // One that stopped midway would block later commits. Ending it reports its error again.
        prepared[source] = undefined;
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
