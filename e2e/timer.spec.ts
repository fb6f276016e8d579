import { LANGUAGES } from '@tea/core/text/voice';
import { arriveAt, expectWords, fill, on, tap } from './support/app';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';
import { openTimer, setClock } from './support/timer';

test.beforeEach(({ page }) => setClock(page, 0));

test('the timer is right after a reload, whether running, paused or over', async ({ page }) => {
  await openTimer(page);
  await setClock(page, 100);
  await page.reload();
  await expect(on(page, 'time-left')).toHaveText('3:20');
  await expect(on(page, 'ready-at')).toContainText('4:05');

  await tap(page, 'pause');
  await expect(on(page, 'resume')).toBeVisible();
  await setClock(page, 3600);
  await page.reload();
  await expect(on(page, 'time-left')).toHaveText('3:20');
  await tap(page, 'resume');
  await expect(on(page, 'ready-at')).toContainText('5:03');

  await page.goto('about:blank');
  await setClock(page, 3600 + 200 + 7 * 60);
  await page.goto('/timer');
  await expect(page).toHaveURL('/rate');
  await expectWords(on(page, 'waited')).toBe('صار له 7 دقايق');
});

test('a launch that finds the steep over opens Rate once', async ({ page }) => {
  await openTimer(page);
  await page.goto('about:blank');
  await setClock(page, 400);
  await page.goto('/');
  await expect(on(page, 'ready-banner')).toBeVisible();
  await tap(page, 'back', 'tab-book', 'tab-brew');
  await expect(on(page, 'start-brew')).toBeVisible();
});

test('the end opens Rate over a half-filled form, which is still there afterwards', async ({
  page,
}) => {
  await openTimer(page);
  await tap(page, 'back', 'tab-book', 'add-type');
  await fill(page, { brand: 'Half typed' });
  await setClock(page, 300);
  await tap(page, 'stop-ring');
  await expect(on(page, 'stop-ring')).toBeHidden();
  await tap(page, 'skip-rating');
  await expect(on(page, 'brand-input')).toHaveValue('Half typed');
});

test('after the flourish Rate takes Timer’s place, and the browser’s Back leaves both', async ({
  page,
}) => {
  await openTimer(page);
  await setClock(page, 300);
  await expect(on(page, 'stop-ring')).toBeVisible();
  await page.goBack();
  await tap(page, 'tab-book');
  await expect(on(page, 'add-type')).toBeVisible();
});

test('the tabs lead back to Timer, and Cancel asks first', async ({ page }) => {
  await openTimer(page);
  await tap(page, 'cancel', 'dismiss', 'back', 'tab-settings');
  await setClock(page, 61);
  await expect(on(page, 'steep-bar')).toContainText('3:59');
  await tap(page, 'steep-bar', 'cancel', 'confirm');
  await expect(on(page, 'start-brew')).toBeVisible();
  await expect(on(page, 'steep-bar')).toBeHidden();
});

test('a clock set back never shows more than the full steep', async ({ page }) => {
  await openTimer(page);
  await setClock(page, 60);
  await expect(on(page, 'time-left')).toHaveText('4:00');
  await setClock(page, -3600);
  await expect(on(page, 'time-left')).toHaveText('5:00');
  await expect(on(page, 'ready-at')).toContainText('3:05');
});

test('the screen is kept awake only while Timer shows a running steep', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      globalThis.wakeLocks += 1;
      return { release: () => (globalThis.wakeLocks -= 1) };
    };
  });
  const locks = expect.poll(() => page.evaluate(() => globalThis.wakeLocks));
  await openTimer(page);
  await locks.toBe(1);
  for (const [button, held] of Object.entries({
    pause: 0,
    resume: 1,
    back: 0,
    'steep-bar': 1,
    finish: 0,
  })) {
    await tap(page, button);
    await locks.toBe(held);
  }
});

test('a jump well past the end opens Rate at once', async ({ page }) => {
  await openTimer(page);
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now);
  await page.clock.pauseAt(now + 400_000);
  await expect(page).toHaveURL('/rate');
});

test.describe(() => {
  test.use({ timezoneId: '' });

  test('a new time zone moves the finishing time, and not the time left', async ({ page }) => {
    const device = await page.context().newCDPSession(page);
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Dubai' });
    await openTimer(page);
    await expect(on(page, 'ready-at')).toContainText('4:05');
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Riyadh' });
    await setClock(page, 10);
    await expect(on(page, 'time-left')).toHaveText('4:50');
    await expect(on(page, 'ready-at')).toContainText('3:05');
  });
});

for (const language of LANGUAGES) {
  test(`Timer is accessible, unclipped and fits a small phone in ${language}`, async ({ page }) => {
    await openTimer(page, { 'steep-minutes': 30, milk: 250, 'milk-minutes': 20 }, language);
    await setClock(page, 604);
    await expect(on(page, 'milk-cue')).toBeVisible();
    const overflow = await on(page, 'teapot').evaluate((teapot) => {
      const { scrollHeight, clientHeight } = teapot.parentElement.closest('[tabindex]');
      return scrollHeight - clientHeight;
    });
    expect(overflow).toBe(0);
    await checkScreen(page, `timer-${language}`);
    await tap(page, 'cancel');
    await checkScreen(page, `timer-cancel-${language}`);
    await tap(page, 'confirm');
    await expect(on(page, 'start-brew')).toBeVisible();
    await arriveAt(page, '/');
    await page.goto('/timer');
    await expect(on(page, 'to-brew')).toBeVisible();
    await checkScreen(page, `timer-idle-${language}`);
  });
}
