import type { Receipt } from '@tea/core/api/sync';
import { edited, RECORD_KINDS, type RecordKind, type RecordSet } from '@tea/core/model/recordSet';
import { foldTwins } from '@tea/core/sync/foldTwins';
import { isSameVersion, merge } from '@tea/core/sync/merge';
import {
  entriesOf,
  MAX_PUSH_RECORDS,
  recordSetOf,
  type SyncRecord,
} from '@tea/core/sync/syncRecord';
import { markSynced, putRecords, selectOpenBook, selectRecords } from '../database/records';
import type { Sql, SqlValue } from '../database/types';

export async function selectEntries(
  sql: Sql,
  clause: string,
  params: SqlValue[] = [],
  kinds: readonly RecordKind[] = RECORD_KINDS,
) {
  const found = kinds.map(async (kind) => [kind, await selectRecords(sql, kind, clause, params)]);
  return entriesOf(Object.fromEntries(await Promise.all(found)));
}

export const selectUnsyncedBook = (sql: Sql) =>
  selectEntries(
    sql,
    'unsynced = 1',
    [],
    RECORD_KINDS.filter((kind) => kind !== 'brews'),
  );

/** A batch at a time, so that a long log neither fills the memory nor holds up the user's writes. */
export const selectUnsyncedBrews = (sql: Sql, afterId: string) =>
  selectEntries(
    sql,
    'unsynced = 1 AND id > ? ORDER BY id LIMIT ?',
    [afterId, MAX_PUSH_RECORDS],
    ['brews'],
  );

export async function hasRecords(sql: Sql, owner: string, condition: string) {
  const any = RECORD_KINDS.map((kind) => `SELECT 1 FROM ${kind} WHERE owner = ?1 AND ${condition}`);
  return (await sql.getAllAsync(`${any.join(' UNION ALL ')} LIMIT 1`, [owner])).length > 0;
}

/** This device's versions of the given records, by id. */
export async function selectHeld(sql: Sql, entries: SyncRecord[], condition = 'TRUE') {
  const held = await selectEntries(
    sql,
    `${condition} AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map(({ record }) => record.id))],
    [...new Set(entries.map(({ kind }) => kind))],
  );
  return new Map(held.map(({ record }) => [record.id, record]));
}

// Each of the following gives the records that the screens have not seen yet.

/** The server's version stands, unless an edit that is still to be pushed outranks it. */
export async function storePulled(sql: Sql, pulled: SyncRecord[]): Promise<RecordSet> {
  const unsynced = await selectHeld(sql, pulled, 'unsynced = 1');
  const synced = await selectHeld(sql, pulled, 'unsynced = 0');
  const news = recordSetOf(
    pulled.filter(({ record }) => {
      const [edit, held] = [unsynced.get(record.id), synced.get(record.id)];
      return edit ? merge(record, edit) === record : !held || !isSameVersion(held, record);
    }),
  );
  await putRecords(sql, news, 'synced');
  return news;
}

/** A record that was edited again while on its way stays unsynced, as does a refused one. */
export async function storeReceipts(sql: Sql, sent: SyncRecord[], receipts: Receipt[]) {
  const held = await selectHeld(sql, sent);
  const stored: SyncRecord[] = [];
  const replacements: SyncRecord[] = [];
  for (const [index, entry] of sent.entries()) {
    const [receipt, current] = [receipts[index], held.get(entry.record.id)];
    if (!current || !isSameVersion(current, entry.record)) continue;
    if (receipt?.outcome === 'stored') stored.push(entry);
    if (receipt?.outcome === 'replaced') replacements.push(receipt.by);
  }
  const news = recordSetOf(replacements);
  await markSynced(sql, recordSetOf(stored));
  await putRecords(sql, news, 'synced');
  return news;
}

export async function storeFoldedTwins(sql: Sql, now: number): Promise<RecordSet> {
  const unsent = [
    ...(await selectRecords(sql, 'brands', 'unsynced = 1')),
    ...(await selectRecords(sql, 'types', 'unsynced = 1')),
  ];
  const unsentIds = new Set(unsent.map(({ id }) => id));
  const { brands, types, typeTwins } = foldTwins(await selectOpenBook(sql), unsentIds, now);

  const ofTwins = <Kind extends 'doses' | 'brews'>(kind: Kind) =>
    selectRecords(sql, kind, 'deleted = 0 AND typeId IN (SELECT value FROM json_each(?))', [
      JSON.stringify([...typeTwins.keys()]),
    ]);
  const move = ({ typeId }: { typeId: string | null }) => ({
    typeId: typeTwins.get(typeId ?? '')?.id,
  });
  const doses = (await ofTwins('doses')).map((dose) => edited(dose, move(dose), now));
  const brews = (await ofTwins('brews')).map((brew) => edited(brew, move(brew), now));

  const folded = { brands, types, doses, brews };
  await putRecords(sql, folded, 'unsynced');
  return folded;
}
