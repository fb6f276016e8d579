import { LANGUAGES } from '@tea/core/text/voice';
import { addTea, fill, on, tap } from './support/app';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';

for (const language of LANGUAGES) {
  test(`the book and brewing screens are accessible and unclipped in ${language}`, async ({
    page,
  }) => {
    const check = async (name: string, testID: string) => {
      await expect(on(page, testID).first()).toBeVisible();
      await checkScreen(page, `${name}-${language}`);
    };

    await page.goto('/');
    await tap(page, `language-${language}`);
    await check('onboarding-voice', 'onboarding-next');
    await tap(page, 'onboarding-next');
    await check('onboarding-privacy', 'back');
    await tap(page, 'onboarding-next');
    await check('brew-empty', 'add-first-tea');
    await tap(page, 'tab-book');
    await check('book-empty', 'add-type');

    await tap(page, 'add-type', 'starter-karak');
    await check('form', 'save-dose');
    await fill(page, { brand: 'شاي الدار' });
    await tap(page, 'save-dose');
    await addTea(page, { brand: 'Lipton (Yellow) 100', type: '3 ورقات' });
    await addTea(page, { brand: 'شاي الدار', type: 'كرك', label: 'الصبح', tea: 22, milk: 250 });
    await check('book', 'book-dose');
    await on(page, 'type-menu').first().click();
    await check('book-menu', 'rename');
    await tap(page, 'rename');
    await check('book-rename', 'name-input');
    await tap(page, 'dismiss');
    await on(page, 'book-dose').first().click();
    await check('dose', 'brew-dose');

    await tap(page, 'brew-dose');
    await check('brew', 'tea-grams');
    await tap(page, 'brand-picker');
    await check('brew-picker', 'dismiss');
    await tap(page, 'dismiss', 'guided', 'start-brew', 'guide-next');
    await check('guide', 'step-tea');

    await tap(page, 'back', 'tab-settings');
    await check('settings', 'open-measures');
    await tap(page, 'open-measures');
    await check('measures', 'save-measures');
    await tap(page, 'back', 'open-vessels');
    await check('vessels', 'add-vessel');
    await page.goto('/no-such-page');
    await check('not-found', 'back');
  });
}
