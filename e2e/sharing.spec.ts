import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { writeLink } from '@tea/core/link/writeLink';
import { STICKER_DESIGNS } from '@tea/core/stickers/designs';
import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { loadBook } from '../bench/support/loadBook';
import { addTea, expectWords, fill, on, onboard, tap } from './support/app';
import { downloadBy } from './support/backup';
import { expect, test } from './support/test';

const LINK = writeLink('', SAMPLE_RECIPE);

async function openShare(page, fields) {
  await onboard(page);
  await addTea(page, fields);
  await tap(page, 'book-dose', 'share-dose');
}

test('a link is saved in a fresh profile, and in a second tab of the same one', async ({
  page,
  context,
  newProfile,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShare(page, { brand: 'شاي #1 & 100%', tea: 9.03, note: 'private' });
  await tap(page, 'copy-link');
  await expect(on(page, 'notice')).toContainText('نسخنا');
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/الچاي\s9\.03\sغ/);
  const link = message.split('\n').at(-1);

  const friend = await newProfile();
  await friend.goto(`${link}\u200F).`);
  await expectWords(on(friend, 'link-names')).toContain('شاي #1 & 100%');
  await fill(friend, { water: 750 });
  await expect(on(friend, 'tea-grams')).toHaveText('6.8');
  await tap(friend, 'save-link');
  await expect(on(friend, 'link-saved')).toBeVisible();
  await friend.reload();
  await tap(friend, 'open-book', 'onboarding-next', 'onboarding-next');
  await expect(on(friend, 'tea-grams')).toHaveText('6.8');

  await tap(page, 'back', 'delete-dose', 'confirm');
  await expect(page.getByTestId('book-dose')).toHaveCount(0);
  const secondTab = await context.newPage();
  await secondTab.goto(link);
  await tap(secondTab, 'save-link', 'open-book');
  await expect(on(secondTab, 'book-dose')).toHaveCount(1);
});

test('WhatsApp is offered the recipe and its whole link', async ({ page, baseURL }) => {
  await openShare(page, {});
  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await tap(page, 'send-whatsApp');
  const opened = new URL(await page.evaluate(() => window.opened));
  expect(opened.origin).toBe('https://wa.me');
  expect(opened.searchParams.get('text').split('\n').at(-1)).toBe(baseURL + LINK);
});

test('at the free limit a link cannot be saved, but can be brewed once', async ({ page }) => {
  await loadBook(page, { types: 4, brews: 0 });
  await page.goto(LINK);
  await tap(page, 'save-link');
  await expect(on(page, 'paywall')).toBeVisible();
  await tap(page, 'back', 'brew-once');
  await expect(on(page, 'time-left')).toBeVisible();
});

test('a cut-off or out-of-range link says what is wrong, also when pasted over another', async ({
  page,
}) => {
  await page.goto(LINK.slice(0, -1));
  await expect(on(page, 'link-fault')).toContainText('انقطع');
  await page.goto(writeLink('', { ...SAMPLE_RECIPE, sugarGPerL: 201 }));
  await expect(on(page, 'link-fault')).toContainText('من 0 لين 200');
  await page.goto(`${LINK}%`);
  await expect(on(page, 'save-link')).toBeVisible();
});

test('each sticker is saved as a PNG with its words, and the premium ones ask first', async ({
  page,
}) => {
  await openShare(page, { brand: 'شاي الدار (Gold) 100', type: 'چاي كرك', tea: 22.5, milk: 250 });
  await tap(page, 'sticker-night');
  await expect(on(page, 'save-sticker')).toHaveCount(0);
  await tap(page, 'unlock-sticker', 'purchase');

  for (const { id } of STICKER_DESIGNS) {
    await tap(page, `sticker-${id}`);
    const file = await downloadBy(page, 'save-sticker');
    if (process.env.SCREENSHOTS)
      await writeFile(`${process.env.SCREENSHOTS}/sticker-${id}.png`, file);

    const { width, height, data } = PNG.sync.read(file);
    const pixelAt = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 4)];
    const isWord = (x, y) => pixelAt(x, y).join() === '255,248,236,255';
    const acrossName = Array.from({ length: 400 }, (_, x) => isWord(340 + x, 930));
    expect([width, height]).toEqual([1080, 1440]);
    expect(pixelAt(2, 2)).toEqual([0, 0, 0, 0]);
    expect(pixelAt(540, 500)[3]).toBe(255);
    expect(acrossName.filter(Boolean).length).toBeGreaterThan(20);
  }
});

test("the browser's Back returns to a link's preview, also after a reload", async ({ page }) => {
  await page.goto(LINK);
  await tap(page, 'brew-once');
  await expect(on(page, 'time-left')).toBeVisible();
  await page.reload();
  await expect(on(page, 'time-left')).toBeVisible();
  await page.goBack();
  await expect(on(page, 'save-link')).toBeVisible();
});
