import { eq, sql } from 'drizzle-orm';

import type { Receipt } from '@tea/core/api/sync';
import { isSameVersion, merge } from '@tea/core/sync/merge';
import { settleFamilies } from '@tea/core/sync/settleFamilies';
import { parentIdOf, restated, type SyncRecord } from '@tea/core/sync/syncRecord';
import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import { notifyUser } from '../socket/notices';
import { loadRecords, loadRelatives } from './loadRelatives';
import { syncCounters, syncRecords } from './schema';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;
const RESTAMPS_REMEMBERED = 16;

type Restamps = Map<string, number[] | null>;

/** Waits for the user's other pushes, and gives the last version that they used. */
async function lockCounter(tx: Db, userId: string) {
  const counter = await tx
    .insert(syncCounters)
    .values({ userId, version: 0 })
    .onConflictDoUpdate({ target: syncCounters.userId, set: { version: syncCounters.version } })
    .returning();
  return onlyRow(counter).version;
}

/**
 * Restamps what a fast clock wrote. The stamp is remembered, and a repeat of it gives null:
 * restamped again, it would outrank the edits made since.
 */
function withSaneStamp(entry: SyncRecord, held: SyncRecord | undefined, restamps: Restamps) {
  const { id, updatedAt } = entry.record;
  const earlier = restamps.get(id) ?? [];
  if (earlier.includes(updatedAt)) return null;
  if (updatedAt <= Date.now() + MAX_CLOCK_LEAD_MS) return entry;
  restamps.set(id, [...earlier, updatedAt].slice(-RESTAMPS_REMEMBERED));
  return restated(entry, { updatedAt: Math.max(Date.now(), (held?.record.updatedAt ?? 0) + 1) });
}

async function store(
  tx: Db,
  userId: string,
  changed: SyncRecord[],
  after: number,
  restamps: Restamps,
) {
  const rows = changed.map((entry, index) => ({
    user_id: userId,
    id: entry.record.id,
    kind: entry.kind,
    parent_id: parentIdOf(entry),
    version: after + index + 1,
    record: entry.record,
    restamped_from: restamps.get(entry.record.id),
  }));
  // One JSON parameter costs far less to build and bind than one parameter a field.
  await tx.execute(sql`
    insert into ${syncRecords}
    select * from json_populate_recordset(null::${syncRecords}, ${JSON.stringify(rows)}::text::json)
    on conflict (user_id, id) do update set
      parent_id = excluded.parent_id, version = excluded.version, record = excluded.record,
      restamped_from = coalesce(excluded.restamped_from, ${syncRecords.restampedFrom})`);

  const version = after + rows.length;
  await tx.update(syncCounters).set({ version }).where(eq(syncCounters.userId, userId));
  await notifyUser(tx, userId, { type: 'sync' });
}

function receiptFor(sent: SyncRecord | null, byId: Map<string, SyncRecord>): Receipt {
  const kept = sent && byId.get(sent.record.id);
  if (!kept || kept.kind !== sent.kind) return { outcome: 'refused' };
  if (isSameVersion(kept.record, sent.record)) return { outcome: 'stored' };
  return { outcome: 'replaced', by: kept };
}

/** `sent` holds null where a record was not valid. */
export function pushRecords(db: Db, userId: string, sent: (SyncRecord | null)[]) {
  const valid = sent.filter((entry) => entry !== null);
  const ids = valid.map(({ record }) => record.id);

  return db.transaction(async (tx) => {
    const lastVersion = await lockCounter(tx, userId);
    const stored = await loadRecords(tx, userId, ids);
    const byId = new Map<string, SyncRecord>(stored.map((row) => [row.record.id, row]));
    const restamps: Restamps = new Map(stored.map((row) => [row.record.id, row.restampedFrom]));
    const changed = new Map<string, SyncRecord>();

    function keep(entry: SyncRecord) {
      byId.set(entry.record.id, entry);
      changed.set(entry.record.id, entry);
    }

    for (const entry of valid) {
      const held = byId.get(entry.record.id);
      if (held && held.kind !== entry.kind) continue;
      const sane = withSaneStamp(entry, held, restamps);
      if (sane && (!held || merge(held.record, sane.record) === sane.record)) keep(sane);
    }

    if (changed.size > 0) {
      await loadRelatives(tx, userId, [...changed.values()], byId);
      settleFamilies(byId).forEach(keep);
      await store(tx, userId, [...changed.values()], lastVersion, restamps);
    }
    return sent.map((entry) => receiptFor(entry, byId));
  });
}
