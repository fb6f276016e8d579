import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';

import {
  splitRouteKey,
  type Access,
  type CheckedInputOf,
  type ErrorReply,
  type ReplyOf,
  type Route,
} from '@tea/core/api/contract';
import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import type { User } from '../accounts/createAuthenticator';
import { Refusal } from './Refusal';

type UserFor = { none: null; optional: User | null; member: User; moderator: User };

type Handler<Given extends Route> = (
  input: CheckedInputOf<Given> & { user: UserFor[Given['access']] },
  reply: FastifyReply,
) => Promise<Given extends { reply: unknown } ? ReplyOf<Given> : unknown>;

const errorReply = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe('A refusal') satisfies z.ZodType<ErrorReply>;

async function identify(request: FastifyRequest) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token) request.user = await request.server.authenticate(token);
}

// A stale token is refused on optional routes too: as a guest, its owner would see blocked users.
const guard = (access: Access) => async (request: FastifyRequest) => {
  if (access === 'optional' && !request.headers.authorization) return;
  if (!request.user) throw new Refusal(401, apiErrorText.unauthorized);
  if (access === 'moderator' && !request.user.isModerator) {
    throw new Refusal(403, apiErrorText.forbidden);
  }
};

const BEARER = { bearer: [] };
const SECURITY = { none: [], optional: [{}, BEARER], member: [BEARER], moderator: [BEARER] };

/** Gives the function that adds one of a contract's routes, with its checks, guard and docs. */
export function routesOf<Contract extends Record<keyof Contract, Route>>(
  app: FastifyInstance,
  contract: Contract,
) {
  return <Key extends keyof Contract & string>(
    key: Key,
    handler: Handler<Contract[Key]>,
    options: Pick<RouteOptions, 'config' | 'serializerCompiler'> = {},
  ) => {
    const { summary, access, params, query, body, reply: replySchema }: Route = contract[key];
    const [method, url] = splitRouteKey(key);
    app.route({
      ...options,
      method,
      url,
      schema: {
        summary,
        security: SECURITY[access],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: {
          ...(replySchema ? { 200: replySchema } : { 204: z.null().describe('Done') }),
          default: errorReply,
        },
      },
      // The rate limit runs between these two, so it counts by account and counts refusals too.
      ...(access !== 'none' && { onRequest: [identify], preParsing: guard(access) }),
      async handler({ params, query, body, user }, reply) {
        const input = { params, query, body, user } as Parameters<typeof handler>[0];
        const result = await handler(input, reply);
        return replySchema ? result : reply.code(204).send();
      },
    });
  };
}
