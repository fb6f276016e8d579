import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestApp, type TestApp } from '../testing/createTestApp';

let server: TestApp;
beforeAll(async () => {
  server = await createTestApp({
    env: { MAP_TILE_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png' },
  });
});
afterAll(() => server.close());

test('health answers once the database does', async () => {
  expect(await server.guest.call('GET /health')).toEqual({ status: 200, body: { status: 'ok' } });
});

test('the OpenAPI document describes the routes', async () => {
  const { body } = await server.guest.call('GET /openapi.json');
  expect(Object.keys(body.paths)).toContain('/api/config');
});

test('an unknown route is refused with a code', async () => {
  expect(await server.guest.call('GET /nothing')).toMatchObject({
    status: 404,
    body: { code: 'notFound' },
  });
});

test('the tile server is allowed as a source of images', async () => {
  const { headers } = await server.app.inject('/api/config');
  expect(headers['content-security-policy']).toMatch(
    /img-src[^;]* https:\/\/\*\.tiles\.example\.com;/,
  );
});
