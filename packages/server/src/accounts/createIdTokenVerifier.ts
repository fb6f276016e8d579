import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { accountErrorText } from '@tea/core/text/messages/accountErrors';
import type { Db } from '../database/database';
import { Refusal } from '../http/Refusal';
import { redeemNonce } from './nonces';
import type { ProviderAddresses } from './providerAddresses';
import type { Identity } from './saveUser';

const KEY_FETCH_FAILURES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const refused = () => new Refusal(401, accountErrorText.providerRefused);

/** Checks one provider's ID tokens. With no client id the provider is off, and is never called. */
export function createIdTokenVerifier(
  db: Db,
  { issuer, issuerAliases, keys }: ProviderAddresses['google'],
  clientIds: (string | undefined)[],
) {
  const audience = clientIds.filter((id) => id !== undefined);
  const keySet = createRemoteJWKSet(new URL(keys));

  return async (idToken: string, verifier: string) => {
    if (audience.length === 0) throw refused();
    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      issuer: [issuer, ...issuerAliases],
      audience,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);
      throw isTokenAtFault ? refused() : new Refusal(503, accountErrorText.providerUnreachable);
    });
    const { sub: subject, aud, nonce, email, email_verified: verified } = payload;
    if (!subject || !(await redeemNonce(db, nonce, verifier))) throw refused();

    // Apple may send the flag as text.
    const isVerified = typeof email === 'string' && (verified === true || verified === 'true');
    const identity: Identity = { issuer, subject, email: isVerified ? email.toLowerCase() : null };
    return { identity, clientId: String(aud) };
  };
}
