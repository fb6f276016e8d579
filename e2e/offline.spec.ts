import type { Page } from '@playwright/test';

import { addTea, arriveAt, on, onboard, tap } from './support/app';
import { startReleaseProxy } from './support/releaseProxy';
import { test as base, expect } from './support/test';

const test = base.extend({
  async site({ server }, provide) {
    const site = await startReleaseProxy(server.url);
    await provide(site);
    site.stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  serviceWorkers: 'allow',
});

const storedScripts = (page: Page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = await (await caches.open(name)).keys();
    return requests
      .map(({ url }) => url)
      .filter((url) => url.includes('/_expo/') && url.endsWith('.js'));
  });

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test('after one visit the app opens and brews with no server', async ({ page, site }) => {
  site.stop();
  await page.goto('/book');
  await addTea(page);
  await tap(page, 'tab-brew', 'start-brew', 'finish', 'chip-heavy', 'save-rating');
  await expect(on(page, 'tea-grams')).toHaveText('9.5');
});

test('an update leaves a steep alone, arrives with the next load, and then works offline', async ({
  page,
  site,
}) => {
  await addTea(page);
  await tap(page, 'tab-brew', 'start-brew');
  const loadedAt = await page.evaluate(() => performance.timeOrigin);
  site.release();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');

  await tap(page, 'back', 'tab-settings');
  await expect(on(page, 'open-measures')).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
  expect((await storedScripts(page)).some((url) => !url.includes('-next'))).toBe(true);
  await arriveAt(page, '/settings');

  await page.reload();
  await expect
    .poll(async () => (await storedScripts(page)).every((url) => url.includes('-next')))
    .toBe(true);
  site.stop();
  await page.goto('/timer');
  await expect(on(page, 'pause')).toBeVisible();
});

test('Chromium finds nothing in the way of installing the app', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'رفيق الشاي', display: 'kStandalone' });
  for (const { url } of manifest.icons) await expect(await page.request.get(url)).toBeOK();

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
