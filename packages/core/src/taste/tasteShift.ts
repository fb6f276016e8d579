import { clamp, RANGES } from '../model/ranges';
import type { RatedBrew, Recipe } from '../model/recipe';
import { recipeFrom, type AmountAxis } from './axes';
import { cupOf, isAlike, wasEditedAfter } from './cups';
import { roundAmount } from './roundAmount';

/** Teas differ, so what one taught is never carried over in full beyond this. */
const SHIFT_RANGE = { min: 0.5, max: 1.5 };

/** A dose as it stands, and the rated brews that led there. */
type Journey = { history: RatedBrew[]; dose: Recipe };

/** Factors on a new tea's amounts. The steep time belongs to the leaf, so it has none. */
type TasteShift = Record<AmountAxis, number>;

/** The log of how far ratings, and not edits by hand, have moved a dose. */
function distanceLearned({ history, dose }: Journey, axis: AmountAxis) {
  return history.reduce((distance, brew, index) => {
    const cup = cupOf(brew, axis);
    const next = (history[index + 1] ?? dose)[axis];
    const teaches = cup.value > 0 && next > 0 && !wasEditedAfter(cup, next, axis);
    return teaches ? distance + Math.log(next / cup.value) : distance;
  }, 0);
}

/** How this person's taste differs from where their teas began; null if it does not. */
export function tasteShift(journeys: Journey[]): TasteShift | null {
  const rated = journeys.filter(({ history }) => history.length > 0);
  if (rated.length === 0) return null;

  const factorOn = (axis: AmountAxis) => {
    const total = rated.reduce((sum, journey) => sum + distanceLearned(journey, axis), 0);
    const factor = Math.exp(total / rated.length);
    return isAlike(factor, 1) ? 1 : clamp(factor, SHIFT_RANGE);
  };
  const shift = { teaGPerL: factorOn('teaGPerL'), sugarGPerL: factorOn('sugarGPerL') };
  return shift.teaGPerL === 1 && shift.sugarGPerL === 1 ? null : shift;
}

export const shifted = (recipe: Recipe, shift: TasteShift) =>
  recipeFrom((axis) =>
    axis === 'steepSec' || shift[axis] === 1
      ? recipe[axis]
      : clamp(roundAmount(recipe[axis] * shift[axis]), RANGES[axis]),
  );
