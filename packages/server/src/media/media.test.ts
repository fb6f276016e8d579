import fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { STICKER_DESIGNS } from '@tea/core/stickers/designs';
import { readSettings } from '../settings';
import { createTestApp, type TestApp } from '../testing/createTestApp';
import { appLinks } from './appLinks';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const env = {
  IOS_APP_ID: 'ABCDE12345.com.example.tea',
  ANDROID_PACKAGE: 'com.example.tea',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
};

let server: TestApp;
beforeAll(async () => {
  server = await createTestApp({ env });
});
afterAll(() => server.close());

test.each(['link-preview', ...STICKER_DESIGNS.map(({ id }) => `sticker-${id}`)])(
  '%s is a PNG that any site may show and cache',
  async (id) => {
    const { headers, rawPayload } = await server.app.inject(`/api/media/${id}`);
    expect(rawPayload.toString('latin1', 1, 4)).toBe('PNG');
    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=86400',
      'cross-origin-resource-policy': 'cross-origin',
    });
  },
);

test.each(['nothing', '..%2Fmedia%2Flink-preview'])('there is no picture named %s', async (id) => {
  expect(await server.guest.call(`GET /media/${id}`)).toMatchObject({
    status: 404,
    body: { code: 'notFound' },
  });
});

test('the app-link files are made from the settings', async () => {
  const apple = await server.app.inject(APPLE);
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: [env.IOS_APP_ID], components: [{ '/': '/d' }] },
  ]);
  expect((await server.app.inject(ANDROID)).json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: env.ANDROID_PACKAGE,
    sha256_cert_fingerprints: [env.ANDROID_CERT_SHA256],
  });
});

test.each([APPLE, ANDROID])('without its settings there is no %s', async (path) => {
  const app = fastify().decorate('settings', readSettings({})).register(appLinks);
  expect((await app.inject(path)).statusCode).toBe(404);
});
