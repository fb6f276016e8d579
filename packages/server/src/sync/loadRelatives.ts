import { and, eq, sql, type Column } from 'drizzle-orm';

import { parentIdOf, type SyncRecord } from '@tea/core/sync/syncRecord';
import type { Db } from '../database/database';
import { syncRecords } from './schema';

/** One array parameter, since a family may have more members than a statement has parameters. */
export async function loadRecords(tx: Db, userId: string, column: Column, ids: string[]) {
  if (ids.length === 0) return [];
  const { kind, record, restampedFrom } = syncRecords;
  const rows = await tx
    .select({ kind, record, restampedFrom })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), sql`${column} = any(${sql.param(ids)}::uuid[])`));
  return rows as (SyncRecord & { restampedFrom: number[] | null })[];
}

const GENERATIONS = 2;

/** Adds to `byId` the stored ancestors and descendants of `entries` that it lacks. */
export async function loadRelatives(
  tx: Db,
  userId: string,
  entries: SyncRecord[],
  byId: Map<string, SyncRecord>,
) {
  async function walk(column: Column, linkOf: (entry: SyncRecord) => string | null) {
    let generation = entries;
    for (let step = 0; step < GENERATIONS; step += 1) {
      const links = generation.map(linkOf).filter((id) => id !== null);
      generation = await loadRecords(tx, userId, column, links);
      for (const entry of generation) {
        if (!byId.has(entry.record.id)) byId.set(entry.record.id, entry);
      }
    }
  }
  await walk(syncRecords.id, parentIdOf);
  await walk(syncRecords.parentId, ({ kind, record }) =>
    kind === 'brands' || kind === 'types' ? record.id : null,
  );
}
