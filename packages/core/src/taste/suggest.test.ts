import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { roundToHundredths } from '../dosing/decimal';
import { isWithin, RANGES } from '../model/ranges';
import { RATINGS } from '../model/recipe';
import { adjust } from './adjust';
import { askOf, AXES, isComplaint } from './axes';
import { suggest } from './suggest';
import { brew, goodBrews, red } from './testing/brews';

const nextOf = (history) =>
  suggest(history)?.recipe ?? adjust(history.at(-1), history.at(-1).ratings);

describe('suggest', () => {
  it.each([[[]], [['justRight']], [['balanced']], [['heavy', 'light']]])(
    'has nothing to add to %j',
    (ratings) => {
      expect(suggest([brew(['light'], { teaGPerL: 9 }), brew(ratings)])).toBeNull();
    },
  );

  it('has nothing to say of a dose that was never rated', () => {
    expect(suggest([])).toBeNull();
  });

  it('goes further than Save when a complaint is repeated', () => {
    const { recipe, reasons } = suggest([brew(['light']), brew(['light'], { teaGPerL: 10.5 })]);
    expect(recipe.teaGPerL).toBeGreaterThan(11.3);
    expect(reasons).toEqual([{ axis: 'teaGPerL', complaint: 'light', kind: 'repeated', times: 2 }]);
  });

  it('goes further on "very" than without it', () => {
    const very = suggest([brew(['heavy'], {}, ['heavy'])]);
    expect(very.recipe.teaGPerL).toBeLessThan(nextOf([brew(['heavy'])]).teaGPerL - 1);
    expect(very.reasons[0].kind).toBe('very');
  });

  it('goes between a light cup and a heavy one', () => {
    const { recipe, reasons } = suggest([brew(['light']), brew(['heavy'], { teaGPerL: 13 })]);
    expect(isWithin(recipe.teaGPerL, { min: 10.5, max: 12 })).toBe(true);
    expect(reasons[0]).toMatchObject({ kind: 'between', other: 10 });
  });

  it('goes between a bitter time and one too short', () => {
    const history = [brew(['bitter'], { steepSec: 600 }), brew(['steepLonger'], { steepSec: 450 })];
    expect(suggest(history).recipe.steepSec).toBe(525);
  });

  it.each(RATINGS.filter(isComplaint))('keeps a settled dose after one stray %s', (complaint) => {
    expect(suggest([...goodBrews(3), brew([complaint])])).toMatchObject({
      recipe: red,
      reasons: [{ kind: 'stray', complaint }],
    });
  });

  it.each(RATINGS.filter(isComplaint))('moves a settled dose on a second %s', (complaint) => {
    expect(nextOf([...goodBrews(25), brew([complaint]), brew([complaint])])).not.toEqual(red);
  });

  it('follows a taste that changes after many good cups', () => {
    const history = [...goodBrews(200), brew(['light'])];
    for (let more = 0; more < 3; more += 1) history.push(brew(['light'], nextOf(history)));
    expect(nextOf(history).teaGPerL).toBeGreaterThan(11.5);
  });

  it('starts afresh from a dose edited by hand, and does not pull it back', () => {
    const edited = brew(['heavy', 'bitter'], { teaGPerL: 20, steepSec: 600 });
    expect(nextOf([...goodBrews(10), edited])).toEqual(nextOf([edited]));
  });

  it('leaves the first sugar of an unsweetened dose to Save', () => {
    expect(suggest([brew(['moreSugar'], { sugarGPerL: 0 }, ['moreSugar'])])).toBeNull();
  });

  it('gives a valid recipe, never against a chip, with a reason for each difference from Save', () => {
    const hundredths = ({ min, max }) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const edit = fc.record({
      teaGPerL: hundredths(RANGES.teaGPerL),
      sugarGPerL: hundredths(RANGES.sugarGPerL),
      steepSec: fc.integer(RANGES.steepSec),
    });
    const chips = fc.subarray([...RATINGS], { maxLength: 3 });
    const sometimes = fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, edit);

    const property = fc.property(
      edit,
      fc.array(fc.tuple(chips, fc.boolean(), sometimes)),
      (start, cups) => {
        const history = [];
        for (const [ratings, isVery, edited] of cups) {
          const recipe = edited ?? (history.length > 0 ? nextOf(history) : start);
          history.push(brew(ratings, recipe, isVery ? ratings : []));
          const next = nextOf(history);
          for (const axis of AXES) {
            expect([0, askOf(ratings, axis)]).toContain(Math.sign(next[axis] - recipe[axis]));
            expect(isWithin(next[axis], RANGES[axis])).toBe(true);
            expect(next[axis]).toBe(
              (axis === 'steepSec' ? Math.round : roundToHundredths)(next[axis]),
            );
          }
          const differing = AXES.filter((axis) => next[axis] !== adjust(recipe, ratings)[axis]);
          expect(suggest(history)?.reasons.map(({ axis }) => axis) ?? []).toEqual(differing);
        }
      },
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
