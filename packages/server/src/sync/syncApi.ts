import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { syncRoutes } from '@tea/core/api/sync';
import type { SyncRecord } from '@tea/core/sync/syncRecord';
import { routesOf } from '../http/routesOf';
import { pushRecords } from './pushRecords';
import { BY_VERSION_INDEX, syncRecords } from './schema';

const PULL_PAGE_RECORDS = 1000;

export async function syncApi(app: FastifyInstance) {
  const { db } = app;
  const route = routesOf(app, syncRoutes);

  const { userId, version, kind, record } = syncRecords;
  const changesSince = db
    .select({ version, kind, record })
    .from(syncRecords)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        gt(version, sql.placeholder('since')),
        BY_VERSION_INDEX,
      ),
    )
    .orderBy(version)
    .limit(PULL_PAGE_RECORDS)
    .prepare('changes_since');

  route('POST /sync/push', async ({ user, body }) => ({
    receipts: await pushRecords(db, user.id, body.records),
  }));

  route(
    'GET /sync/pull',
    async ({ user, query }) => {
      const since = Number(query.since ?? 0);
      const rows = await changesSince.execute({ userId: user.id, since });
      return {
        records: rows.map(({ kind, record }) => ({ kind, record }) as SyncRecord),
        cursor: String(rows.at(-1)?.version ?? since),
        hasMore: rows.length === PULL_PAGE_RECORDS,
      };
    },
    // These records went through their schema when they were pushed.
    { serializerCompiler: () => JSON.stringify },
  );
}
