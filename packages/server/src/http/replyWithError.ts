import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { Refusal } from './Refusal';

const MAX_FIELDS_NAMED = 20;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MAX_FIELDS_NAMED)
      .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.'), message]);
    return new Refusal(422, apiErrorText.invalid, Object.fromEntries(fields.reverse()));
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return null;
  return new Refusal(statusCode, statusCode === 413 ? apiErrorText.tooLarge : apiErrorText.invalid);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const expected = refusalFor(error);
  if (!expected) request.log.error({ err: error, req: request }, 'request failed');
  const refusal = expected ?? new Refusal(500, apiErrorText.serverError);
  return reply.code(refusal.statusCode).send(refusal.reply);
}
