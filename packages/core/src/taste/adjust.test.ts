import { describe, expect, it } from 'vitest';

import { adjust, hindranceOf } from './adjust';

const red = { teaGPerL: 10, sugarGPerL: 40, steepSec: 300 };

describe('adjust', () => {
  it.each([
    [['heavy'], { teaGPerL: 9.5 }],
    [['light'], { teaGPerL: 10.5 }],
    [['sweet'], { sugarGPerL: 36 }],
    [['moreSugar'], { sugarGPerL: 44.44 }],
    [['bitter'], { steepSec: 270 }],
    [['steepLonger'], { steepSec: 330 }],
    [['balanced', 'justRight'], {}],
    [[], {}],
    [['heavy', 'heavy'], { teaGPerL: 9.5 }],
    [['justRight', 'heavy'], { teaGPerL: 9.5 }],
    [['heavy', 'light', 'sweet'], { sugarGPerL: 36 }],
    [['sweet', 'moreSugar', 'bitter', 'steepLonger'], {}],
    [['heavy', 'sweet', 'bitter'], { teaGPerL: 9.5, sugarGPerL: 36, steepSec: 270 }],
  ])('%j changes %j', (ratings, change) => {
    expect(adjust(red, ratings)).toEqual({ ...red, ...change });
  });

  it('keeps two exact decimals, half up', () => {
    const twice = adjust(adjust(red, ['heavy']), ['heavy']);
    expect([twice.teaGPerL, adjust(twice, ['heavy']).teaGPerL]).toEqual([9.03, 8.58]);
  });

  it('gives an unsweetened dose enough sugar to taste', () => {
    expect(adjust({ ...red, sugarGPerL: 0 }, ['moreSugar']).sugarGPerL).toBe(5);
  });

  it.each([
    ['teaGPerL', 2.05, 'heavy', 2, 'min'],
    ['teaGPerL', 59, 'light', 60, 'max'],
    ['sugarGPerL', 0, 'sweet', 0, 'min'],
    ['sugarGPerL', 190, 'moreSugar', 200, 'max'],
    ['steepSec', 75, 'bitter', 60, 'min'],
    ['steepSec', 3600, 'steepLonger', 3600, 'max'],
  ])('holds %s of %d rated %s at %d, and says so', (axis, from, rating, to, hindrance) => {
    const recipe = { ...red, [axis]: from };
    expect(adjust(recipe, [rating])[axis]).toBe(to);
    expect(hindranceOf(recipe, [rating], axis)).toBe(hindrance);
  });

  it('names a cancelled pair, and nothing on an ordinary step', () => {
    const ratings = ['heavy', 'light', 'sweet'];
    expect(hindranceOf(red, ratings, 'teaGPerL')).toBe('cancelled');
    expect(hindranceOf(red, ratings, 'sugarGPerL')).toBeNull();
    expect(hindranceOf({ ...red, steepSec: 60 }, ratings, 'steepSec')).toBeNull();
  });
});
