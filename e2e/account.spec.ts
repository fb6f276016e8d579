import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { LANGUAGES } from '@tea/core/text/voice';
import { addTea, fill, on, onboard, tap } from './support/app';
import { checkScreen } from './support/checkScreen';
import { enterMailedCode, signIn } from './support/signIn';
import { expect, test } from './support/test';

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const typeNamed = (page: Page, name: string) => on(page, 'book-type').filter({ hasText: name });

async function expectTypes(page: Page, names: string[]) {
  await expect(on(page, 'add-type')).toBeVisible();
  await expect(on(page, 'book-type')).toHaveText(names.map((name) => new RegExp(name)));
}

async function renameType(page: Page, current: string, name: string) {
  await typeNamed(page, current).getByTestId('type-menu').click();
  await tap(page, 'rename');
  await fill(page, { name });
  await tap(page, 'confirm');
  await expect(typeNamed(page, name)).toBeVisible();
}

test('two devices converge after offline edits, a delete and a conflict', async ({
  page,
  newProfile,
  server,
}) => {
  const email = newAddress();
  await onboard(page);
  for (const type of ['Assam', 'Ceylon']) await addTea(page, { type });
  await signIn(page, server, email);

  const other = await newProfile();
  await onboard(other);
  await addTea(other, { type: 'Kenya' });
  await signIn(other, server, email);
  for (const device of [page, other]) {
    await tap(device, 'tab-book');
    await expectTypes(device, ['Assam', 'Ceylon', 'Kenya']);
    await expect(on(device, 'book-brand')).toHaveCount(1);
    await device.context().setOffline(true);
  }

  await renameType(page, 'Assam', 'Earlier');
  await renameType(other, 'Assam', 'Later');
  await typeNamed(page, 'Ceylon').getByTestId('type-menu').click();
  await tap(page, 'delete', 'confirm');
  await addTea(other, { type: 'Mint' });
  await expect(on(page, 'sync-waiting')).toBeVisible();

  // The older edit arrives last.
  for (const device of [other, page]) {
    await device.context().setOffline(false);
    await expect(on(device, 'sync-synced')).toBeVisible();
  }
  for (const device of [page, other]) await expectTypes(device, ['Kenya', 'Later', 'Mint']);
});

test("each account keeps its own book, and the guest's goes up only after a yes", async ({
  page,
  server,
}) => {
  const [mariam, khalid] = [newAddress(), newAddress()];
  const pushed: string[] = [];
  page.on('request', (request) => pushed.push(request.postData() ?? ''));
  async function signInAndDecline(email: string) {
    await page.goto('/account');
    await enterMailedCode(page, server, email);
    await tap(page, 'dismiss', 'back', 'tab-book');
  }
  const signOut = () =>
    tap(page, 'tab-settings', 'open-account', 'account-signOut', 'confirm', 'back', 'tab-book');

  await onboard(page);
  await addTea(page, { type: 'Private' });
  await signInAndDecline(mariam);
  await expectTypes(page, []);
  await page.route('**/api/sync/**', (route) => route.fulfill({ status: 502 }));
  await addTea(page, { type: 'Unsent' });
  await expect(on(page, 'sync-failed')).toBeVisible();
  await signOut();
  await expectTypes(page, ['Private']);
  await page.unroute('**/api/sync/**');

  await signInAndDecline(khalid);
  await expect(on(page, 'sync-synced')).toBeVisible();
  await expectTypes(page, []);
  await signOut();
  await signInAndDecline(mariam);
  await expect(on(page, 'sync-synced')).toBeVisible();
  await expectTypes(page, ['Unsent']);
  expect(pushed.join()).not.toContain('Private');
});

test('deleting the account leaves the book whole on every device', async ({
  page,
  newProfile,
  server,
}) => {
  const email = newAddress();
  const other = await newProfile();
  for (const [device, type] of [
    [page, 'Assam'],
    [other, 'Kenya'],
  ] as const) {
    await onboard(device);
    await addTea(device, { type });
    await signIn(device, server, email);
  }
  await tap(page, 'open-account', 'account-delete', 'confirm');
  await expect(on(page, 'send-code')).toBeVisible();
  await expect(on(other, 'sync-lapsed')).toBeVisible();
  for (const device of [page, other]) {
    await device.goto('/book');
    await expectTypes(device, ['Assam', 'Kenya']);
  }

  await signIn(other, server, email);
  await tap(other, 'tab-book');
  await expectTypes(other, ['Assam', 'Kenya']);
});

test('a dropped socket comes back, and pulls what it missed', async ({
  page,
  newProfile,
  server,
}) => {
  const email = newAddress();
  let isDown = true;
  await page.routeWebSocket('**/api/socket', (socket) =>
    isDown ? socket.close() : socket.connectToServer(),
  );
  await page.clock.install();
  await onboard(page);
  await signIn(page, server, email);
  await tap(page, 'tab-book');

  const other = await newProfile();
  await onboard(other);
  await addTea(other, { type: 'Missed' });
  await signIn(other, server, email);
  await expectTypes(page, []);
  isDown = false;
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await typeNamed(page, 'Missed').count()).toBe(1);
  }).toPass();
});

for (const language of LANGUAGES) {
  test(`the account screens are accessible and unclipped in ${language}`, async ({
    page,
    server,
  }) => {
    const check = async (name: string, testID: string) => {
      await expect(on(page, testID)).toBeVisible();
      await checkScreen(page, `account-${name}-${language}`);
    };
    const email = newAddress();
    await onboard(page, language);
    await addTea(page);
    await tap(page, 'tab-settings', 'open-account', 'send-code');
    await check('email', 'email-input');
    await expect(on(page, 'sign-in-google')).toBeHidden();

    await fill(page, { email });
    await tap(page, 'send-code');
    await fill(page, { code: '١٢٣٤٥٦٧٨' });
    await tap(page, 'sign-in');
    await check('code', 'failure-wrongCode');

    await page.reload();
    await enterMailedCode(page, server, email);
    await check('upload', 'confirm');
    await tap(page, 'confirm', 'edit-display-name');
    await fill(page, { 'display-name': 'أم خالد' });
    await check('name', 'confirm');
    await tap(page, 'confirm');
    await check('details', 'name-pending');
    await tap(page, 'account-delete');
    await check('delete', 'confirm');
    await page.goto('/settings');
    await check('settings', 'sync-synced');
  });
}
