import {
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type RecordSet,
} from '@tea/core/model/recordSet';
import { OPEN_OWNER } from './state';
import type { Sql, SqlValue } from './types';

const SYNCED = ['id', 'updatedAt', 'deleted'] as const;

// prettier-ignore
const COLUMNS: { [Kind in RecordKind]: (keyof RecordOf[Kind] & string)[] } = {
  brands: [...SYNCED, 'name', 'country', 'createdAt'],
  types: [...SYNCED, 'brandId', 'name', 'communityTypeId', 'createdAt'],
  doses: [
    ...SYNCED, 'typeId', 'label', 'teaGPerL', 'sugarGPerL', 'steepSec', 'milkMlPerL', 'milkLeadSec',
    'note', 'sourceDoseId', 'createdAt',
  ],
  brews: [
    ...SYNCED, 'doseId', 'typeId', 'brandName', 'typeName', 'doseLabel', 'waterMl', 'teaG', 'sugarG',
    'milkMl', 'teaGPerL', 'sugarGPerL', 'plannedSteepSec', 'steepSec', 'ratings', 'very', 'forGuests',
    'awaitsRating', 'brewedAt',
  ],
  vessels: [...SYNCED, 'name', 'ml'],
};

const FLAGS = ['deleted', 'forGuests', 'awaitsRating'];
const LISTS = ['ratings', 'very'];

function decode(row: Record<string, unknown>) {
  for (const column of FLAGS) if (column in row) row[column] = row[column] === 1;
  for (const column of LISTS) if (column in row) row[column] = JSON.parse(String(row[column]));
  return row;
}

/** The open book's records. `clause` goes on from WHERE, and must itself leave out tombstones. */
export async function selectRecords<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  clause: string,
  params: SqlValue[] = [],
): Promise<RecordOf[Kind][]> {
  const rows = await sql.getAllAsync<Record<string, unknown>>(
    `SELECT ${COLUMNS[kind].join()} FROM ${kind} WHERE owner = ${OPEN_OWNER} AND ${clause}`,
    params,
  );
  return rows.map(decode) as RecordOf[Kind][];
}

/** Tombstones included. */
export const selectByIds = <Kind extends RecordKind>(sql: Sql, kind: Kind, ids: string[]) =>
  selectRecords(sql, kind, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);

/** Writes whole records to the open book, one statement a kind. */
export async function putRecords(sql: Sql, records: RecordSet, mark: 'unsynced' | 'synced') {
  for (const kind of RECORD_KINDS) {
    const rows = records[kind];
    if (!rows?.length) continue;
    const fields = COLUMNS[kind].map((column) => `record.value ->> '${column}'`);
    await sql.runAsync(
      `INSERT OR REPLACE INTO ${kind} (owner, unsynced, ${COLUMNS[kind].join()})
       SELECT ${OPEN_OWNER}, ?, ${fields.join()} FROM json_each(?) AS record`,
      [mark === 'unsynced' ? 1 : 0, JSON.stringify(rows)],
    );
  }
}

/** Unlike `putRecords`, it leaves the log's indexes alone. */
export async function markSynced(sql: Sql, records: RecordSet) {
  for (const kind of RECORD_KINDS) {
    const ids = records[kind]?.map(({ id }) => id);
    if (!ids?.length) continue;
    await sql.runAsync(
      `UPDATE ${kind} SET unsynced = 0
       WHERE owner = ${OPEN_OWNER} AND id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }
}

/** What the store mirrors: everything but the brews. Deleted vessels hide their presets. */
export async function selectOpenBook(sql: Sql) {
  const [brands, types, doses, vessels] = await Promise.all([
    selectRecords(sql, 'brands', 'deleted = 0'),
    selectRecords(sql, 'types', 'deleted = 0'),
    selectRecords(sql, 'doses', 'deleted = 0'),
    selectRecords(sql, 'vessels', 'TRUE'),
  ]);
  return { brands, types, doses, vessels };
}
