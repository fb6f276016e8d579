import { STEEP_STEP_SEC } from './adjust';
import { streakOf, type Cup } from './cups';

/** Steps are a share of the time: 30 s is much in a green tea and nothing in a karak. */
const STEP_SHARE = { once: 0.2, insisted: 0.25 };
const ROUND_TO_SEC = 15;

const roundSeconds = (seconds: number) => Math.round(seconds / ROUND_TO_SEC) * ROUND_TO_SEC;

/**
 * The time to try after a complaint. Any time short of bitter will do, so there is no single
 * ideal to estimate: it strides on, but never past a time that did not draw this complaint.
 */
export function nextSteep(cups: Cup[], last: Cup) {
  const insisted = last.very || streakOf(cups, last.ask) > 1;
  // A time that has also passed without complaint is near the edge, and gets only Save's step.
  const isBorderline = cups.some(
    (cup) => cup.ask === 0 && (last.value - cup.value) * last.ask >= 0,
  );
  const stride = isBorderline ? 0 : last.value * STEP_SHARE[insisted ? 'insisted' : 'once'];
  const stops = cups
    .filter((cup) => cup.ask !== last.ask && (cup.value - last.value) * last.ask > 0)
    .map((cup) => {
      const gap = Math.abs(cup.value - last.value);
      return cup.ask === 0 ? gap : roundSeconds(gap / 2);
    });
  return last.value + last.ask * Math.min(Math.max(STEEP_STEP_SEC, roundSeconds(stride)), ...stops);
}
