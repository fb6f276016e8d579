import { expect, test } from 'vitest';

import { STARTERS } from '../dosing/starters';
import { infusionAt } from './infusionAt';

const { gulfRed, karak } = STARTERS;

test('tea comes out quickly at first, and stays full once its time is up', () => {
  const strengths = [0, 90, 180, 360, 420].map((second) => infusionAt(gulfRed, second).strength);
  expect(strengths).toEqual([0, expect.closeTo(0.555), expect.closeTo(0.818), 1, 1]);
});

test('milk mixes in from its cue', () => {
  const milk = [0, 180, 185, 190, 480].map((second) => infusionAt(karak, second).milk);
  expect(milk).toEqual([0, 0, 0.5, 1, 1]);
});

test('milk that is due at the very end, or before the start, still goes in', () => {
  expect(infusionAt({ ...karak, milkLeadSec: 0 }, 479).milk).toBe(0);
  expect(infusionAt({ ...karak, milkLeadSec: 0 }, 480).milk).toBe(1);
  expect(infusionAt({ ...karak, milkLeadSec: 900 }, 5).milk).toBe(0.5);
});

test('a lead time without any milk adds none', () => {
  expect(infusionAt({ ...karak, milkMlPerL: 0 }, 480).milk).toBe(0);
});
