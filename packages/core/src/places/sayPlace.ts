import { parseISO } from 'date-fns/parseISO';

import type { Place } from '../api/places';
import { sayDate, sayDateTime } from '../text/dates';
import { placeText } from '../text/messages/places';
import type { Translator } from '../text/translator';
import { dayOf, type LocalTime } from './localTime';

const METRES_STEP = 50;

export const sayLocalTime = (t: Translator, time: LocalTime) =>
  (time === dayOf(time) ? sayDate : sayDateTime)(t, parseISO(time).getTime());

/** Empty for a place without dates. */
export function sayPlaceDates(t: Translator, { category, startsAt, endsAt }: Place): string {
  const start = startsAt && sayLocalTime(t, startsAt);
  const end = endsAt && sayLocalTime(t, endsAt);
  if (!start) return end ? t(placeText.until, { end }) : '';
  if (!end) return category === 'event' ? start : t(placeText.from, { start });
  return start === end ? start : t(placeText.fromUntil, { start, end });
}

/** No finer than a phone's rough position can tell. */
export function sayDistance(t: Translator, km: number): string {
  const metres = Math.max(1, Math.round((km * 1000) / METRES_STEP)) * METRES_STEP;
  if (metres < 1000) return t(placeText.metres, { amount: metres });
  return t(placeText.kilometres, { amount: Number(km.toFixed(km < 10 ? 1 : 0)) });
}
