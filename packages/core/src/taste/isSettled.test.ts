import { expect, it } from 'vitest';

import { isSettled } from './isSettled';
import { brew, goodBrews, red } from './testing/brews';

it.each([
  ['no cups', [], red, false],
  ['two good cups', goodBrews(2), red, false],
  ['three good cups', goodBrews(3), red, true],
  ['a stray that was not followed', [...goodBrews(3), brew(['heavy'])], red, true],
  [
    'a stray that was followed',
    [...goodBrews(3), brew(['heavy'])],
    { ...red, teaGPerL: 9.5 },
    false,
  ],
  ['a repeated complaint', [...goodBrews(9), brew(['bitter']), brew(['bitter'])], red, false],
  ['an edit by hand', goodBrews(5), { ...red, sugarGPerL: 20 }, false],
])('judges a dose after %s', (_, history, dose, settled) => {
  expect(isSettled(history, dose)).toBe(settled);
});
