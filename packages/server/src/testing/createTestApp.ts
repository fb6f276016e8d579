import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { API_BASE, splitRouteKey } from '@tea/core/api/contract';
import type { SocketEvent } from '@tea/core/api/events';
import { grantModerator } from '../accounts/moderatorCommands';
import { emailIdentity, saveUser } from '../accounts/saveUser';
import { startSession } from '../accounts/sessions';
import { buildApp, type AppOptions } from '../buildApp';
import { readSettings } from '../settings';
import { NOTICE_CHANNEL, type Notice } from '../socket/notices';
import { openTestDatabase } from './openTestDatabase';

type Options = Partial<Omit<AppOptions, 'settings'>> & { env?: Record<string, string> };

/** The real app on a real database. Call it like `member.call('POST /blocks', body)`. */
export async function createTestApp({ env, ...options }: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tea-test-'));
  const settings = readSettings({ TEA_DATA_DIR: dataDir, REQUESTS_PER_MINUTE: '99999999', ...env });
  const database = options.database ?? (await openTestDatabase());
  const { db } = database;
  const app = await buildApp({ webRoot: dataDir, ...options, settings, database });

  const notices: Notice[] = [];
  const stopListening = await database.listen(NOTICE_CHANNEL, {
    onMessage: (payload) => notices.push(JSON.parse(payload)),
    onGap: () => undefined,
  });

  const callWith = (accessToken?: string) => async (route: string, payload?: object) => {
    const [method, path] = splitRouteKey(route);
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const reply = await app.inject({ method, url: API_BASE + path, headers, payload });
    return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
  };

  async function signIn({ email = `${randomUUID()}@example.com`, moderator = false } = {}) {
    if (moderator) await grantModerator(db, email);
    const id = await saveUser(db, emailIdentity(email));
    const tokens = await startSession(db, id);
    /** The socket events sent to this user so far. They come a moment after the reply. */
    const events = (): SocketEvent[] =>
      notices.flatMap((notice) => (notice.userId === id && 'event' in notice ? notice.event : []));
    return { id, email, ...tokens, call: callWith(tokens.accessToken), events };
  }

  async function close() {
    await stopListening();
    await app.close();
    await database.close();
    await rm(dataDir, { recursive: true });
  }

  return { app, db, dataDir, guest: { call: callWith() }, callWith, signIn, close };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
export type TestMember = Awaited<ReturnType<TestApp['signIn']>>;
