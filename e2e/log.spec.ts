import { loadBook } from '../bench/support/loadBook';
import { expectWords, on, onboard, tap } from './support/app';
import { expect, test } from './support/test';

test('the log unlocks, runs from newest to oldest, filters by type and shows details', async ({
  page,
}) => {
  await onboard(page);
  const { brews } = await loadBook(page, { types: 12, brews: 90 });
  await page.goto('/book');
  await tap(page, 'open-log', 'unlock-log');
  await expect(on(page, 'paywall-reason')).toContainText('سجل التحضير');
  await tap(page, 'purchase');

  const entries = on(page, 'log-entry');
  await expect(entries.first()).toContainText('1 يناير 2026، 12:');
  await entries.first().click();
  await expectWords(on(page, 'brew-details')).toContain(
    `${brews[0].teaG} غ (${brews[0].teaGPerL} غ/لتر)`,
  );
  await tap(page, 'dismiss');

  await expect(async () => {
    await on(page, 'log-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    expect(await entries.last().innerText()).toContain('17 ديسمبر 2025، 4:');
    expect(await entries.last().innerText()).toContain(brews.at(-1).typeName);
  }).toPass({ intervals: [100], timeout: 60_000 });

  const { typeId, typeName } = brews[0];
  await tap(page, 'log-filter');
  await page.getByRole('radio', { name: new RegExp(`· ${typeName}\\D*$`) }).click();
  await expect(entries.filter({ hasNotText: typeName })).toHaveCount(0);
  await expect(entries).toHaveCount(brews.filter((brew) => brew.typeId === typeId).length);
});
