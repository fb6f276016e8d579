import type { FastifyInstance } from 'fastify';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { API_BASE } from '@tea/core/api/contract';
import { PROVIDER_CALLBACK_PATH } from '@tea/core/api/providerReturn';
import type { ProviderAddresses } from './providerAddresses';
import type { AppleGrant } from './schema';

const APPLE_TIMEOUT_MS = 5000;

const tokenReply = z.object({ refresh_token: z.string() });

/** Trouble at Apple is logged, and stops neither a sign-in nor the deletion of an account. */
export function createAppleGrants(
  { settings, log }: FastifyInstance,
  apple: ProviderAddresses['apple'],
) {
  async function post(url: string, clientId: string, fields: Record<string, string>) {
    const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
    if (!APPLE_PRIVATE_KEY)
      throw Object.assign(new Error(), { code: 'APPLE_PRIVATE_KEY is unset' });
    const secret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: apple.issuer })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(APPLE_PRIVATE_KEY);
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (!response.ok) throw Object.assign(new Error(), { code: `HTTP ${response.status}` });
    return response;
  }

  return {
    async obtain(clientId: string, code: string): Promise<AppleGrant | undefined> {
      const cameByBrowser = clientId === settings.APPLE_SERVICES_ID;
      const callback = `${settings.PUBLIC_URL}${API_BASE}${PROVIDER_CALLBACK_PATH}`;
      try {
        const response = await post(apple.token, clientId, {
          grant_type: 'authorization_code',
          code,
          ...(cameByBrowser && { redirect_uri: callback }),
        });
        return { clientId, refreshToken: tokenReply.parse(await response.json()).refresh_token };
      } catch (err) {
        log.warn({ err }, 'Apple gave no token for its authorization code');
        return undefined;
      }
    },

    async revoke({ clientId, refreshToken }: AppleGrant) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      await post(apple.revoke, clientId, fields).catch((err: unknown) =>
        log.warn({ err }, "Apple's token for a deleted account could not be revoked"),
      );
    },
  };
}

export type AppleGrants = ReturnType<typeof createAppleGrants>;
