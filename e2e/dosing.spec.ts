import { addTea, expectWords, fill, on, onboard, tap } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => onboard(page));

test('grams come with the user’s own spoons, bags and sugar unit', async ({ page }) => {
  await addTea(page);
  await tap(page, 'tab-brew');
  await expectWords(on(page, 'tea-measures')).toBe('4 قفشات\nأو 5 أكياس');
  await expectWords(on(page, 'sugar-measures')).toBe('9 قفشات ونص');

  await tap(page, 'tab-settings', 'sugarUnit-cubes', 'open-measures');
  await fill(page, { teaSpoonG: '٤', teaBagG: 5 });
  await tap(page, 'save-measures', 'tab-brew');
  await expectWords(on(page, 'tea-measures')).toBe('قفشتين ونص\nأو كيسين');
  await expectWords(on(page, 'sugar-measures')).toBe('10 مكعبات');
});

test('a vessel sets the water in one tap, and vessels can be changed', async ({ page }) => {
  await addTea(page);
  await tap(page, 'tab-settings', 'open-vessels');
  await on(page, 'edit-vessel').first().click();
  await fill(page, { 'vessel-ml': 150 });
  await tap(page, 'confirm', 'add-vessel');
  await fill(page, { name: 'دلّة البر', 'vessel-ml': '1,900' });
  await tap(page, 'confirm');
  await on(page, 'delete-vessel').nth(1).click();
  await tap(page, 'confirm');
  await expect(on(page, 'vessel')).toHaveCount(4);

  await page.goto('/');
  await page.getByRole('radio', { name: 'دلّة البر' }).click();
  await expect(on(page, 'tea-grams')).toHaveText('19');
  await expect(on(page, 'servings')).toHaveText('12 استكانة');
  await expect(page.getByRole('radio', { name: 'كوب' })).toHaveCount(0);
});

test('Brew remembers the tea and the water, so a repeat is one tap from launch', async ({
  page,
}) => {
  await addTea(page);
  await addTea(page, { label: 'Strong', tea: 20, 'steep-minutes': 12 });
  await addTea(page, { brand: 'Other' });
  await tap(page, 'tab-brew', 'less-water', 'less-water', 'more-water', 'brand-picker');
  await page.getByRole('radio', { name: 'Sample Tea' }).click();
  await page.getByRole('radio', { name: 'Strong' }).click();
  await expect(on(page, 'tea-grams')).toHaveText('19');

  await page.reload();
  await expect(on(page, 'tea-grams')).toHaveText('19');
  await tap(page, 'start-brew');
  await expect(on(page, 'time-left')).toHaveText(/12:00|11:\d\d/);
});

test('the form works out a litre from any amount of water', async ({ page }) => {
  await addTea(page, { 'dose-water': 400, tea: 5, sugar: 12 });
  await expect(on(page, 'book-dose')).toContainText('الچاي 12.5 غ/لتر، الشكر 30 غ/لتر');
});

test('the karak starter fills the form, and its milk is scaled and guided', async ({ page }) => {
  await tap(page, 'add-first-tea', 'starter-karak');
  await expect(on(page, 'type-input')).toHaveValue('كرك');
  await tap(page, 'save-dose');
  await fill(page, { water: 500 });
  await expect(on(page, 'milk-amount')).toHaveText('الحليب 125 مل');

  await tap(page, 'guided', 'start-brew');
  for (const [step, amount] of Object.entries({
    boil: '500 مل',
    tea: '12.5 غ',
    sugar: '27.5 غ',
    steep: '125 مل',
  })) {
    await expect(on(page, `step-${step}`)).toContainText(amount);
    await tap(page, 'guide-next');
  }
  await expect(on(page, 'step-pour')).toContainText('6 استكانات');
  await tap(page, 'guide-start');
  await expect(on(page, 'time-left')).toBeVisible();
});

test('the guide never asks for sugar that the dose lacks', async ({ page }) => {
  await addTea(page, { sugar: 0 });
  await tap(page, 'tab-brew', 'guided', 'start-brew', 'guide-next', 'guide-next');
  await expect(on(page, 'step-steep')).toBeVisible();
  await tap(page, 'guide-back');
  await expect(on(page, 'step-tea')).toBeVisible();
});
