import { addTea, arriveAt, fill, on, onboard, SAMPLE_TEA, tap } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => onboard(page));

test('acceptance 1: 750 ml of a 10 and 40 g/L dose is 7.5 g of tea and 30 g of sugar', async ({
  page,
}) => {
  await tap(page, 'add-first-tea');
  await fill(page, SAMPLE_TEA);
  await tap(page, 'save-dose');
  await fill(page, { water: 750 });
  await expect(on(page, 'tea-grams')).toHaveText('7.5');
  await expect(on(page, 'sugar-grams')).toHaveText('30');
  await expect(on(page, 'start-brew')).toBeInViewport({ ratio: 1 });
});

test('acceptance 2: a fifth type opens the Paywall, saves nothing and keeps the form', async ({
  page,
}) => {
  for (const type of ['1', '2', '3', '4']) await addTea(page, { type });
  await tap(page, 'add-type');
  await fill(page, { ...SAMPLE_TEA, brand: 'Another', type: 'Fifth' });
  await tap(page, 'save-dose');
  await expect(on(page, 'paywall')).toBeVisible();
  await tap(page, 'back');
  await expect(on(page, 'type-input')).toHaveValue('Fifth');
  await arriveAt(page, '/dose-form');

  await page.goto('/book');
  await expect(on(page, 'type-usage')).toHaveText('4 من 4 أنواع');
  await expect(on(page, 'book-brand')).toHaveCount(1);
});

test('acceptance 3: a third dose opens the Paywall', async ({ page }) => {
  await addTea(page);
  for (const tea of [11, 12]) {
    await tap(page, 'type-menu', 'add-dose');
    await fill(page, { tea, sugar: 0 });
    await tap(page, 'save-dose');
  }
  await expect(on(page, 'paywall')).toBeVisible();
  await page.goto('/book');
  await expect(on(page, 'book-dose')).toHaveCount(2);
});

test('brands, types and doses are edited and deleted', async ({ page }) => {
  await addTea(page);
  await addTea(page, { label: 'Strong', tea: 14 });
  for (const [menu, name] of [
    ['brand-menu', 'ربيع'],
    ['type-menu', 'فرط'],
  ]) {
    await tap(page, menu, 'rename');
    await fill(page, { name });
    await tap(page, 'confirm');
    await expect(on(page, 'book-brand')).toContainText(name);
  }

  await on(page, 'book-dose').first().click();
  await tap(page, 'delete-dose', 'confirm');
  await expect(on(page, 'book-dose')).toHaveCount(1);
  await tap(page, 'book-dose', 'edit-dose');
  await fill(page, { tea: '12,25', note: 'ويّا هيل' });
  await tap(page, 'save-dose');
  await expect(on(page, 'dose-recipe')).toContainText('12.25');
  await arriveAt(page, '/dose');
  await page.reload();
  await expect(page.getByText('ويّا هيل')).toBeVisible();

  await tap(page, 'back', 'tab-book', 'type-menu', 'delete', 'confirm');
  await expect(on(page, 'book-type')).toHaveCount(0);
  await tap(page, 'brand-menu', 'delete', 'confirm');
  await expect(on(page, 'book-brand')).toHaveCount(0);
});

test('a bad value gets a message at its field, and what was typed stays', async ({ page }) => {
  await tap(page, 'add-first-tea');
  await fill(page, { type: 'Red', tea: '10g', sugar: 201 });
  await tap(page, 'save-dose');
  await expect(on(page, 'brand-input')).toHaveAccessibleDescription('لازم نعبّي هالخانة');
  await expect(on(page, 'tea-input')).toHaveAccessibleDescription(/رقم بس/);
  await expect(on(page, 'sugar-input')).toHaveAccessibleDescription('لازم يكون من 0 لين 200');
  await tap(page, 'back', 'dismiss');
  await expect(on(page, 'tea-input')).toHaveValue('10g');

  await fill(page, { brand: 'A', tea: '٧٫٥', sugar: '7,5' });
  await tap(page, 'save-dose');
  await fill(page, { water: 5001 });
  await expect(on(page, 'water-input')).toHaveAccessibleDescription('لازم يكون من 50 لين 5000');
  await expect(on(page, 'start-brew')).toBeDisabled();
  await fill(page, { water: '٢٬٠٠٠' });
  await expect(on(page, 'tea-grams')).toHaveText('15');
});

test('a double tap on Save adds one dose', async ({ page }) => {
  await tap(page, 'add-first-tea');
  await fill(page, SAMPLE_TEA);
  await on(page, 'save-dose').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await tap(page, 'tab-book');
  await arriveAt(page, '/book');
  await page.reload();
  await expect(on(page, 'book-dose')).toHaveCount(1);
});
