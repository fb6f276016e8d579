import { expect, type Locator, type Page } from '@playwright/test';

import { withoutDirectionMarks } from '@tea/core/input/cleanText';

/** Screens further down the stack stay in the page, hidden. */
export const on = (page: Page, testID: string) =>
  page.getByTestId(testID).filter({ visible: true });

export async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await on(page, testID).click();
}

export async function fill(page: Page, fields: Record<string, string | number>) {
  for (const [name, value] of Object.entries(fields))
    await on(page, `${name}-input`).fill(String(value));
}

/** An assertion on what an element says, less its invisible direction marks. */
export const expectWords = (locator: Locator) =>
  expect.poll(async () => withoutDirectionMarks(await locator.innerText()));

/** After going back the address follows the screen, so a reload must wait for it. */
export const arriveAt = (page: Page, path: string) =>
  expect(page).toHaveURL(({ pathname }) => pathname === path);

export async function onboard(page: Page, language = 'ae') {
  await page.goto('/');
  await tap(page, `language-${language}`, 'onboarding-next', 'onboarding-next');
  await expect(on(page, 'add-first-tea')).toBeVisible();
}

export const SAMPLE_TEA = {
  brand: 'Sample Tea',
  type: 'Red',
  tea: 10,
  sugar: 40,
  'steep-minutes': 5,
};

/** Adds a tea through the Dose Book's form, and ends in the Dose Book. */
export async function addTea(page: Page, fields: Record<string, string | number> = {}) {
  await tap(page, 'tab-book', 'add-type');
  await fill(page, { ...SAMPLE_TEA, ...fields });
  await tap(page, 'save-dose');
  await expect(on(page, 'add-type')).toBeVisible();
  await arriveAt(page, '/book');
}
