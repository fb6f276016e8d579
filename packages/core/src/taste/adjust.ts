import { timesRatio } from '../dosing/decimal';
import { clamp, RANGES } from '../model/ranges';
import type { Rating, Recipe } from '../model/recipe';
import { askOf, isCancelled, recipeFrom, type Ask, type Axis } from './axes';

export const STEEP_STEP_SEC = 30;
/** "Needs sugar" on a dose with next to none goes straight to an amount that can be tasted. */
const FIRST_SUGAR_G_PER_L = 5;

type Step = (value: number) => number;

const STEPS: Record<Axis, { less: Step; more: Step }> = {
  teaGPerL: {
    less: (grams) => timesRatio(grams, 95, 100),
    more: (grams) => timesRatio(grams, 105, 100),
  },
  sugarGPerL: {
    less: (grams) => timesRatio(grams, 9, 10),
    more: (grams) => Math.max(FIRST_SUGAR_G_PER_L, timesRatio(grams, 10, 9)),
  },
  steepSec: {
    less: (seconds) => seconds - STEEP_STEP_SEC,
    more: (seconds) => seconds + STEEP_STEP_SEC,
  },
};

const unclampedStep = (axis: Axis, value: number, ask: Ask) =>
  ask === 0 ? value : STEPS[axis][ask < 0 ? 'less' : 'more'](value);

export const fixedStep = (axis: Axis, value: number, ask: Ask) =>
  clamp(unclampedStep(axis, value, ask), RANGES[axis]);

/** What Save does: one fixed step for each complaint. */
export const adjust = (recipe: Recipe, ratings: Rating[]): Recipe =>
  recipeFrom((axis) => fixedStep(axis, recipe[axis], askOf(ratings, axis)));

type Hindrance = 'cancelled' | 'min' | 'max';

/** Why `adjust` moves an axis less than its complaints ask, if it does. */
export function hindranceOf(recipe: Recipe, ratings: Rating[], axis: Axis): Hindrance | null {
  if (isCancelled(ratings, axis)) return 'cancelled';
  const ask = askOf(ratings, axis);
  const wanted = unclampedStep(axis, recipe[axis], ask);
  if (ask < 0 && wanted <= RANGES[axis].min) return 'min';
  if (ask > 0 && wanted >= RANGES[axis].max) return 'max';
  return null;
}
