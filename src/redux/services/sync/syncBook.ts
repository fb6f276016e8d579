import type { syncRoutes } from '@tea/core/api/sync';
import type { RecordSet } from '@tea/core/model/recordSet';
import { entriesOf, MAX_PUSH_RECORDS, type SyncRecord } from '@tea/core/sync/syncRecord';
import { readState, writeState } from '../database/state';
import type { Database, Sql } from '../database/types';
import { ApiError } from '../network/ApiError';
import type { Client } from '../network/createHttp';
import { cursorKey } from './owners';
import {
  hasRecords,
  selectUnsyncedBook,
  selectUnsyncedBrews,
  storeFoldedTwins,
  storePulled,
  storeReceipts,
} from './syncQueries';

export type SyncOptions = {
  accountId: string;
  database: Database;
  now(): number;
  onArrived(records: RecordSet): void;
  /** How many records this sync has sent or received so far. */
  onProgress(count: number): void;
};

/** In this order, no batch leaves the server with a live child under a deleted parent. */
const inPushOrder = (entries: SyncRecord[]) => [
  ...entries.filter(({ record }) => !record.deleted),
  ...entries.filter(({ record }) => record.deleted).reverse(),
];

const mayHaveTwin = ({ kind, record }: SyncRecord) =>
  (kind === 'brands' || kind === 'types') && !record.deleted;

/** Pushes, then pulls. Each batch is stored as it completes, so it can be cut off anywhere. */
export async function syncBook(call: Client<typeof syncRoutes>, options: SyncOptions) {
  const { accountId, database, now, onArrived, onProgress } = options;
  const movedIds = new Set<string>();
  let refused = 0;

  const inOwnBook =
    <Result>(work: (sql: Sql) => Promise<Result>) =>
    async (sql: Sql) => {
      const isOpen = (await readState(sql, 'owner')) === accountId;
      if (!isOpen) throw new ApiError({ code: 'unauthorized' });
      return work(sql);
    };
  const readUnsynced = () => database.read(inOwnBook(selectUnsyncedBook));
  const store = (work: (sql: Sql) => Promise<RecordSet>) =>
    database.write(inOwnBook(work), (news) => entriesOf(news).length > 0 && onArrived(news));

  function count(entries: SyncRecord[]) {
    for (const { record } of entries) movedIds.add(record.id);
    onProgress(movedIds.size);
  }

  async function push(entries: SyncRecord[]) {
    for (let start = 0; start < entries.length; start += MAX_PUSH_RECORDS) {
      const records = entries.slice(start, start + MAX_PUSH_RECORDS);
      const { receipts } = await call('POST /sync/push', { body: { records } });
      await store((sql) => storeReceipts(sql, records, receipts));
      refused += receipts.filter(({ outcome }) => outcome === 'refused').length;
      count(records);
    }
  }

  async function pushBrews(afterId = ''): Promise<void> {
    const brews = await database.read(inOwnBook((sql) => selectUnsyncedBrews(sql, afterId)));
    await push(brews);
    const lastOfFullBatch = brews[MAX_PUSH_RECORDS - 1];
    if (lastOfFullBatch) return pushBrews(lastOfFullBatch.record.id);
  }

  async function pull(): Promise<void> {
    const since = await database.read((sql) => readState<string>(sql, cursorKey(accountId)));
    const { records, cursor, hasMore } = await call('GET /sync/pull', {
      query: { since: since ?? '' },
    });
    if (records.length === 0) return;
    await store(async (sql) => {
      await writeState(sql, cursorKey(accountId), cursor);
      return storePulled(sql, records);
    });
    count(records);
    if (hasMore) return pull();
  }

  let unsynced = await readUnsynced();
  if (unsynced.some(mayHaveTwin)) {
    await pull();
    await store((sql) => storeFoldedTwins(sql, now()));
    unsynced = await readUnsynced();
  }
  await push(inPushOrder(unsynced));
  await pushBrews();
  await pull();

  if (refused > 0) return 'failed';
  const hasNewEdits = await database.read((sql) => hasRecords(sql, accountId, 'unsynced = 1'));
  return hasNewEdits ? 'waiting' : 'synced';
}
