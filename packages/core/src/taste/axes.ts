import type { Rating, Recipe } from '../model/recipe';

/** The three things that a rating can move. Each is adjusted and learned apart from the others. */
export const AXES = ['teaGPerL', 'sugarGPerL', 'steepSec'] as const;
export type Axis = (typeof AXES)[number];
export const AMOUNT_AXES = ['teaGPerL', 'sugarGPerL'] as const;
export type AmountAxis = (typeof AMOUNT_AXES)[number];

/** What a cup asks for on one axis: less, no change, or more. */
export type Ask = -1 | 0 | 1;

export const COMPLAINTS = {
  teaGPerL: { less: 'heavy', more: 'light' },
  sugarGPerL: { less: 'sweet', more: 'moreSugar' },
  steepSec: { less: 'bitter', more: 'steepLonger' },
} as const satisfies Record<Axis, { less: Rating; more: Rating }>;

export type Complaint = (typeof COMPLAINTS)[Axis]['less' | 'more'];

export const complaintOf = (axis: Axis, ask: -1 | 1): Complaint =>
  COMPLAINTS[axis][ask < 0 ? 'less' : 'more'];

export const isComplaint = (rating: Rating): rating is Complaint =>
  rating !== 'balanced' && rating !== 'justRight';

export const isCancelled = (ratings: Rating[], axis: Axis) =>
  ratings.includes(COMPLAINTS[axis].less) && ratings.includes(COMPLAINTS[axis].more);

export function askOf(ratings: Rating[], axis: Axis): Ask {
  const wantsLess = ratings.includes(COMPLAINTS[axis].less);
  if (wantsLess === ratings.includes(COMPLAINTS[axis].more)) return 0;
  return wantsLess ? -1 : 1;
}

export const recipeFrom = (valueOf: (axis: Axis) => number): Recipe => ({
  teaGPerL: valueOf('teaGPerL'),
  sugarGPerL: valueOf('sugarGPerL'),
  steepSec: valueOf('steepSec'),
});

export const changedAxes = (before: Recipe, after: Recipe) =>
  AXES.filter((axis) => before[axis] !== after[axis]);

export const isSameRecipe = (a: Recipe, b: Recipe) => changedAxes(a, b).length === 0;
