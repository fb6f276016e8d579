import type { FastifyInstance } from 'fastify';

import { placeRoutes } from '@tea/core/api/places';
import { onlyRow } from '../database/onlyRow';
import { routesOf } from '../http/routesOf';
import { spendQuota } from '../quotas/spendQuota';
import { listPlaces } from './listPlaces';
import { readPlace, reviewPlace } from './reviewPlace';
import { places } from './schema';
import { createAreaSearch } from './search/createAreaSearch';

export async function placesApi(app: FastifyInstance) {
  const { db } = app;
  const route = routesOf(app, placeRoutes);
  const searchAreas = createAreaSearch(db);

  route('GET /places', ({ query, user }) => listPlaces(db, user?.id ?? null, query));

  route('GET /places/search', async ({ query }) => ({ items: await searchAreas(query.q) }));

  route('POST /suggestions', ({ body, user }) =>
    db.transaction(async (tx) => {
      await spendQuota(tx, user.id, 'submissions');
      const { id } = onlyRow(
        await tx
          .insert(places)
          .values({ ...body, authorId: user.id })
          .returning({ id: places.id }),
      );
      return { id, status: 'pending' as const };
    }),
  );

  route('GET /moderation/places/:id', ({ params }) => readPlace(db, params.id));

  route('PUT /moderation/places/:id', ({ params, body }) => reviewPlace(db, params.id, body));
}
