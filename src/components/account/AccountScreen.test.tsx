import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInAsync } from 'expo-apple-authentication';
import { screen, waitFor } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { SESSION_KEY } from '@/redux/services/network/types';
import { fill, renderApp, tap } from '../testing/renderApp';

// The browser tests use the real server. These cover what only a phone does.

const account = { id: 'mariam', email: 'mariam@example.com', displayNameRejection: null };
const REPLIES = {
  'GET /config': {
    providers: { apple: { ios: 'bundle', android: 'service' }, google: { ios: 'g', android: 'g' } },
  },
  'POST /auth/email': { isInOutbox: false },
  'POST /auth/nonce': { nonce: 'nonce', verifier: 'verifier' },
  'POST /auth/session': { accessToken: 'access-1', refreshToken: 'refresh-1', account },
  'GET /sync/pull': { records: [], cursor: '0', hasMore: false },
};
const mockSend = jest.fn(async (route) => REPLIES[route]);

jest.mock('@/redux/services/network/serverUrl', () => ({ SERVER_URL: 'https://tea.example.com' }));
jest.mock('@/redux/services/network/createSender', () => ({ createSender: () => mockSend }));
jest.mock('@/redux/services/network/watchSocket', () => ({ watchSocket: () => jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.requireActual('react-native').Pressable,
  signInAsync: jest.fn(),
}));

beforeEach(() => mockSend.mockClear());

function browserAnswers(fields: string) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#state=${state}&${fields}` };
  });
}

test('tokens are kept in the keychain alone, until sign-out', async () => {
  await renderApp('/account');
  await fill({ email: account.email });
  await tap('send-code');
  await fill({ code: '12345678' });
  await tap('sign-in');
  await screen.findByTestId('sync-synced');
  expect(await getItemAsync(SESSION_KEY)).toContain('refresh-1');
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'refresh-1',
  );

  await tap('account-signOut', 'confirm');
  await waitFor(() =>
    expect(mockSend).toHaveBeenCalledWith('POST /auth/sign-out', {
      body: { refreshToken: 'refresh-1' },
    }),
  );
  expect(await getItemAsync(SESSION_KEY)).toBeNull();
});

test("Apple signs in through the system's sheet on iOS, and the browser on Android", async () => {
  signInAsync.mockResolvedValue({ identityToken: 'ios', authorizationCode: 'once' });
  browserAnswers('id_token=android&code=once');
  await renderApp('/account');
  await tap('sign-in-apple');
  await screen.findByTestId('edit-display-name');
  expect(mockSend).toHaveBeenCalledWith('POST /auth/session', {
    body: {
      provider: 'apple',
      idToken: Platform.OS,
      verifier: 'verifier',
      authorizationCode: 'once',
    },
  });
});

test('an answer to some other request signs no one in', async () => {
  browserAnswers('id_token=stray&state=another');
  await renderApp('/account');
  await tap('sign-in-google');
  await screen.findByTestId('failure-providerRefused');
  expect(mockSend).not.toHaveBeenCalledWith('POST /auth/session', expect.anything());
});
