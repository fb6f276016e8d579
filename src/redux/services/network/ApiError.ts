import type { ErrorReply } from '@tea/core/api/contract';

export type Failure = Pick<ErrorReply, 'code' | 'fields'>;

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

/** Anything but the server's refusal or the network's silence is this device's own fault. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  console.error(error);
  return { code: 'deviceError' };
}
