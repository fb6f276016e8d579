import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { ProviderProof } from '@tea/core/api/accounts';
import { PHONE_RETURN_URL, PHONE_STATE_PREFIX } from '@tea/core/api/providerReturn';
import { ApiError } from '../network/ApiError';
import { browserFlow } from './browserFlow';
import type { ProviderRequest, ProviderSignIn } from './types';

async function askIos({ nonce, verifier }: ProviderRequest): Promise<ProviderProof | null> {
  const refused = new ApiError({ code: 'providerRefused' });
  const credential = await signInAsync({
    nonce,
    requestedScopes: [AppleAuthenticationScope.EMAIL],
  }).catch(({ code }) => (code === 'ERR_REQUEST_CANCELED' ? null : Promise.reject(refused)));
  if (!credential) return null;
  const { identityToken: idToken, authorizationCode } = credential;
  if (!idToken) throw refused;
  return {
    provider: 'apple',
    idToken,
    verifier,
    authorizationCode: authorizationCode ?? undefined,
  };
}

async function askInBrowser(request: ProviderRequest) {
  const flow = browserFlow(request, PHONE_STATE_PREFIX + randomUUID());
  const result = await openAuthSessionAsync(await flow.startUrl(), PHONE_RETURN_URL);
  return result.type === 'success' ? flow.proofIn(result.url) : null;
}

export const providerSignIn: ProviderSignIn = {
  ask: (request) =>
    request.provider === 'apple' && Platform.OS === 'ios' ? askIos(request) : askInBrowser(request),
  takeReturned: () => null,
};
