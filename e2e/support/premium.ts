import { expect, type Page } from '@playwright/test';

import { on, tap } from './app';

/** Takes a plan on the Paywall, and ends on Brew. */
export async function goPremium(page: Page, plan = 'trial') {
  await page.goto('/paywall');
  await tap(page, `plan-${plan}`, 'purchase');
  await expect(on(page, 'tab-brew')).toBeVisible();
}
