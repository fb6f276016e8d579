import { expect, it } from 'vitest';

import { shifted, tasteShift } from './tasteShift';
import { brew, goodBrews, red } from './testing/brews';

const stronger = { history: [brew(['light'])], dose: { ...red, teaGPerL: 12.1 } };

it('carries what ratings taught to a new tea, and leaves the rest', () => {
  const shift = tasteShift([stronger, { history: [], dose: red }]);
  const karak = { teaGPerL: 20, sugarGPerL: 33.33, steepSec: 600 };
  expect(shifted(karak, shift)).toEqual({ ...karak, teaGPerL: 24.2 });
  expect(shifted({ ...karak, teaGPerL: 59 }, shift).teaGPerL).toBe(60);
});

it('is tempered by a tea that was right as it came', () => {
  expect(tasteShift([stronger, { history: goodBrews(2), dose: red }]).teaGPerL).toBeCloseTo(1.1);
});

it('learns nothing from an edit by hand, from a first spoon of sugar, or from no teas', () => {
  const edited = { history: goodBrews(2), dose: { ...red, teaGPerL: 20 } };
  const sweetened = {
    history: [brew(['moreSugar'], { sugarGPerL: 0 })],
    dose: { ...red, sugarGPerL: 5 },
  };
  expect(tasteShift([edited, sweetened])).toBeNull();
  expect(tasteShift([])).toBeNull();
});
