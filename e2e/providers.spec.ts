import { expect, test } from '@playwright/test';
import { resolve } from 'node:path';
import { OAuth2Server } from 'oauth2-mock-server';

import { PROVIDER_ADDRESSES } from '@tea/server/accounts/providerAddresses';
import { createTestApp } from '@tea/server/testing/createTestApp';
import { on, tap } from './support/app';

const email = 'mariam@example.com';
const oidc = new OAuth2Server();
let server, url;

test.beforeAll(async () => {
  await oidc.issuer.keys.generate('RS256');
  await oidc.start(0, '127.0.0.1');
  const keys = `http://127.0.0.1:${oidc.address().port}/jwks`;
  server = await createTestApp({
    env: { GOOGLE_CLIENT_ID: 'tea' },
    webRoot: resolve('dist/web'),
    providers: {
      ...PROVIDER_ADDRESSES,
      google: { issuer: oidc.issuer.url, issuerAliases: [], keys },
    },
  });
  url = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
test.afterAll(() => Promise.all([server.close(), oidc.stop()]));

test('a configured provider signs in by way of its own page', async ({ page }) => {
  // Stands in for Google's page, which posts its answer to our server.
  await page.route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const claims = {
      sub: '1',
      aud: asked.client_id,
      nonce: asked.nonce,
      email,
      email_verified: true,
    };
    const idToken = await oidc.issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, claims),
    });
    await route.fulfill({
      contentType: 'text/html',
      body: `<form method="post" action="${asked.redirect_uri}">
        <input name="state" value="${asked.state}"><input name="id_token" value="${idToken}">
        <button data-testid="allow">Allow</button></form>`,
    });
  });

  await page.goto(`${url}/account`);
  await expect(on(page, 'sign-in-google')).toBeVisible();
  await expect(on(page, 'sign-in-apple')).toBeHidden();
  await tap(page, 'sign-in-google', 'allow');
  await expect(page.getByText(email)).toBeVisible();
  await expect(page).not.toHaveURL(/id_token/);
});
