import { expect, type Page } from '@playwright/test';

import { addTea, arriveAt, expectWords, on, onboard, tap } from './app';

/** A new user with one tea, on Brew, under a clock that the test can move. */
export async function startWithTea(page: Page, fields = {}, language?: string) {
  await page.clock.install();
  await onboard(page, language);
  await addTea(page, fields);
  await tap(page, 'tab-brew');
  await on(page, 'water-input').fill('1000');
}

/** From Brew, through a whole steep of at most five minutes, to Rate. */
export async function brewPot(page: Page) {
  await tap(page, 'start-brew');
  await page.waitForURL('**/timer');
  await page.clock.fastForward('05:01');
  await page.waitForTimeout(1500);
  await expect(on(page, 'chip-heavy')).toBeVisible();
}

/** Brews a pot, taps these controls on Rate, and waits for Brew. */
export async function brewAndRate(page: Page, ...testIDs: string[]) {
  await brewPot(page);
  await tap(page, ...testIDs);
  await expect(on(page, 'start-brew')).toBeVisible();
  await arriveAt(page, '/');
}

export const expectTeaGrams = (page: Page, grams: string) =>
  expectWords(on(page, 'tea-grams')).toBe(grams);
