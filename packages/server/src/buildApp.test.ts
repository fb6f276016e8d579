import { sql } from 'drizzle-orm';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { accountRoutes } from '@tea/core/api/accounts';
import { splitRouteKey } from '@tea/core/api/contract';
import { syncRoutes } from '@tea/core/api/sync';
import { createTestApp, type TestApp } from './testing/createTestApp';

const REQUESTS_PER_MINUTE = 50;
const SCRIPT = '/_expo/static/js/entry-1a2b.js';
const WEB_BUILD = {
  '/index.html': '<meta property="og:image" content="/api/media/link-preview">',
  '/sw.js': 'worker',
  [SCRIPT]: 'plain',
  [`${SCRIPT}.br`]: 'brotli',
  [`${SCRIPT}.gz`]: 'gzip',
};

const webRoot = mkdtempSync(join(tmpdir(), 'tea-web-'));
const log: string[] = [];
let server: TestApp;

beforeAll(async () => {
  for (const [path, content] of Object.entries(WEB_BUILD)) {
    mkdirSync(dirname(join(webRoot, path)), { recursive: true });
    writeFileSync(join(webRoot, path), content);
  }
  server = await createTestApp({
    webRoot,
    logStream: { write: (line) => log.push(line) },
    env: {
      LOG_LEVEL: 'info',
      REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
      PUBLIC_URL: 'https://tea.example.com',
      MAP_TILE_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png',
    },
  });
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const get = (url: string, headers = {}) => server.app.inject({ url, headers });

describe('the web build', () => {
  test.each(['/', '/index.html', '/book', '/shops/12?from=a.b'])('%s is the app', async (url) => {
    const { statusCode, headers, body } = await get(url, { 'accept-encoding': 'br, gzip' });
    expect([statusCode, headers['cache-control']]).toEqual([200, 'no-cache']);
    expect(body).toContain('content="https://tea.example.com/api/media/link-preview"');
  });

  test.each(['/api/nothing', '/assets/gone', '/gone.js'])('%s is not found', async (url) => {
    const reply = await get(url);
    expect([reply.statusCode, reply.json().code]).toEqual([404, 'notFound']);
  });

  test.each([
    ['gzip, br', 'brotli'],
    ['gzip', 'gzip'],
    ['', 'plain'],
  ])('a hashed file asked for with %j comes %s and is kept', async (accepted, expected) => {
    const { headers, body } = await get(SCRIPT, { 'accept-encoding': accepted });
    expect(body).toBe(expected);
    expect(headers['cache-control']).toContain('immutable');
    expect(headers['content-type']).toContain('javascript');
    expect(headers.vary).toMatch(/accept-encoding/i);
  });

  test('other files are checked on every use', async () => {
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test('may load only our scripts, and images from the tile server', async () => {
    const policy = (await get('/')).headers['content-security-policy'].split(';');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("img-src 'self' data: blob: https://*.tiles.example.com");
  });
});

describe('the API', () => {
  test('is healthy once the database answers', async () => {
    expect(await server.guest.call('GET /health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  test('describes its routes', async () => {
    const { paths } = (await server.guest.call('GET /openapi.json')).body;
    for (const [key, route] of Object.entries({ ...accountRoutes, ...syncRoutes })) {
      const [method, path] = splitRouteKey(key);
      const { summary, requestBody } = paths[`/api${path}`][method.toLowerCase()];
      expect([summary, Boolean(requestBody)]).toEqual([route.summary, 'body' in route]);
    }
  });

  test('refuses broken JSON with a code', async () => {
    const reply = await server.app.inject({
      method: 'POST',
      url: '/api/auth/refresh',
      headers: { 'content-type': 'application/json' },
      payload: '{"refresh',
    });
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid']);
  });

  test('takes a request that is labelled as JSON and has no body', async () => {
    const { accessToken } = await server.signIn();
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
    const reply = await server.app.inject({ method: 'DELETE', url: '/api/account', headers });
    expect(reply.statusCode).toBe(204);
  });

  test('limits the rate of each account apart', async () => {
    const [eager, other] = [await server.signIn(), await server.signIn()];
    const replies = await Promise.all(
      Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () => eager.call('GET /account')),
    );
    expect(replies.filter(({ body }) => body.code === 'tooManyRequests')).toHaveLength(1);
    expect((await other.call('GET /account')).status).toBe(200);
  });

  test('logs no token, address or search text, even when a query fails', async () => {
    const member = await server.signIn();
    await member.call('GET /places/search?q=whereabouts');
    await member.call('GET /nothing?q=whereabouts');
    await server.db.execute(sql`alter table email_codes rename to misplaced`);
    onTestFinished(async () => {
      await server.db.execute(sql`alter table misplaced rename to email_codes`);
    });
    expect(await server.guest.call('POST /auth/email', { email: member.email })).toEqual({
      status: 500,
      body: { code: 'serverError', message: 'Something went wrong on the server' },
    });

    expect(log.join()).toContain('email_codes');
    for (const secret of [member.accessToken, member.email, 'whereabouts']) {
      expect(log.join()).not.toContain(secret);
    }
  });
});
