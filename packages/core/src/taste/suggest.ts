import { clamp, RANGES } from '../model/ranges';
import type { RatedBrew, Recipe } from '../model/recipe';
import { adjust, fixedStep } from './adjust';
import { AMOUNT_AXES, AXES, complaintOf, type Axis, type Complaint } from './axes';
import { cupOf, cupsOf, isAlike, REMEMBERED_BREWS, streakOf, type Cup } from './cups';
import { isStray } from './isStray';
import { nextAmount } from './nextAmount';
import { nextSteep } from './nextSteep';
import { reasonFor, type Why } from './reasonFor';

export type Reason = Why & { axis: Axis; complaint: Complaint };

/** `reasons` has one entry for each axis on which `recipe` differs from what Save would do. */
export type Suggestion = { recipe: Recipe; reasons: Reason[] };

/** After this many like complaints in a row, no step is smaller than Save's. */
const INSISTENT_STREAK = 3;

function nextValue(axis: Axis, cups: Cup[], last: Cup, hasSaidVery: boolean) {
  if (isStray(cups, last, axis)) return last.value;

  const saved = fixedStep(axis, last.value, last.ask);
  const learned = axis === 'steepSec' ? nextSteep(cups, last) : nextAmount(cups, last, hasSaidVery);
  // An estimate that points against the chip is never offered.
  const least = streakOf(cups, last.ask) >= INSISTENT_STREAK ? saved : last.value;
  const isBetter = (learned - least) * last.ask > 0 && !isAlike(learned, saved);
  return isBetter ? clamp(learned, RANGES[axis]) : saved;
}

/** A better next recipe than Save's, from a dose's rated brews, oldest first; else null. */
export function suggest(history: RatedBrew[]): Suggestion | null {
  const recent = history.slice(-REMEMBERED_BREWS);
  const brew = recent.at(-1);
  if (!brew) return null;

  const hasSaidVery = recent.some((each) => AMOUNT_AXES.some((axis) => cupOf(each, axis).very));
  const recipe = adjust(brew, brew.ratings);
  const reasons: Reason[] = [];
  for (const axis of AXES) {
    const last = cupOf(brew, axis);
    if (last.ask === 0) continue;
    const cups = cupsOf(recent, axis);
    const value = nextValue(axis, cups, last, hasSaidVery);
    if (value === recipe[axis]) continue;
    const why = reasonFor(cups, last, value, recipe[axis]);
    reasons.push({ ...why, axis, complaint: complaintOf(axis, last.ask) });
    recipe[axis] = value;
  }
  return reasons.length > 0 ? { recipe, reasons } : null;
}
