import type { FastifyInstance } from 'fastify';

import { accountRoutes, type Proof } from '@tea/core/api/accounts';
import { accountErrorText } from '@tea/core/text/messages/accountErrors';
import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { Refusal } from '../http/Refusal';
import { routesOf } from '../http/routesOf';
import { createMailer } from '../mail/createMailer';
import type { AppleGrants } from './createAppleGrants';
import { createIdTokenVerifier } from './createIdTokenVerifier';
import { issueEmailCode, redeemEmailCode } from './emailCodes';
import { issueNonce } from './nonces';
import type { ProviderAddresses } from './providerAddresses';
import { readAccount } from './readAccount';
import { saveUser, type Identity } from './saveUser';
import { endSession, refreshSession, startSession } from './sessions';

/** Each of these requests sends a mail, so a caller gets only this share of the usual rate. */
const MAIL_RATE_SHARE = 0.1;

type Options = { providers: ProviderAddresses; appleGrants: AppleGrants };

export async function signInApi(app: FastifyInstance, { providers, appleGrants }: Options) {
  const { db, settings } = app;
  const route = routesOf(app, accountRoutes);
  const sendMail = createMailer(settings);
  const verifiers = {
    google: createIdTokenVerifier(db, providers.google, [settings.GOOGLE_CLIENT_ID]),
    apple: createIdTokenVerifier(db, providers.apple, [
      settings.APPLE_BUNDLE_ID,
      settings.APPLE_SERVICES_ID,
    ]),
  };

  async function identityFrom(proof: Proof): Promise<Identity> {
    if (proof.provider === 'email') return redeemEmailCode(db, proof.email, proof.code);
    const { identity, clientId } = await verifiers[proof.provider](proof.idToken, proof.verifier);
    if (proof.provider !== 'apple' || !proof.authorizationCode) return identity;
    return { ...identity, appleGrant: await appleGrants.obtain(clientId, proof.authorizationCode) };
  }

  route(
    'POST /auth/email',
    async ({ body }) => {
      await sendMail(await issueEmailCode(db, body.email)).catch((err: unknown) => {
        app.log.error({ err }, 'a sign-in code could not be mailed');
        throw new Refusal(503, accountErrorText.mailFailed);
      });
      return { isInOutbox: !settings.SMTP_URL };
    },
    { config: { rateLimit: { max: Math.ceil(settings.REQUESTS_PER_MINUTE * MAIL_RATE_SHARE) } } },
  );

  route('POST /auth/nonce', () => issueNonce(db));

  route('POST /auth/session', async ({ body }) => {
    const userId = await saveUser(db, await identityFrom(body));
    return { ...(await startSession(db, userId)), account: await readAccount(db, userId) };
  });

  route('POST /auth/refresh', async ({ body }) => {
    const tokens = await refreshSession(db, body.refreshToken);
    if (!tokens) throw new Refusal(401, apiErrorText.unauthorized);
    return tokens;
  });

  route('POST /auth/sign-out', ({ body }) => endSession(db, body.refreshToken));
}
