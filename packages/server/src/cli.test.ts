import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { brewEntry } from '@tea/core/sync/testing/syncRecords';
import { mailedCode } from './testing/mailedCode';
import { openSocket } from './testing/openSocket';
import { createPostgresDatabase, TEST_DATABASE_URL } from './testing/openTestDatabase';

const CLI = fileURLToPath(new URL('cli.ts', import.meta.url));
const dataDir = mkdtempSync(join(tmpdir(), 'tea-cli-'));
const postgres = TEST_DATABASE_URL ? await createPostgresDatabase(TEST_DATABASE_URL) : null;
afterAll(async () => {
  rmSync(dataDir, { recursive: true });
  await postgres?.drop();
});

function run(args: string[] = [], env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
    env: { TEA_DATA_DIR: dataDir, PORT: '0', DATABASE_URL: postgres?.url, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => (output += part));
  return {
    child,
    ended: once(child, 'close').then(([code]) => ({ code, output })),
    url: () => vi.waitFor(() => output.match(/is at (http\S+)/)[1], { timeout: 90_000 }),
  };
}

async function call(url: string, body?: object, accessToken = '') {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} gave ${response.status}`);
  return response.json();
}

async function signIn(url: string, email: string): Promise<string> {
  await call(`${url}/api/auth/email`, { email });
  const proof = { provider: 'email', email, code: mailedCode(dataDir, email) };
  return (await call(`${url}/api/auth/session`, proof)).accessToken;
}

test('a bad setting stops the start and is named, without its value', async () => {
  const { code, output } = await run([], { PORT: 'eighty', SMTP_URL: 'hunter2' }).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/PORT: must be a whole number[^]*SMTP_URL: must look like/);
  expect(output).not.toContain('hunter2');
});

test('admin commands work before the server starts and while it runs', async () => {
  const email = 'mariam@example.com';
  expect((await run(['grant-moderator', 'Mariam@Example.com']).ended).code).toBe(0);
  const server = run();
  const url = await server.url();
  const token = await signIn(url, email);
  const isModerator = async () => (await call(`${url}/api/account`, undefined, token)).isModerator;
  expect(await isModerator()).toBe(true);

  expect((await run(['revoke-moderator', email]).ended).code).toBe(0);
  expect(await isModerator()).toBe(false);
  expect(await run(['grant-moderator', 'mariam']).ended).toEqual({
    code: 1,
    output: '"mariam" is not an email address.\n',
  });

  await openSocket(url, token);
  server.child.kill('SIGTERM');
  expect((await server.ended).code).toBe(0);
});

test('kill -9 during pushes loses nothing that was acknowledged', async () => {
  const server = run();
  const url = await server.url();
  const token = await signIn(url, 'khalid@example.com');
  const acknowledged = [];
  async function keepPushing() {
    for (;;) {
      const records = [brewEntry(), brewEntry()];
      await call(`${url}/api/sync/push`, { records }, token);
      if (acknowledged.push(...records) >= 100) server.child.kill('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 6 }, keepPushing));
  await server.ended;

  const { records } = await call(`${await run().url()}/api/sync/pull`, undefined, token);
  expect(acknowledged.length).toBeGreaterThanOrEqual(100);
  expect(records).toEqual(expect.arrayContaining(acknowledged));
});
