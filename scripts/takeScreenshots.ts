import { chromium, type Page } from '@playwright/test';

import { on, onboard, tap } from '../e2e/support/app';
import { launchOptions, PHONE } from '../e2e/support/browser';
import { startServer } from '../e2e/support/server';

const TOAST_MS = 5000;

/** Uses the app as a new person would, and saves the README's pictures on the way. */
async function walk(page: Page) {
  async function save(name: string) {
    await page.waitForTimeout(TOAST_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  async function steep() {
    await tap(page, 'start-brew');
    await on(page, 'teapot').waitFor();
    await page.clock.fastForward('06:10');
  }

  await page.clock.install();
  await onboard(page);
  await tap(page, 'tab-book');
  for (const starter of ['karak', 'mint', 'gulfRed'])
    await tap(page, 'add-type', `starter-${starter}`, 'save-dose');
  await tap(page, 'tab-brew');
  await on(page, 'water-input').fill('750');
  await on(page, 'water-input').blur();
  await save('brew');

  await steep();
  await tap(page, 'chip-light', 'save-rating');
  await steep();
  await tap(page, 'chip-light');
  await save('rate');

  await tap(page, 'take-suggestion', 'tab-book');
  await page.emulateMedia({ colorScheme: 'dark' });
  await save('book');
}

const browser = await chromium.launch(launchOptions);
const server = await startServer();
try {
  await walk(
    await browser.newPage({
      ...PHONE,
      viewport: { width: 412, height: 780 },
      deviceScaleFactor: 1.5,
      baseURL: server.url,
      permissions: ['notifications'],
    }),
  );
} finally {
  await browser.close();
  await server.stop();
}
