import fc from 'fast-check';
import { expect, test } from 'vitest';

import { perLitreOf, scale, scaleMilk } from './scale';

/** Long multiplication on the digits, rounded by looking at the first one dropped. */
function exactGrams(hundredths: number, waterMl: number) {
  const digits = (BigInt(hundredths) * BigInt(waterMl)).toString().padStart(6, '0');
  const tenths = BigInt(digits.slice(0, -4)) + (digits.at(-4) >= '5' ? 1n : 0n);
  return Number(`${tenths / 10n}.${tenths % 10n}`);
}

test('scaling agrees with exact decimal arithmetic', () => {
  const water = fc.oneof(
    fc.integer({ min: 50, max: 5000 }),
    fc.integer({ min: 1, max: 100 }).map((steps) => steps * 50),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 20_000 }),
      water,
      (hundredths, waterMl) => scale(hundredths / 100, waterMl) === exactGrams(hundredths, waterMl),
    ),
    { seed: 1, numRuns: 20_000 },
  );
});

test.each([
  [10, 750, 7.5],
  [8.2, 750, 6.2],
  [10.7, 1500, 16.1],
  [9, 350, 3.2],
  [0, 500, 0],
])('%d g/L in %d ml is %d g', (perLitre, waterMl, grams) => {
  expect(scale(perLitre, waterMl)).toBe(grams);
});

test('milk is scaled to whole millilitres', () => {
  expect(scaleMilk(250, 750)).toBe(188);
});

test('an amount for any water is worked back to a litre', () => {
  expect([perLitreOf(7.5, 750), perLitreOf(5, 300)]).toEqual([10, 16.67]);
});
