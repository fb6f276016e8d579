import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { communityApi } from '../community/communityApi';
import { mediaApi } from '../media/mediaApi';
import { moderationApi } from '../moderation/moderationApi';
import { placesApi } from '../places/placesApi';
import { Refusal } from './Refusal';
import { systemApi } from './systemApi';

/** Everything under /api. */
export async function api(app: FastifyInstance) {
  await app.register(rateLimit, {
    max: app.settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: () => new Refusal(429, apiErrorText.tooManyRequests),
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(systemApi);
  await app.register(communityApi);
  await app.register(moderationApi);
  await app.register(placesApi);
  await app.register(mediaApi);
}
