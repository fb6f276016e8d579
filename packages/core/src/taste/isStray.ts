import type { Axis } from './axes';
import { isAlike, streakOf, type Cup } from './cups';

export const GOOD_CUPS_TO_SETTLE = 3;
/** Fewer for the time, since few people ask for a longer steep: what a slip takes off stays off. */
const GOOD_CUPS_TO_HOLD_A_TIME = 2;

/** Whether the last cup's complaint is outweighed by the good cups before it. */
export function isStray(cups: Cup[], last: Cup, axis: Axis) {
  const isTime = axis === 'steepSec';
  const streak = streakOf(cups, last.ask);
  // Only a cup that had as much cause for the complaint can speak against it.
  const witnesses = cups
    .slice(0, -streak)
    .filter(({ value }) =>
      isTime ? (last.value - value) * last.ask >= 0 : isAlike(value, last.value),
    );
  const good = witnesses.filter(({ ask }) => ask === 0).length;
  const earlier = witnesses.filter(({ ask }) => ask === last.ask).length;

  // Twice running is a change of taste, unless this complaint about the time has passed before.
  const longestStray = isTime && earlier > 0 ? 2 : 1;
  const goodPerComplaint = isTime ? GOOD_CUPS_TO_HOLD_A_TIME : GOOD_CUPS_TO_SETTLE;
  return streak <= longestStray && good >= goodPerComplaint * (earlier + streak);
}
