import type { SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from '../createQueue';
import { MIGRATIONS } from './migrations';
import { reusingWrites } from './reusingWrites';
import { DatabaseUnavailable, type Database, type Sql } from './types';

// A long log's indexes outgrow the default 2 MB, and in a browser each page that misses is slow.
const MAX_CACHE_KIB = 64 * 1024;

async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>) {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this second rollback fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql) {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseUnavailable('fromNewerVersion');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () =>
      sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Transactions on one connection would interleave, so all work waits in one queue. */
export async function createDatabase(file: SQLiteDatabase): Promise<Database> {
  const sql = reusingWrites(file);
  await sql.execAsync(`PRAGMA cache_size = -${MAX_CACHE_KIB}; PRAGMA temp_store = MEMORY;`);
  await migrate(sql);
  const enqueue = createQueue();
  return {
    read: (query) => enqueue(() => query(sql)),
    write: (work, onCommit) =>
      enqueue(async () => {
        const result = await inTransaction(sql, work);
        onCommit?.(result);
        return result;
      }),
  };
}
