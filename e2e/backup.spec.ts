import { truncate, writeFile } from 'node:fs/promises';

import { backupFileOf, generateBook } from '../bench/support/generateBook';
import { loadBook } from '../bench/support/loadBook';
import { addTea, on, onboard, tap } from './support/app';
import { downloadBy, importBackup, pickBackup } from './support/backup';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

async function contentsOf(page) {
  const { exportedAt, ...backup } = JSON.parse(String(await downloadBy(page, 'export-backup')));
  return { ...backup, csv: String(await downloadBy(page, 'export-log')) };
}

test('export, then import into a fresh profile, gives the same book and log', async ({
  page,
  newProfile,
}) => {
  await onboard(page);
  await addTea(page, { brand: '=شاي "الدار"', note: 'ويا الهيل' });
  await loadBook(page, { types: 5, brews: 600 });
  const first = await contentsOf(page);
  expect(first.types).toHaveLength(6);
  expect(first.brews).toHaveLength(600);
  expect(first.csv).toMatch(/^\uFEFFالتاريخ,/);

  const fresh = await newProfile();
  await onboard(fresh);
  await importBackup(fresh, await downloadBy(page, 'export-backup'));
  expect(await contentsOf(fresh)).toEqual(first);
  await tap(fresh, 'back', 'tab-book');
  await expect(on(fresh, 'book-dose')).toHaveCount(11);
});

test('a file that cannot be imported names its fault and changes nothing', async ({ page }) => {
  const text = backupFileOf(generateBook({ types: 2, brews: 5 }));
  const file = Buffer.from(text);
  const inMidLetter = file.lastIndexOf('ص') + 1;
  await page.goto('/backup');
  for (const [content, words] of [
    [file.subarray(0, inMidLetter), 'مقطوع'],
    ['{"beans": []}', 'مب نسخة'],
    [Buffer.from(`\uFEFF${text}`, 'utf16le'), 'UTF-8'],
  ] as const) {
    await pickBackup(page, content);
    await expect(on(page, 'backup-fault')).toContainText(words);
  }
  expect(await contentsOf(page)).toMatchObject({ brands: [], brews: [] });
});

test('a file over the limit is refused', async ({ page }, testInfo) => {
  const path = testInfo.outputPath('large.json');
  await writeFile(path, '');
  await truncate(path, 50 * 2 ** 20 + 1);
  page.on('filechooser', (chooser) => chooser.setFiles(path));
  await page.goto('/backup');
  await tap(page, 'import-backup');
  await expect(on(page, 'backup-fault')).toContainText('50');
});

test('what an import brings back stays back after a sync, and reaches another device', async ({
  page,
  server,
  newProfile,
}) => {
  const other = await newProfile();
  for (const device of [page, other]) {
    await onboard(device);
    await signIn(device, server, 'brought-back@example.com');
    await tap(device, 'tab-book');
  }
  await addTea(page);
  await expect(on(other, 'book-dose')).toHaveCount(1);
  await tap(page, 'tab-settings', 'settings-backup');
  const file = await downloadBy(page, 'export-backup');

  await tap(page, 'back', 'tab-book');
  await expect(on(page, 'book-dose')).toHaveCount(1);
  await tap(other, 'book-dose', 'delete-dose', 'confirm');
  await expect(on(page, 'book-dose')).toHaveCount(0);

  await importBackup(page, file);
  await expect(on(other, 'book-dose')).toHaveCount(1);
  await tap(page, 'back', 'tab-book');
  await expect(on(page, 'sync-synced')).toBeVisible();
  await expect(on(page, 'book-dose')).toHaveCount(1);
});
