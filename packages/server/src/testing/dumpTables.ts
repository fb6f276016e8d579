import { sql } from 'drizzle-orm';

import type { Db } from '../database/database';

/** Every row of every table, as text. */
export async function dumpTables(db: Db) {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const rows = tables.map(({ name }) =>
    db.select({ row: sql`whole::text` }).from(sql`${sql.identifier(name)} as whole`),
  );
  return JSON.stringify(await Promise.all(rows));
}
