import { addTea, on, onboard, tap } from './support/app';
import { expect, test } from './support/test';

const LATER_CODE = /TeapotScene|screensBeyondBrewing/;

test('a whole brew needs no code beyond the launch, and other screens load on a retry', async ({
  page,
}) => {
  await onboard(page);
  await addTea(page);
  await page.route(LATER_CODE, (route) => route.abort());
  await page.goto('/');

  const refused = page.waitForEvent('requestfailed', (request) => LATER_CODE.test(request.url()));
  await tap(page, 'start-brew');
  await refused;
  await expect(on(page, 'time-left')).toHaveText(/^4:/);
  await tap(page, 'finish', 'chip-heavy', 'save-rating');
  await expect(on(page, 'tea-grams')).toHaveText('9.5');

  await tap(page, 'tab-book');
  await expect(on(page, 'retry')).toBeVisible();
  await page.unroute(LATER_CODE);
  await tap(page, 'retry');
  await expect(on(page, 'add-type')).toBeVisible();
});

// Metro moves whatever two later chunks share into the launch, without a word.
test('a launch loads neither the server cache, the validator nor the map', async ({ page }) => {
  await onboard(page);
  const scripts: Promise<string>[] = [];
  page.on(
    'response',
    (reply) => /\/(index|__common)-\w+\.js$/.test(reply.url()) && scripts.push(reply.text()),
  );
  await page.reload();
  await expect(on(page, 'add-first-tea')).toBeVisible();
  const code = (await Promise.all(scripts)).join();
  const marks = ['start-brew', 'internalSubscriptions', 'ZodError', 'leaflet-container'];
  expect(marks.filter((mark) => code.includes(mark))).toEqual(['start-brew']);
});
