import { expect, type Page } from '@playwright/test';

import { addTea, on, onboard, tap } from './app';

/** From a fresh profile to Timer, steeping a tea with these form fields. */
export async function openTimer(
  page: Page,
  fields: Record<string, string | number> = {},
  language?: string,
) {
  await onboard(page, language);
  await addTea(page, fields);
  await tap(page, 'tab-brew', 'start-brew');
  await expect(on(page, 'teapot')).toBeVisible();
}

/** Holds the date at so many seconds after four in the afternoon in Dubai. Timers still run. */
export const setClock = (page: Page, seconds: number) =>
  page.clock.setFixedTime(Date.UTC(2026, 2, 1, 12) + seconds * 1000);
