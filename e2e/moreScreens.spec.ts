import { writeLink } from '@tea/core/link/writeLink';
import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { LANGUAGES } from '@tea/core/text/voice';
import { backupFileOf, generateBook } from '../bench/support/generateBook';
import { on, onboard, tap } from './support/app';
import { confirmImport, pickBackup } from './support/backup';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';

for (const language of LANGUAGES) {
  test(`premium, log, backup and sharing are accessible and unclipped in ${language}`, async ({
    page,
  }) => {
    const check = async (testID: string) => {
      await expect(on(page, testID).first()).toBeVisible();
      await checkScreen(page, `${testID}-${language}`);
    };

    await onboard(page, language);
    await tap(page, 'tab-settings', 'settings-about');
    await check('no-contact');
    await tap(page, 'back', 'settings-app-icon');
    await check('icon-mint');
    await tap(page, 'back', 'settings-log');
    await check('unlock-log');
    await tap(page, 'unlock-log');
    await check('plan-trial');
    await tap(page, 'purchase');
    await check('log-empty');

    await tap(page, 'back', 'settings-backup');
    await pickBackup(page, '{"format"');
    await check('backup-fault');
    await pickBackup(page, backupFileOf(generateBook({ types: 2, brews: 8 })));
    await check('bring-back');
    await confirmImport(page);
    await tap(page, 'back', 'settings-log');
    await check('log-entry');
    await on(page, 'log-entry').first().click();
    await check('brew-details');

    await tap(page, 'dismiss', 'back', 'tab-book');
    await on(page, 'book-dose').first().click();
    await tap(page, 'share-dose');
    await check('copy-link');
    await page.goto(writeLink('', SAMPLE_RECIPE));
    await check('save-link');
    await page.goto('/d');
    await check('link-fault');
  });
}
