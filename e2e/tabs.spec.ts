import type { Page } from '@playwright/test';

import { addTea, arriveAt, fill, on, onboard, tap } from './support/app';
import { expect, test } from './support/test';

async function expectTab(page: Page, tab: string, address: string, content: string) {
  await arriveAt(page, address);
  await expect(on(page, `tab-${tab}`)).toHaveAttribute('aria-selected', 'true');
  await expect(on(page, content)).toBeVisible();
  await expect(page.getByRole('main')).toHaveCount(1);
}

test('tabs follow the address and the browser’s buttons, and keep what was typed', async ({
  page,
}) => {
  await onboard(page);
  await addTea(page);
  await tap(page, 'tab-brew');
  await fill(page, { water: '75x' });
  await tap(page, 'tab-book');
  await expectTab(page, 'book', '/book', 'add-type');

  await page.goBack();
  await expectTab(page, 'brew', '/', 'start-brew');
  await expect(on(page, 'water-input')).toHaveValue('75x');
  await page.goForward();
  await expectTab(page, 'book', '/book', 'add-type');

  await page.goto('/settings');
  await expectTab(page, 'settings', '/settings', 'open-measures');
});
