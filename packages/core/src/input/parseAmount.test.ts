import { expect, test } from 'vitest';

import { parseAmount } from './parseAmount';

test.each([
  ['٧٥٠', 'ml', 750],
  ['۷۵۰', 'ml', 750],
  ['٧٫٥', 'g', 7.5],
  ['7,5', 'g', 7.5],
  ['٧،٥', 'g', 7.5],
  ['.5', 'g', 0.5],
  [' \u200F7.5\u200E\u00A0', 'g', 7.5],
  ['١٬٥٠٠', 'ml', 1500],
  ['1,500', 'ml', 1500],
  ['١،٥٠٠', 'ml', 1500],
  ['1,500', 'g', 1.5],
  ['1,50', 'ml', 1.5],
  ['1,5000', 'ml', 1.5],
])('%j in %s is %d', (text, unit, value) => {
  expect(parseAmount(text, unit)).toEqual({ ok: true, value });
});

test.each([
  '',
  ' ',
  '.',
  '7g',
  '7 5',
  '1.2.3',
  '1e3',
  '0x10',
  '-5',
  'Infinity',
  '1٬50',
  '½',
  '9'.repeat(400),
])('%j is not read in part', (text) => {
  expect([parseAmount(text, 'g'), parseAmount(text, 'ml')]).toEqual([{ ok: false }, { ok: false }]);
});
