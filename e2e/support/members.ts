import { randomUUID } from 'node:crypto';

import { splitRouteKey } from '@tea/core/api/contract';
import { mailedCode } from '@tea/server/testing/mailedCode';
import type { Server } from './server';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Someone who acts through the API alone. Call it like `member.call('POST /blocks', body)`. */
export async function apiMember(server: Server, { moderator = false } = {}) {
  const email = newEmail();
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  async function call(route: string, sent?: object) {
    const [method, path] = splitRouteKey(route);
    const reply = await fetch(`${server.url}/api${path}`, {
      method,
      headers,
      body: JSON.stringify(sent),
    });
    return { status: reply.status, body: reply.status === 204 ? undefined : await reply.json() };
  }

  if (moderator) await server.admin('grant-moderator', email);
  await call('POST /auth/email', { email });
  const code = mailedCode(server.dataDir, email);
  const { body } = await call('POST /auth/session', { provider: 'email', email, code });
  headers.authorization = `Bearer ${body.accessToken}`;
  return { id: body.account.id, email, call };
}
