import { expect, type Page } from '@playwright/test';

import { mailedCode } from '@tea/server/testing/mailedCode';
import { fill, on, tap } from './app';
import type { Server } from './server';

/** From the sign-in form to the account's details. */
export async function enterMailedCode(page: Page, server: Server, email: string) {
  await fill(page, { email });
  await tap(page, 'send-code');
  await expect(on(page, 'code-input')).toBeVisible();
  await fill(page, { code: mailedCode(server.dataDir, email) });
  await tap(page, 'sign-in');
  await expect(on(page, 'edit-display-name')).toBeVisible();
}

/** From any tab. It uploads the guest's book, if there is one, and ends on Settings. */
export async function signIn(page: Page, server: Server, email: string) {
  await tap(page, 'tab-settings', 'open-account');
  await enterMailedCode(page, server, email);
  if (await on(page, 'account-upload').isVisible()) await tap(page, 'confirm');
  await expect(on(page, 'account-upload')).toBeHidden();
  await expect(on(page, 'sync-synced')).toBeVisible();
  await page.goBack();
  await expect(on(page, 'open-account')).toBeVisible();
}
