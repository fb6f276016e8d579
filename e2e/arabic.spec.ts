import { addTea, fill, on, onboard, tap } from './support/app';
import { drawnOrder } from './support/drawnOrder';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => onboard(page));

test('voice, form of address and digits change at once, messages and labels too', async ({
  page,
}) => {
  await addTea(page, { tea: 7.5 });
  await tap(page, 'tab-brew');
  await fill(page, { water: 1 });
  await tap(page, 'tab-settings', 'address-woman');
  await expect(on(page, 'language-ae')).toContainText('تبين تصبّينه');
  await tap(page, 'language-msa', 'digits-arabic', 'tab-brew');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('ماذا تحضّرين اليوم؟');
  await expect(on(page, 'water-input')).toHaveAccessibleDescription(
    'يجب أن تكون القيمة من ٥٠ إلى ٥٠٠٠',
  );
  await expect(on(page, 'more-water')).toHaveAccessibleName('زيادة الماء ٥٠ مل');
  await fill(page, { water: 1000 });
  await expect(on(page, 'tea-grams')).toHaveText('٧٫٥');
});

test('mixed text keeps its order', async ({ page }) => {
  await addTea(page, { brand: 'Lipton (Yellow) 100', type: '3 Roses' });
  expect(await drawnOrder(on(page, 'book-brand'), ['100', ')', '(', 'Lipton'])).toEqual([
    'Lipton',
    '(',
    ')',
    '100',
  ]);
  expect(await drawnOrder(on(page, 'book-type'), ['Roses', '3'])).toEqual(['3', 'Roses']);
  expect(await drawnOrder(on(page, 'type-usage'), ['1', '4'])).toEqual(['4', '1']);

  await tap(page, 'type-menu', 'delete');
  expect(await drawnOrder(page.getByRole('dialog'), ['حذف', 'Roses', '3'])).toEqual([
    '3',
    'Roses',
    'حذف',
  ]);
  await tap(page, 'dismiss', 'tab-brew');
  await fill(page, { water: 1 });
  expect(await drawnOrder(page.getByRole('alert'), ['50 ', '5000'])).toEqual(['5000', '50 ']);

  await fill(page, { water: 1000 });
  await tap(page, 'start-brew', 'finish', 'chip-heavy');
  expect(await drawnOrder(on(page, 'preview-teaGPerL'), ['10', '9.5'])).toEqual(['9.5', '10']);
});

test('search forgives spelling, and the same key stops a duplicate brand', async ({ page }) => {
  for (const brand of ['ليبتون', 'الوزة', 'أحمد', 'Dilmah']) await addTea(page, { brand });
  await expect(on(page, 'book-brand')).toContainText(['أحمد', 'الوزة', 'ليبتون', 'Dilmah']);
  await on(page, 'search').fill('الـوزّه');
  await expect(on(page, 'book-brand')).toHaveText([/الوزة/]);

  await tap(page, 'add-brand');
  await fill(page, { name: ' احمد' });
  await tap(page, 'confirm');
  await expect(on(page, 'name-input')).toHaveAccessibleDescription('هالاسم موجود من قبل');

  await tap(page, 'dismiss', 'tab-brew', 'brand-picker');
  await on(page, 'search').fill('اَحمد');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/أحمد/]);
});

test('Brew works by keyboard, and focus runs right to left', async ({ page }) => {
  await addTea(page);
  await tap(page, 'tab-brew');
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await on(page, 'less-water').focus();
  await press('Tab', 'Tab', 'Enter');
  await expect(on(page, 'tea-grams')).toHaveText('10.5');
  await on(page, 'guided').press('Space');
  await expect(on(page, 'guided')).toBeChecked();
  await on(page, 'brand-picker').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await press('Escape');
  await expect(on(page, 'brand-picker')).toBeFocused();

  await on(page, 'start-brew').focus();
  const lefts = [];
  for (const tab of ['brew', 'book', 'community', 'shops', 'settings']) {
    await press('Tab');
    await expect(on(page, `tab-${tab}`)).toBeFocused();
    lefts.push((await on(page, `tab-${tab}`).boundingBox()).x);
  }
  expect(lefts).toEqual(lefts.toSorted((first, second) => second - first));
});
