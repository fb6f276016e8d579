import { and, eq, sql, type SQL } from 'drizzle-orm';

import { parentIdOf, type SyncRecord } from '@tea/core/sync/syncRecord';
import type { Db } from '../database/database';
import { syncRecords } from './schema';

type Stored = SyncRecord & { restampedFrom: number[] | null };

/** One array parameter, since a family may have more members than a statement has parameters. */
const arrayOf = (ids: string[]) => sql`${sql.param([...new Set(ids)])}::uuid[]`;

function recordsThat(tx: Db, userId: string, match: SQL) {
  const { kind, record, restampedFrom } = syncRecords;
  return tx
    .select({ kind, record, restampedFrom })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), match));
}

/** A look-up for each id. Given a list, the planner would scan all of a new account. */
export async function loadRecords(tx: Db, userId: string, ids: string[]) {
  const held = recordsThat(tx, userId, sql`${syncRecords.id} = wanted`)
    .limit(1)
    .as('held');
  const rows = await tx
    .select({ kind: held.kind, record: held.record, restampedFrom: held.restampedFrom })
    .from(sql`unnest(${arrayOf(ids)}) as wanted`)
    .crossJoinLateral(held);
  return rows as Stored[];
}

const loadChildren = async (tx: Db, userId: string, ids: string[]) =>
  (await recordsThat(tx, userId, sql`${syncRecords.parentId} = any(${arrayOf(ids)})`)) as Stored[];

const GENERATIONS = 2;

/** Adds to `byId` the stored ancestors and descendants of `entries` that it lacks. */
export async function loadRelatives(
  tx: Db,
  userId: string,
  entries: SyncRecord[],
  byId: Map<string, SyncRecord>,
) {
  async function walk(load: typeof loadRecords, linkOf: (entry: SyncRecord) => string | null) {
    let generation = entries;
    for (let step = 0; step < GENERATIONS; step += 1) {
      const links = generation.map(linkOf).filter((id) => id !== null);
      if (links.length === 0) return;
      generation = await load(tx, userId, links);
      for (const entry of generation) {
        if (!byId.has(entry.record.id)) byId.set(entry.record.id, entry);
      }
    }
  }
  await walk(loadRecords, parentIdOf);
  await walk(loadChildren, ({ kind, record }) =>
    kind === 'brands' || kind === 'types' ? record.id : null,
  );
}
