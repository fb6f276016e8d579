import { RECORD_KINDS } from '@tea/core/model/recordSet';
import { merge } from '@tea/core/sync/merge';
import { recordSetOf, restated } from '@tea/core/sync/syncRecord';
import { putRecords } from '../database/records';
import { GUEST, writeState } from '../database/state';
import type { Sql } from '../database/types';
import { hasRecords, selectEntries, selectHeld } from './syncQueries';

export const cursorKey = (accountId: string) => `cursor:${accountId}`;

export const openBookOf = (sql: Sql, owner: string) => writeState(sql, 'owner', owner);

/** The next sync exchanges everything, which also mends a server that was restored from a backup. */
export async function forgetWhatIsSynced(sql: Sql, accountId: string) {
  await writeState(sql, cursorKey(accountId), null);
  for (const kind of RECORD_KINDS) {
    await sql.runAsync(`UPDATE ${kind} SET unsynced = 1 WHERE owner = ?`, [accountId]);
  }
}

export const hasGuestBook = (sql: Sql) => hasRecords(sql, GUEST, 'deleted = 0');

/**
 * Moves one owner's records into another's book, and leaves that one open. The two can share ids,
 * through a backup, and a delete made in one book never removes what lives in the other.
 */
export async function moveBook(sql: Sql, from: string, to: string) {
  await openBookOf(sql, from);
  const entries = await selectEntries(sql, 'TRUE');
  for (const kind of RECORD_KINDS)
    await sql.runAsync(`DELETE FROM ${kind} WHERE owner = ?`, [from]);

  await openBookOf(sql, to);
  const heldById = await selectHeld(sql, entries);
  const moving = entries.flatMap((entry) => {
    const held = heldById.get(entry.record.id);
    // A deleted vessel hides a preset.
    if (entry.record.deleted) return entry.kind === 'vessels' && !held ? entry : [];
    if (held?.deleted)
      return restated(entry, { updatedAt: Math.max(entry.record.updatedAt, held.updatedAt + 1) });
    return held && merge(held, entry.record) === held ? [] : entry;
  });
  await putRecords(sql, recordSetOf(moving), 'unsynced');
}
