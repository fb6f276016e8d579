import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('unset and blank settings keep the server on this machine', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    DATABASE_URL: undefined,
  });
});

test('the public address loses its last slash', () => {
  expect(readSettings({ PUBLIC_URL: 'https://tea.example.com/' }).PUBLIC_URL).toBe(
    'https://tea.example.com',
  );
});

test.each([
  [{ PORT: '70000' }, 'PORT: must be a whole number'],
  [{ PUBLIC_URL: 'tea.example.com' }, 'PUBLIC_URL: must look like'],
  [{ PUBLIC_URL: 'https://example.com/tea' }, 'PUBLIC_URL: must have no path'],
  [{ DATABASE_URL: 'mysql://host/tea' }, 'DATABASE_URL: must look like'],
  [{ TRUSTED_PROXIES: '127.0.0.1, true' }, 'TRUSTED_PROXIES: must look like'],
  [{ MAP_TILE_URL: 'https://tiles.example.com/' }, 'MAP_TILE_URL: must look like'],
  [{ APPLE_BUNDLE_ID: 'com.example.tea' }, 'APPLE_KEY_ID: is needed with APPLE_BUNDLE_ID'],
  [{ APPLE_PRIVATE_KEY: 'key.p8' }, 'APPLE_PRIVATE_KEY: must be the text'],
])('%j is refused', (environment, fault) => {
  expect(() => readSettings(environment)).toThrow(fault);
});
