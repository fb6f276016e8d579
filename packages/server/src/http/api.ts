import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { accountsApi } from '../accounts/accountsApi';
import type { ProviderAddresses } from '../accounts/providerAddresses';
import { communityApi } from '../community/communityApi';
import type { Database } from '../database/database';
import { mediaApi } from '../media/mediaApi';
import { moderationApi } from '../moderation/moderationApi';
import { placesApi } from '../places/placesApi';
import { socketApi } from '../socket/socketApi';
import { syncApi } from '../sync/syncApi';
import { Refusal } from './Refusal';
import { systemApi } from './systemApi';

type Options = { listen: Database['listen']; providers: ProviderAddresses };

/** Everything under /api. */
export async function api(app: FastifyInstance, { listen, providers }: Options) {
  await app.register(rateLimit, {
    max: app.settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: () => new Refusal(429, apiErrorText.tooManyRequests),
  });
  app.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    // Many clients label every request as JSON, which Fastify refuses when there is no body.
    const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'];
    if (!hasBody) headers['content-type'] = undefined;
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(systemApi);
  await app.register(accountsApi, { providers });
  await app.register(syncApi);
  await app.register(socketApi, { listen });
  await app.register(communityApi);
  await app.register(moderationApi);
  await app.register(placesApi);
  await app.register(mediaApi);
}
