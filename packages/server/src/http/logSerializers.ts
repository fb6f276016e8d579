import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

/** Logs hold no token, address or search text, which hide in URLs and in errors' messages. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),

  err(error: Error) {
    const isQuery = error instanceof DrizzleQueryError;
    const { name, code }: NodeJS.ErrnoException = (isQuery && error.cause) || error;
    const frames = error.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? [];
    return { type: name, code, message: isQuery ? error.query : '', stack: frames.join('\n') };
  },
};
