import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { communityRoutes } from '@tea/core/api/community';
import { foundRow } from '../http/foundRow';
import { routesOf } from '../http/routesOf';
import { deleteContent } from '../moderation/deleteContent';
import { inTurn } from '../moderation/inTurn';
import { listSubmittedBy } from '../moderation/queues';
import { createCatalogue } from './createCatalogue';
import { rateType } from './ratings';
import { sharedDoses } from './schema';
import { submit } from './submit';

export async function communityApi(app: FastifyInstance) {
  const { db } = app;
  const route = routesOf(app, communityRoutes);
  const catalogue = createCatalogue(db);

  route('GET /community/brands', ({ user, query }) => catalogue.brands(user, query));

  route('GET /community/brands/:id', ({ user, params }) =>
    catalogue.brand(user, params.id).then(foundRow),
  );

  route('GET /community/brands/:id/types', ({ user, params, query }) =>
    catalogue.types(user, params.id, query),
  );

  route('GET /community/types/:id', ({ user, params }) =>
    catalogue.type(user, params.id).then(foundRow),
  );

  route('GET /community/types/:id/doses', ({ user, params, query }) =>
    catalogue.doses(user, params.id, query.cursor),
  );

  route('DELETE /community/doses/:id', ({ user, params }) => {
    const isOwn = and(eq(sharedDoses.id, params.id), eq(sharedDoses.authorId, user.id));
    return inTurn(db, (tx) => deleteContent(tx, 'dose', isOwn).then(foundRow));
  });

  route('POST /submissions', ({ user, body }) => inTurn(db, (tx) => submit(tx, user.id, body)));

  route('GET /submissions', ({ user, query }) => listSubmittedBy(db, user.id, query.cursor));

  route('POST /ratings', ({ user, body }) =>
    inTurn(db, (tx) => rateType(tx, user.id, body.typeId, body.stars)),
  );
}
