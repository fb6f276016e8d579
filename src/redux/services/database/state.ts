import type { Sql } from './types';

export const GUEST = 'guest';

/** SQL for whose book is open: `GUEST` or an account's id. */
export const OPEN_OWNER = "(SELECT value ->> '$' FROM state WHERE key = 'owner')";

/** Single values that must change in the same transaction as records. */
export async function readState<Value>(sql: Sql, key: string): Promise<Value | null> {
  const [row] = await sql.getAllAsync<{ value: string }>('SELECT value FROM state WHERE key = ?', [
    key,
  ]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeState(sql: Sql, key: string, value: unknown) {
  await sql.runAsync('INSERT OR REPLACE INTO state VALUES (?, ?)', [key, JSON.stringify(value)]);
}
