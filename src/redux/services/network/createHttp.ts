import type { Tokens } from '@tea/core/api/accounts';
import type { InputOf, ReplyOf } from '@tea/core/api/contract';
import { createQueue } from '../createQueue';
import { ApiError } from './ApiError';
import type { Input, Send } from './createSender';
import type { Session, TokenStore } from './types';

export type Client<Contract> = <Key extends keyof Contract & string>(
  route: Key,
  input: InputOf<Contract[Key]>,
) => Promise<ReplyOf<Contract[Key]>>;

const isUnauthorized = (error: unknown) =>
  error instanceof ApiError && error.failure.code === 'unauthorized';

export function createHttp(send: Send, tokenStore: TokenStore) {
  const inTurn = createQueue();
  const lapseListeners = new Set<(accountId: string) => void>();
  const renewals = new Map<string, Promise<Session>>();

  const stored = async () => JSON.parse((await tokenStore.read()) ?? 'null') as Session | null;
  const store = (session: Session | null) =>
    session ? tokenStore.write(JSON.stringify(session)) : tokenStore.clear();

  /** Calls name their account, so one that outlives a sign-out never goes out as the next user. */
  async function sessionOf(accountId: string) {
    const session = await inTurn(stored);
    if (session?.accountId === accountId) return session;
    lapseListeners.forEach((listener) => listener(accountId));
    throw new ApiError({ code: 'unauthorized' });
  }

  async function refresh({ accountId, refreshToken }: Session) {
    const isCurrent = async () => (await stored())?.refreshToken === refreshToken;
    if (await inTurn(isCurrent)) {
      // Only the server's own refusal ends the session. A time-out or a 5xx is just a failed call.
      const next = await send('POST /auth/refresh', { body: { refreshToken } }).then(
        (tokens) => ({ ...(tokens as Tokens), accountId }),
        (error: unknown) => (isUnauthorized(error) ? null : Promise.reject(error)),
      );
      await inTurn(async () => (await isCurrent()) && store(next));
    }
    return sessionOf(accountId);
  }

  /** All who find the same token stale share one refresh. */
  function renew(stale: Session) {
    const { refreshToken } = stale;
    const renewal =
      renewals.get(refreshToken) ?? refresh(stale).finally(() => renewals.delete(refreshToken));
    renewals.set(refreshToken, renewal);
    return renewal;
  }

  async function request(accountId: string | undefined, route: string, input: Input) {
    if (!accountId) return send(route, input);
    const session = await sessionOf(accountId);
    try {
      return await send(route, input, session.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return send(route, input, (await renew(session)).accessToken);
    }
  }

  return {
    sessionOf,
    renew,

    /** Calls a contract's routes as an account, or without one as a guest. */
    clientOf: <Contract>(accountId?: string) =>
      ((route, input) => request(accountId, route, input as Input)) as Client<Contract>,

    startSession: (session: Session) => inTurn(() => store(session)),

    /** Signing out does not wait for the server, which forgets an idle session by itself. */
    endSession: () =>
      inTurn(async () => {
        const refreshToken = (await stored())?.refreshToken;
        await store(null);
        if (refreshToken) send('POST /auth/sign-out', { body: { refreshToken } }).catch(() => null);
      }),

    onLapse(listener: (accountId: string) => void) {
      lapseListeners.add(listener);
      return () => void lapseListeners.delete(listener);
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
