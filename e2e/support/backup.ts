import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { on, tap } from './app';

/** Taps a button, and gives the file that it downloads. */
export async function downloadBy(page: Page, testID: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, testID)]);
  return readFile(await download.path());
}

/** On /backup: gives Import a file, by its content or by its address on disk. */
export async function pickBackup(page: Page, content: string | Buffer | URL) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'import-backup'),
  ]);
  if (content instanceof URL) return chooser.setFiles(fileURLToPath(content));
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

export async function confirmImport(page: Page) {
  await tap(page, 'confirm');
  await on(page, 'backup-imported').waitFor({ timeout: 120_000 });
}

/** Loads a backup through Import, and ends on /backup. It needs no onboarding. */
export async function importBackup(page: Page, content: string | Buffer) {
  await page.goto('/backup');
  await pickBackup(page, content);
  await confirmImport(page);
}
