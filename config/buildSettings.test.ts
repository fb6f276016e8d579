import { expect, test } from 'vitest';

import { appConfig } from './appConfig';
import { readBuildSettings } from './buildSettings';

const configFor = (env) => appConfig(readBuildSettings(env));

test.each([undefined, '', 'http://192.168.1.5:8080', 'https://tea.example.com:8443'])(
  'with the server at %s the app claims no web links',
  (url) => {
    const { ios, android } = configFor({ EXPO_PUBLIC_SERVER_URL: url });
    expect(ios.associatedDomains).toBeUndefined();
    expect(android.intentFilters.map(({ data }) => data)).toEqual([{ scheme: 'teacompanion' }]);
  },
);

test('the app is told which keys it has', () => {
  expect(configFor({}).extra).toMatchObject({ hasAndroidMapsKey: false, metaAppId: undefined });
  expect(configFor({ ANDROID_MAPS_KEY: 'key', META_APP_ID: ' 42 ' }).extra).toMatchObject({
    hasAndroidMapsKey: true,
    metaAppId: '42',
  });
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', 'tea.example.com'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://tea.example.com/api'],
  ['ANDROID_PACKAGE', 'com.my-company.tea'],
  ['APPLE_BUNDLE_ID', 'tea'],
  ['META_APP_ID', 'fb42'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readBuildSettings({ [name]: value })).toThrow(`${name} must look like`);
});
