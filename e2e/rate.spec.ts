import type { Page } from '@playwright/test';

import { addTea, arriveAt, expectWords, fill, on, tap } from './support/app';
import { brewAndRate, brewPot, expectTeaGrams, startWithTea } from './support/rate';
import { expect, test } from './support/test';

const saveThrice = (page: Page) =>
  on(page, 'save-rating').evaluate((save: HTMLElement) => {
    for (let taps = 0; taps < 3; taps += 1) save.click();
  });

test('acceptance 5: "heavy" takes 10 g/L to 9.5, and the brew is kept', async ({ page }) => {
  await startWithTea(page);
  await fill(page, { water: 750 });
  await brewPot(page);
  await expect(on(page, 'save-rating')).toBeDisabled();
  await tap(page, 'chip-heavy');
  await expectWords(on(page, 'preview-teaGPerL')).toMatch(/^10\s+9\.5 غ$/);
  await expectWords(on(page, 'preview-pot-teaGPerL')).toMatch(/^7\.5\s+7\.1 غ$/);
  await expect(on(page, 'save-rating')).toBeInViewport({ ratio: 1 });
  await expect(on(page, 'skip-rating')).toBeInViewport({ ratio: 1 });

  await saveThrice(page);
  await expectTeaGrams(page, '7.1');
  await arriveAt(page, '/');

  await page.reload();
  await tap(page, 'tab-book', 'book-dose');
  await expectWords(on(page, 'dose-recipe')).toContain('9.5');
  // The chart takes its first figure from the stored brew.
  await expectWords(on(page, 'moved-teaGPerL')).toMatch(/^10\s+9\.5 غ$/);
});

test('a guest’s whole brew sends nothing to the API or to any other host', async ({
  page,
  context,
  baseURL,
}) => {
  const sent: string[] = [];
  context.on('request', (request) => sent.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => sent.push(socket.url()));

  await startWithTea(page);
  await brewAndRate(page, 'chip-heavy', 'save-rating');
  await page.clock.fastForward('10:00');
  await page.reload();
  await expectTeaGrams(page, '9.5');

  const appFile = new RegExp(`^GET (blob:)?${baseURL}/(?!api/)[^?]*$`);
  expect(sent.length).toBeGreaterThan(3);
  expect(sent.filter((request) => !appFile.test(request))).toEqual([]);
});

test('the preview explains a cancelled pair and a limit', async ({ page }) => {
  await startWithTea(page, { sugar: 0, 'steep-minutes': 1 });
  await brewPot(page);
  await tap(page, 'chip-heavy', 'chip-light', 'chip-bitter', 'chip-moreSugar');
  await expectWords(on(page, 'preview-teaGPerL')).toBe('10 غ');
  await expectWords(on(page, 'preview-sugarGPerL')).toMatch(/^0\s+5 غ$/);
  await expectWords(on(page, 'preview-notes')).toMatch(
    /«ثجيل» و«خفيف» عكس بعض[^]+الخدرة دقيقة، وما نروم ننزل/,
  );

  await tap(page, 'chip-bitter', 'chip-steepLonger');
  await expectWords(on(page, 'preview-steepSec')).toMatch(/^1:00\s+1:30$/);
});

test('after Save, Brew does not ask about that pot even for a moment', async ({ page }) => {
  await startWithTea(page);
  await brewPot(page);
  const sightings = await page.evaluateHandle(() => {
    const seen = { question: false };
    new MutationObserver(() => {
      seen.question ||= !!document.querySelector('[data-testid="how-was-it"]')?.checkVisibility();
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  await tap(page, 'chip-heavy', 'save-rating');
  await expect(on(page, 'last-change')).toBeVisible();
  expect(await sightings.jsonValue()).toEqual({ question: false });
});

test('a skipped brew waits on Brew until it is rated or turned down', async ({ page }) => {
  await startWithTea(page);
  await brewAndRate(page, 'chip-heavy', 'skip-rating');
  await page.reload();
  await expectTeaGrams(page, '10');
  await tap(page, 'how-was-it', 'chip-light');
  const address = page.url();
  await tap(page, 'save-rating');
  await expectTeaGrams(page, '10.5');
  await expect(on(page, 'how-was-it')).toBeHidden();

  await brewAndRate(page, 'skip-rating');
  await tap(page, 'close-awaiting-rating');
  await expect(on(page, 'how-was-it')).toBeHidden();

  await page.goto(address);
  await expect(on(page, 'nothing-to-rate')).toBeVisible();
});

for (const [answer, grams] of [
  ['keep-edit', '14'],
  ['replace-edit', '9.5'],
]) {
  test(`Save asks about an edit made after the brew: ${answer}`, async ({ page }) => {
    await startWithTea(page);
    await brewAndRate(page, 'skip-rating');
    await tap(page, 'tab-book', 'book-dose', 'edit-dose');
    await fill(page, { tea: 14 });
    await tap(page, 'save-dose', 'brew-dose', 'how-was-it', 'chip-heavy', 'save-rating');
    await expectWords(on(page, 'dose-was-edited')).toMatch(/14.+9\.5/);
    await tap(page, answer);
    await expectTeaGrams(page, grams);
    await expect(on(page, 'how-was-it')).toBeHidden();
  });
}

test('a brew whose dose was deleted can still be rated', async ({ page }) => {
  await startWithTea(page);
  await brewAndRate(page, 'skip-rating');
  await tap(page, 'tab-book', 'book-dose', 'delete-dose', 'confirm');
  await addTea(page, { type: 'Green', tea: 8 });
  await tap(page, 'tab-brew', 'how-was-it', 'chip-heavy');
  await expectWords(on(page, 'rating-only')).toContain('مب في دفتري');
  await tap(page, 'save-rating');
  await expectTeaGrams(page, '8');
  await expect(on(page, 'how-was-it')).toBeHidden();
});

test('a form that Rate opened over is still there after Save', async ({ page }) => {
  await startWithTea(page);
  await tap(page, 'start-brew', 'back', 'tab-book', 'add-type');
  await fill(page, { brand: 'Half typed' });
  await page.clock.fastForward('05:01');
  await tap(page, 'chip-justRight');
  await saveThrice(page);
  await expect(on(page, 'notice')).toBeVisible();
  await expect(on(page, 'brand-input')).toHaveValue('Half typed');
  await expect(on(page, 'confirm')).toBeHidden();
});
