import { AuthRequest } from 'expo-auth-session';

import type { ProviderProof } from '@tea/core/api/accounts';
import { API_BASE } from '@tea/core/api/contract';
import { PROVIDER_CALLBACK_PATH } from '@tea/core/api/providerReturn';
import { ApiError } from '../network/ApiError';
import { SERVER_URL } from '../network/serverUrl';
import type { ProviderRequest } from './types';

const PROVIDERS = {
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email'],
  },
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    scopes: ['email'],
  },
};

const BACKED_OUT = ['access_denied', 'user_cancelled_authorize'];

/** The two ends of a sign-in in the browser. The provider answers by way of our server. */
export function browserFlow(
  { provider, clientId, nonce, verifier }: ProviderRequest,
  state: string,
) {
  const { authorizationEndpoint, ...asked } = PROVIDERS[provider];
  const request = new AuthRequest({
    ...asked,
    clientId,
    state,
    redirectUri: `${SERVER_URL}${API_BASE}${PROVIDER_CALLBACK_PATH}`,
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });

  return {
    startUrl: () => request.makeAuthUrlAsync({ authorizationEndpoint }),

    proofIn(returnUrl: string): ProviderProof | null {
      const result = request.parseReturnUrl(returnUrl);
      if (result.type === 'error' && BACKED_OUT.includes(result.params.error ?? '')) return null;
      if (result.type !== 'success' || !result.params.id_token) {
        throw new ApiError({ code: 'providerRefused' });
      }
      const { id_token: idToken, code: authorizationCode } = result.params;
      return { provider, idToken, verifier, authorizationCode };
    },
  };
}
