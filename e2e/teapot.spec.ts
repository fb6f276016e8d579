import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { fill, on, tap } from './support/app';
import { expect, test } from './support/test';
import { openTimer, setClock } from './support/timer';

/** Places in the drawing, as shares of its width and height. */
const MIDDLE = [0.53, 0.6];
const EDGE = [0.77, 0.62];
const SPOUT = [0.24, 0.63];
const SHOULDER = [0.55, 0.49];

/** The median colour round a place, so that a passing leaf or bubble does not count. */
async function colorAt(page: Page, [x, y]: number[]) {
  const { width, height, data } = PNG.sync.read(await on(page, 'teapot').screenshot());
  const around = [-6, -3, 0, 3, 6];
  const pixels = around.flatMap((down) =>
    around.map(
      (right) => 4 * ((Math.round(y * height) + down) * width + Math.round(x * width) + right),
    ),
  );
  const [red, green, blue] = [0, 1, 2].map(
    (channel) => pixels.map((pixel) => data[pixel + channel]).sort((a, b) => a - b)[12],
  );
  return { red, green, blue };
}

async function steepFor(page: Page, seconds: number, timeLeft: string) {
  await setClock(page, seconds);
  await expect(on(page, 'time-left')).toHaveText(timeLeft);
}

async function isStill(page: Page) {
  const before = await on(page, 'teapot').screenshot();
  await page.waitForTimeout(400);
  return before.equals(await on(page, 'teapot').screenshot());
}

test.beforeEach(({ page }) => setClock(page, 0));

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the pot goes from clear through gold and amber to deep red, ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openTimer(page);
    const clear = await colorAt(page, SPOUT);
    expect(clear.red - clear.blue).toBeLessThan(25);

    await steepFor(page, 15, '4:45');
    const gold = await colorAt(page, SPOUT);
    expect(gold.red - gold.blue).toBeGreaterThan(70);
    expect(gold.green / gold.red).toBeGreaterThan(0.7);

    await steepFor(page, 75, '3:45');
    const amber = await colorAt(page, SHOULDER);
    expect(amber.green / amber.red).toBeGreaterThan(0.35);
    expect(amber.green / amber.red).toBeLessThan(0.6);

    await steepFor(page, 299, '0:01');
    const deep = await colorAt(page, MIDDLE);
    expect(deep.red).toBeGreaterThan(80);
    expect(deep.red).toBeLessThan(140);
    expect(deep.green + deep.blue).toBeLessThan(40);
    expect((await colorAt(page, EDGE)).red).toBeGreaterThan(deep.red + 30);
    expect((await colorAt(page, SPOUT)).blue).toBeLessThan(40);
  });
}

test('the colour is the same after a reload, and after an added minute', async ({ page }) => {
  await openTimer(page);
  await steepFor(page, 75, '3:45');
  const { green } = await colorAt(page, SPOUT);
  await page.reload();
  expect((await colorAt(page, SPOUT)).green).toBeCloseTo(green, -1);
  await tap(page, 'extend');
  await expect(on(page, 'time-left')).toHaveText('4:45');
  expect((await colorAt(page, SPOUT)).green).toBeCloseTo(green, -1);
});

test('the level follows the water', async ({ page }) => {
  await openTimer(page);
  await steepFor(page, 150, '2:30');
  expect((await colorAt(page, SHOULDER)).blue).toBeLessThan(60);

  await tap(page, 'back');
  await fill(page, { water: 100 });
  await tap(page, 'start-brew', 'confirm');
  await steepFor(page, 150, '5:00');
  await steepFor(page, 300, '2:30');
  expect((await colorAt(page, SHOULDER)).blue).toBeGreaterThan(200);
});

test('a dose with milk calls for it on time, and then turns caramel', async ({ page }) => {
  await openTimer(page, { milk: 250, 'milk-minutes': 2 });
  await steepFor(page, 179, '2:01');
  await expect(on(page, 'milk-cue')).toBeHidden();
  expect((await colorAt(page, MIDDLE)).green).toBeLessThan(70);

  await steepFor(page, 180, '2:00');
  await expect(on(page, 'milk-cue')).toContainText('250');
  await steepFor(page, 200, '1:40');
  expect(await colorAt(page, MIDDLE)).toEqual({
    red: expect.closeTo(216, -1),
    green: expect.closeTo(165, -1),
    blue: expect.closeTo(104, -1),
  });
});

test('the pot moves until it is paused', async ({ page }) => {
  await openTimer(page);
  expect(await isStill(page)).toBe(false);
  await tap(page, 'pause');
  await expect.poll(() => isStill(page)).toBe(true);
  await tap(page, 'resume');
  await expect.poll(() => isStill(page)).toBe(false);
});

test('reduced motion keeps the colour and drops the movement', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTimer(page);
  await steepFor(page, 280, '0:20');
  await expect.poll(() => isStill(page)).toBe(true);
  expect((await colorAt(page, MIDDLE)).green).toBeLessThan(40);
});
