import { decodeJwt, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createTestApp, type TestApp } from '../testing/createTestApp';
import { passTime } from '../testing/passTime';

const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const env = {
  PUBLIC_URL: 'https://tea.example.com',
  GOOGLE_CLIENT_ID: 'google-client',
  APPLE_SERVICES_ID: 'apple-client',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: String(appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

const oidc = new OAuth2Server();
let server: TestApp;

function localProviders(keysPath = 'jwks') {
  const url = `http://127.0.0.1:${oidc.address().port}`;
  const shared = { issuerAliases: [], keys: `${url}/${keysPath}` };
  return {
    google: { ...shared, issuer: 'google' },
    apple: { ...shared, issuer: 'apple', token: `${url}/token`, revoke: `${url}/revoke` },
  };
}

beforeAll(async () => {
  await oidc.issuer.keys.generate('RS256', { kid: 'rsa' });
  await oidc.issuer.keys.generate('ES256', { kid: 'curve' });
  await oidc.start(0, '127.0.0.1');
  server = await createTestApp({ env, providers: localProviders() });
});
afterAll(() => Promise.all([server.close(), oidc.stop()]));

async function proofFrom(provider: string, claims = {}, kid = 'rsa') {
  const { nonce, verifier } = (await server.guest.call('POST /auth/nonce')).body;
  const usual = { iss: provider, aud: `${provider}-client`, sub: randomUUID(), nonce };
  const idToken = await oidc.issuer.buildToken({
    kid,
    scopesOrTransform: (_header, payload) => Object.assign(payload, usual, claims),
  });
  return { provider, idToken, verifier };
}

const signIn = (proof: object) => server.guest.call('POST /auth/session', proof);
const accountOf = async (provider: string, claims: object) =>
  (await signIn(await proofFrom(provider, claims))).body.account;
const REFUSED = { status: 401, body: { code: 'providerRefused' } };

describe.each(['google', 'apple'])('an ID token from %s', (provider) => {
  test('signs in once', async () => {
    const proof = await proofFrom(provider);
    expect((await signIn(proof)).status).toBe(200);
    expect(await signIn(proof)).toMatchObject(REFUSED);
  });

  test.each([
    ['another issuer', { iss: 'elsewhere' }],
    ['another audience', { aud: 'another-app' }],
    ['no audience', { aud: undefined }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['no nonce', { nonce: undefined }],
    ['a nonce that is not ours', { nonce: 'invented' }],
  ])('is refused with %s', async (_, claims) => {
    expect(await signIn(await proofFrom(provider, claims))).toMatchObject(REFUSED);
  });

  test('is refused without its verifier, or once its nonce is old', async () => {
    const proof = await proofFrom(provider);
    const verifier = decodeJwt(proof.idToken).nonce;
    expect(await signIn({ ...proof, verifier })).toMatchObject(REFUSED);
    passTime(31 * 60_000);
    expect(await signIn(proof)).toMatchObject(REFUSED);
  });

  test('is refused with another algorithm, another key or no signature', async () => {
    expect(await signIn(await proofFrom(provider, {}, 'curve'))).toMatchObject(REFUSED);
    const proof = await proofFrom(provider);
    const claims = decodeJwt(proof.idToken);
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    for (const idToken of [
      await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'rsa' }).sign(privateKey),
      new UnsecuredJWT(claims).encode(),
      'not a token',
    ]) {
      expect(await signIn({ ...proof, idToken })).toMatchObject(REFUSED);
    }
  });
});

test('accounts are keyed on issuer and subject, and never joined by address', async () => {
  const byMail = await server.signIn();
  const claims = { sub: 'same', email: byMail.email, email_verified: true };
  const [google, apple] = [await accountOf('google', claims), await accountOf('apple', claims)];
  expect(new Set([byMail.id, google.id, apple.id]).size).toBe(3);
  expect((await accountOf('google', { sub: 'same' })).id).toBe(google.id);
});

test("only a verified address carries a moderator's grant", async () => {
  const { email } = await server.signIn({ moderator: true });
  const isModerator = async (verified: unknown) =>
    (await accountOf('apple', { email, email_verified: verified })).isModerator;
  const flags = [true, 'true', false, 'false', undefined];
  expect(await Promise.all(flags.map(isModerator))).toEqual([true, true, false, false, false]);
});

test("deleting an account revokes Apple's token", async () => {
  let exchange, issued, revocation;
  oidc.service.once('beforeResponse', (response, request) => {
    [exchange, issued] = [request.body, response.body.refresh_token];
  });
  oidc.service.once('beforeRevoke', (_response, request) => (revocation = text(request)));

  const { body } = await signIn({ ...(await proofFrom('apple')), authorizationCode: 'once' });
  expect(exchange).toMatchObject({
    code: 'once',
    redirect_uri: `${env.PUBLIC_URL}/api/auth/callback`,
  });
  await server.callWith(body.accessToken)('DELETE /account');

  const sent = Object.fromEntries(new URLSearchParams(await revocation));
  expect(sent).toMatchObject({ token: issued, client_id: 'apple-client' });
  expect(await jwtVerify(sent.client_secret, appleKey.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'apple-client', aud: 'apple' },
  });
});

test('a provider without settings is off, and one that is down is told apart', async () => {
  const other = await createTestApp({
    env: { GOOGLE_CLIENT_ID: env.GOOGLE_CLIENT_ID },
    providers: localProviders('missing'),
  });
  onTestFinished(other.close);
  const codeFor = async (provider: string) =>
    (await other.guest.call('POST /auth/session', await proofFrom(provider))).body.code;
  expect((await other.guest.call('GET /config')).body.providers.apple).toEqual({});
  expect(await codeFor('apple')).toBe('providerRefused');
  expect(await codeFor('google')).toBe('providerUnreachable');
});

test.each([
  ['abc', '/account#state=abc&id_token=t'],
  ['phone.abc', 'teacompanion://account#state=phone.abc&id_token=t'],
])("the provider's post with state %s is passed on to the app", async (state, location) => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/api/auth/callback',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `state=${state}&id_token=t&user=private`,
  });
  expect([reply.statusCode, reply.headers.location]).toEqual([303, location]);
});
