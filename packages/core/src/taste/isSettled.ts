import type { RatedBrew, Recipe } from '../model/recipe';
import { AXES } from './axes';
import { cupsOf, isAlike } from './cups';
import { GOOD_CUPS_TO_SETTLE, isStray } from './isStray';

/** Whether a dose, as it stands, has given enough good cups that one complaint would not move it. */
export function isSettled(history: RatedBrew[], dose: Recipe) {
  return AXES.every((axis) => {
    const cups = cupsOf(history, axis);
    const last = cups.at(-1);
    if (last?.value !== dose[axis]) return false;
    const good = cups.filter(({ ask, value }) => ask === 0 && isAlike(value, last.value));
    return good.length >= GOOD_CUPS_TO_SETTLE && (last.ask === 0 || isStray(cups, last, axis));
  });
}
