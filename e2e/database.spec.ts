import { addTea, on, onboard, tap } from './support/app';
import { expect, test } from './support/test';

test('the newest tab takes the database, and the old one can take it back', async ({
  page,
  context,
}) => {
  await onboard(page);
  await addTea(page);
  const second = await context.newPage();
  await second.goto('/');
  await addTea(second, { type: 'Green' });
  await expect(on(page, 'fault-inAnotherTab')).toBeVisible();

  await tap(page, 'retry');
  await expect(on(page, 'book-type')).toHaveCount(2);
  await expect(on(second, 'fault-inAnotherTab')).toBeVisible();
});

/** Runs in the page: rewrites `user_version` in the header of the stored SQLite file. */
async function setStoredVersion(version: number) {
  for await (const folder of (await navigator.storage.getDirectory()).values()) {
    for await (const handle of folder.values()) {
      const bytes = await (await handle.getFile()).arrayBuffer();
      const header = new TextDecoder('latin1').decode(bytes).indexOf('SQLite format 3');
      if (header < 0) continue;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write({ type: 'write', position: header + 63, data: Uint8Array.of(version) });
      await file.close();
      return new Uint8Array(bytes)[header + 63];
    }
  }
}

test('a database from a newer version is explained and kept', async ({ page }) => {
  async function reopenAs(version: number) {
    let before;
    await page.goto('/api/health');
    await expect(async () => (before = await page.evaluate(setStoredVersion, version))).toPass();
    await page.goto('/');
    return before;
  }
  await onboard(page);
  await addTea(page);
  const current = await reopenAs(200);
  await expect(on(page, 'fault-fromNewerVersion')).toBeVisible();
  await reopenAs(current);
  await expect(on(page, 'tea-grams')).toHaveText('10');
});

test('plain http away from localhost is explained', async ({ page, server }) => {
  // The made-up host never leaves the browser: each request is answered from our server.
  await page.route('http://tea.test/**', async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('http://tea.test/');
  await expect(on(page, 'fault-insecureAddress')).toContainText('https');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the browser is asked to keep the data', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((sessionStorage.asked = 'yes'));
  });
  await onboard(page);
  expect(await page.evaluate(() => sessionStorage.asked)).toBe('yes');
});

test('a setting that cannot be stored says so and stays as it was', async ({ page }) => {
  await onboard(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tap(page, 'tab-settings', 'language-msa');
  await expect(on(page, 'notice')).toContainText('ما رمنا نحفظ');
  await expect(on(page, 'language-ae')).toBeChecked();
});
