import type { RatedBrew } from '../model/recipe';
import { fixedStep } from './adjust';
import { askOf, complaintOf, type Ask, type Axis } from './axes';

/** Older cups say little about today's taste, and leaving them out bounds the work. */
export const REMEMBERED_BREWS = 30;

/** The furthest that one suggestion moves a value, as a factor. */
const REACH = { plain: 1.35, very: 2 };
const ROUNDING_ALLOWANCE = 1.05;
const ALIKE_SHARE = 0.025;

/** One rated brew, seen along one axis. */
export type Cup = { value: number; ask: Ask; very: boolean };

export const reachOf = ({ very }: Cup) => (very ? REACH.very : REACH.plain);

export function cupOf(brew: RatedBrew, axis: Axis): Cup {
  const ask = askOf(brew.ratings, axis);
  return { value: brew[axis], ask, very: ask !== 0 && brew.very.includes(complaintOf(axis, ask)) };
}

/** True when neither Save nor a suggestion could have led from this cup to the next value. */
export function wasEditedAfter(cup: Cup, next: number, axis: Axis) {
  if (next === cup.value || next === fixedStep(axis, cup.value, cup.ask)) return false;
  const factor = Math.max(next / cup.value, cup.value / next);
  return Math.sign(next - cup.value) !== cup.ask || factor > reachOf(cup) * ROUNDING_ALLOWANCE;
}

/** The cups that still count, oldest first. An edit by hand overrules all that came before it. */
export function cupsOf(history: RatedBrew[], axis: Axis): Cup[] {
  let cups: Cup[] = [];
  for (const brew of history.slice(-REMEMBERED_BREWS)) {
    const previous = cups.at(-1);
    if (previous && wasEditedAfter(previous, brew[axis], axis)) cups = [];
    cups.push(cupOf(brew, axis));
  }
  return cups;
}

/** How many cups in a row, counting back from the last, asked for this. */
export const streakOf = (cups: Cup[], ask: Ask) =>
  cups.length - 1 - cups.findLastIndex((cup) => cup.ask !== ask);

/** Two amounts that nobody could tell apart by taste. */
export const isAlike = (a: number, b: number) => Math.abs(a - b) <= ALIKE_SHARE * Math.max(a, b);
