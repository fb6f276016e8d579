import { addTea, fill, on, onboard, SAMPLE_TEA, tap } from './support/app';
import { goPremium } from './support/premium';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

test('acceptance 11: six types outlast premium, and a seventh opens the Paywall', async ({
  page,
}) => {
  await onboard(page);
  await goPremium(page);
  for (let number = 1; number <= 6; number++) await addTea(page, { type: `Type ${number}` });

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(on(page, 'type-usage')).toBeVisible();
  await expect(on(page, 'book-dose')).toHaveCount(6);

  await tap(page, 'add-type');
  await expect(on(page, 'limit-reached')).toBeVisible();
  await fill(page, { ...SAMPLE_TEA, type: 'Type 7' });
  await tap(page, 'save-dose');
  await expect(on(page, 'paywall').getByTestId('paywall-reason')).toContainText('حدّ الأنواع');
  await expect(page.getByTestId('book-dose')).toHaveCount(6);

  await test.step('the trial is spent, and the form survives a purchase', async () => {
    await expect(on(page, 'plan-monthly')).toBeChecked();
    await expect(on(page, 'plan-trial')).toHaveCount(0);
    await tap(page, 'purchase', 'save-dose');
    await expect(on(page, 'book-dose')).toHaveCount(7);
  });
});
