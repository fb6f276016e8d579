import { LANGUAGES } from '@tea/core/text/voice';
import { arriveAt, expectWords, fill, on, tap } from './support/app';
import { checkScreen } from './support/checkScreen';
import { brewAndRate, brewPot, expectTeaGrams, startWithTea } from './support/rate';
import { expect, test } from './support/test';

test('"light" twice brings a bigger step, which a new tea can start from', async ({ page }) => {
  await startWithTea(page, { tea: 20 });
  await brewAndRate(page, 'chip-light', 'save-rating');
  await brewPot(page);
  await expect(on(page, 'take-suggestion')).toBeHidden();
  await tap(page, 'chip-light');
  await expectWords(on(page, 'take-suggestion')).toContain('خفيف مرتين');
  await expect(on(page, 'take-suggestion')).toBeInViewport({ ratio: 1 });
  const [offered] = (await on(page, 'take-suggestion').innerText()).match(/[\d.]+/);
  expect(Number(offered)).toBeGreaterThan(22.5);
  await tap(page, 'take-suggestion');
  await expectTeaGrams(page, offered);

  await tap(page, 'tab-book', 'add-type', 'starter-green');
  const plain = await on(page, 'tea-input').inputValue();
  await tap(page, 'take-taste-start');
  await expect(on(page, 'tea-input')).not.toHaveValue(plain);
  const shifted = await on(page, 'tea-input').inputValue();
  expect(Number(shifted) / Number(plain)).toBeCloseTo(Number(offered) / 20, 1);
});

test('a dose settles, and one stray rating is offered "keep it"', async ({ page }) => {
  await startWithTea(page);
  for (const chip of ['chip-justRight', 'chip-balanced', 'chip-justRight']) {
    await brewAndRate(page, chip, 'save-rating');
  }
  await brewPot(page);
  await tap(page, 'chip-heavy', 'chip-bitter');
  await expectWords(on(page, 'take-suggestion')).toContain('نخلّي الوزنة مثل ما هي');
  await tap(page, 'take-suggestion', 'tab-book', 'book-dose');
  await expectWords(on(page, 'dose-chart')).toContain('ضبطت');
  await expectWords(on(page, 'moved-teaGPerL')).toBe('10 غ');
  await expectWords(on(page, 'moved-steepSec')).toBe('5:00');
});

test('neither an undone rating nor a brew for guests teaches anything', async ({ page }) => {
  await startWithTea(page);
  await brewPot(page);
  await tap(page, 'chip-light', 'very-light');
  await expectWords(on(page, 'take-suggestion')).toContain('خفيف وايد');
  const firstOffer = await on(page, 'take-suggestion').textContent();
  await tap(page, 'take-suggestion');
  await expect(on(page, 'last-change')).toBeVisible();
  await arriveAt(page, '/');
  await page.reload();
  await tap(page, 'undo-change');
  await expectTeaGrams(page, '10');
  await expect(on(page, 'how-was-it')).toBeVisible();

  await brewAndRate(page, 'chip-light', 'rate-for-guests', 'save-rating');
  await expectTeaGrams(page, '10');

  await brewPot(page);
  await tap(page, 'chip-light', 'very-light');
  await expect(on(page, 'take-suggestion')).toHaveText(firstOffer);
});

for (const language of LANGUAGES) {
  test(`the taste screens are accessible and unclipped in ${language}`, async ({ page }) => {
    const check = async (name: string, testID: string) => {
      await on(page, testID).scrollIntoViewIfNeeded();
      await checkScreen(page, `${name}-${language}`);
    };

    await startWithTea(page, { brand: 'شاي الدار', type: 'أحمر' }, language);
    await fill(page, { water: 750 });
    await brewPot(page);
    await tap(page, 'chip-light');
    await check('rate', 'chip-heavy');
    await tap(page, 'very-light', 'chip-moreSugar', 'chip-bitter', 'chip-steepLonger');
    await check('rate-full', 'take-suggestion');
    await tap(page, 'take-suggestion');
    await check('brew-changed', 'last-change');
    await brewAndRate(page, 'chip-heavy', 'chip-bitter', 'save-rating');
    await brewAndRate(page, 'skip-rating');
    await check('brew-awaiting', 'how-was-it');

    await tap(page, 'tab-book', 'add-type');
    await check('taste-start', 'taste-start');
    await tap(page, 'back', 'book-dose');
    await check('dose-chart', 'dose-chart');
    await tap(page, 'edit-dose');
    await fill(page, { tea: 20 });
    await tap(page, 'save-dose', 'brew-dose', 'how-was-it', 'chip-heavy', 'save-rating');
    await check('rate-edited', 'dose-was-edited');
  });
}
