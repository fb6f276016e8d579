import type { Brew } from '@tea/core/model/records';
import { selectRecords } from './records';
import { OPEN_OWNER } from './state';
import type { Sql } from './types';

type Page = { limit: number; typeId?: string; after?: Brew };

/** Newest first. A page goes on from the last one's final brew, so depth costs nothing. */
export const selectLogPage = (sql: Sql, { limit, typeId, after }: Page) =>
  selectRecords(
    sql,
    'brews',
    `deleted = 0 ${typeId ? 'AND typeId = ?' : ''} ${after ? 'AND (brewedAt, id) < (?, ?)' : ''}
     ORDER BY brewedAt DESC, id DESC LIMIT ?`,
    [...(typeId ? [typeId] : []), ...(after ? [after.brewedAt, after.id] : []), limit],
  );

/** Every type ever brewed, deleted ones too. The grouping reads only an index. */
export const selectLoggedTypes = (sql: Sql) =>
  sql.getAllAsync<{ typeId: string; brandName: string; typeName: string }>(
    `SELECT typeId, brandName, typeName FROM brews WHERE rowid IN (
       SELECT max(rowid) FROM brews WHERE owner = ${OPEN_OWNER} AND typeId NOT NULL GROUP BY typeId)`,
    [],
  );

/** Tombstones included, so that only an index is read. */
export async function countBrewRows(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM brews WHERE owner = ${OPEN_OWNER}`,
    [],
  );
  return row?.count ?? 0;
}
