import { unitText } from './messages/units';
import type { Translator } from './translator';

/** Standard Arabic duals change after a preposition or verb: دقيقتان alone, but بعد دقيقتين. */
const UNITS = {
  alone: { hours: unitText.hours, minutes: unitText.minutes, seconds: unitText.seconds },
  governed: {
    hours: unitText.hoursGoverned,
    minutes: unitText.minutesGoverned,
    seconds: unitText.secondsGoverned,
  },
};

/** A time as people say it: "دقيقتين ونص". From an hour up, seconds are dropped. */
export function sayDuration(t: Translator, totalSec: number, form: keyof typeof UNITS = 'alone') {
  const { hours, minutes, seconds } = UNITS[form];
  const [large, small, total] =
    totalSec < 3600 ? [minutes, seconds, totalSec] : [hours, minutes, Math.floor(totalSec / 60)];
  const rest = total % 60;
  if (total < 60) return t(small, { count: rest });

  const whole = t(large, { count: Math.floor(total / 60) });
  if (rest === 0) return whole;
  if (rest === 15) return t(unitText.andQuarter, { whole });
  if (rest === 30) return t(unitText.andHalf, { whole });
  return t(unitText.and, { first: whole, second: t(small, { count: rest }) });
}
