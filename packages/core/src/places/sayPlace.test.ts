import { expect, test } from 'vitest';

import { withoutDirectionMarks } from '../input/cleanText';
import { createTranslator } from '../text/translator';
import { sayDistance, sayPlaceDates } from './sayPlace';

const t = createTranslator({ language: 'ae', address: 'neutral', digits: 'latin' });

test.each([
  [0, '50 م'],
  [0.337, '350 م'],
  [0.99, '1 كم'],
  [2.44, '2.4 كم'],
  [128.6, '129 كم'],
])('%f km is said as %s', (km, said) => {
  expect(sayDistance(t, km)).toBe(said);
});

test.each([
  ['event', '2027-03-01', '2027-03-03', 'من 1 مارس 2027 لين 3 مارس 2027'],
  ['event', '2027-03-01', '2027-03-01', '1 مارس 2027'],
  ['event', '2027-03-01T18:30', null, '1 مارس 2027، 6:30 م'],
  ['pop-up', '2027-03-01', null, 'من 1 مارس 2027'],
  ['pop-up', null, '2027-03-03', 'لين 3 مارس 2027'],
  ['shop', null, null, ''],
])('%s from %s to %s', (category, startsAt, endsAt, said) => {
  expect(withoutDirectionMarks(sayPlaceDates(t, { category, startsAt, endsAt }))).toBe(said);
});
