import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  PHONE_RETURN_URL,
  PHONE_STATE_PREFIX,
  PROVIDER_CALLBACK_PATH,
  PROVIDER_RETURN_ROUTE,
} from '@tea/core/api/providerReturn';

const field = z.string().max(4096);

const schema = {
  summary: "Takes a provider's form post, and redirects to the app with it in the fragment",
  consumes: ['application/x-www-form-urlencoded'],
  body: z.object({
    state: field,
    id_token: field.optional(),
    code: field.optional(),
    error: field.optional(),
  }),
  response: { 303: z.null().describe('To the web app or the phone app') },
};

export async function providerCallback(app: FastifyInstance) {
  await app.register(formbody);
  app
    .withTypeProvider<ZodTypeProvider>()
    .post(PROVIDER_CALLBACK_PATH, { schema }, ({ body }, reply) => {
      const isPhone = body.state.startsWith(PHONE_STATE_PREFIX);
      const target = isPhone ? PHONE_RETURN_URL : `/${PROVIDER_RETURN_ROUTE}`;
      reply.redirect(`${target}#${new URLSearchParams(body)}`, 303);
    });
}
