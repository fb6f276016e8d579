import { RATINGS, type RatedBrew, type Rating, type Recipe } from '../model/recipe';
import type { Brew } from '../model/records';
import { changedAxes, recipeFrom } from './axes';

/** What the Rate screen asks about a brew. */
export type Verdict = Pick<Brew, 'ratings' | 'very' | 'forGuests'>;

const toggled = (picked: Rating[], rating: Rating) =>
  RATINGS.filter((each) => picked.includes(each) !== (each === rating));

export const withRatingToggled = (verdict: Verdict, rating: Rating): Verdict => ({
  ...verdict,
  ratings: toggled(verdict.ratings, rating),
  very: verdict.very.filter((each) => each !== rating),
});

export const withVeryToggled = (verdict: Verdict, rating: Rating): Verdict => ({
  ...verdict,
  very: toggled(verdict.very, rating),
});

/** Ratings move the dose's own time, even when this one pot was cut short or left longer. */
export function ratedBrewOf({
  teaGPerL,
  sugarGPerL,
  plannedSteepSec,
  ratings,
  very,
}: Brew): RatedBrew {
  return { teaGPerL, sugarGPerL, steepSec: plannedSteepSec, ratings, very };
}

/** The dose once it has taken what changed from `brewed` to `next`. Its other values stay. */
export const doseAfter = (dose: Recipe, brewed: Recipe, next: Recipe) =>
  recipeFrom((axis) => (next[axis] === brewed[axis] ? dose : next)[axis]);

/** The values that were edited since the brew, and that `doseAfter` would replace. */
export const editsInTheWay = (dose: Recipe, brewed: Recipe, next: Recipe) =>
  changedAxes(dose, doseAfter(dose, brewed, next)).filter((axis) => dose[axis] !== brewed[axis]);
