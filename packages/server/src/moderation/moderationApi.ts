import type { FastifyInstance } from 'fastify';

import { moderationRoutes } from '@tea/core/api/moderation';
import { SUBMISSION_KINDS } from '@tea/core/model/review';
import { routesOf } from '../http/routesOf';
import { approve } from './approve';
import { block, listBlocks, unblock } from './blocks';
import { inTurn } from './inTurn';
import { countQueues, listPending, listReported } from './queues';
import { reject } from './reject';
import { fileReport, listReportsBy, resolveReports } from './reports';

export async function moderationApi(app: FastifyInstance) {
  const { db } = app;
  const route = routesOf(app, moderationRoutes);

  route('POST /reports', ({ user, body: { reason, ...target } }) =>
    inTurn(db, (tx) => fileReport(tx, user.id, target, reason)),
  );
  route('GET /reports', ({ user, query }) => listReportsBy(db, user.id, query.cursor));

  route('POST /blocks', ({ user, body }) =>
    inTurn(db, (tx) => block(tx, user.id, body.blockedUserId)),
  );
  route('GET /blocks', ({ user, query }) => listBlocks(db, user.id, query.cursor));
  route('DELETE /blocks/:id', ({ user, params }) => unblock(db, user.id, params.id));

  route('GET /moderation/counts', () => countQueues(db));
  for (const kind of SUBMISSION_KINDS) {
    route(`GET /moderation/${kind}s`, ({ query }) => listPending(db, kind, query.cursor));
  }
  route('GET /moderation/reports', ({ query }) => listReported(db, query.cursor));

  route('POST /moderation/approve', ({ body }) => inTurn(db, (tx) => approve(tx, body)));
  route('POST /moderation/reject', ({ body }) => inTurn(db, (tx) => reject(tx, body, body.reason)));
  route('POST /moderation/reports', ({ body: { status, reason, ...target } }) =>
    inTurn(db, (tx) => resolveReports(tx, target, status, reason)),
  );
}
