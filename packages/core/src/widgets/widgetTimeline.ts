import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { widgetCards, type WidgetCards, type WidgetSource } from './widgetCards';

/** What the widgets show from each moment on, earliest first. */
export type WidgetTimeline = { at: number; cards: WidgetCards }[];

const DAYS_AHEAD = 7;
const DAY_MS = 86_400_000;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** The same all day, and far from the day before's. */
const chanceOfDay = (at: number) => ((startOfDay(at).getTime() / DAY_MS) * GOLDEN_RATIO) % 1;

/** Looks ahead, so that the suggestion changes and premium ends while the app stays closed. */
export function widgetTimeline(source: WidgetSource, premiumUntil: number): WidgetTimeline {
  const { now } = source;
  const midnights = Array.from({ length: DAYS_AHEAD }, (_, day) =>
    addDays(startOfDay(now), day + 1).getTime(),
  );
  return [...new Set([now, ...midnights, premiumUntil])]
    .filter((at) => at >= now && Number.isFinite(at))
    .sort((first, second) => first - second)
    .map((at) => ({ at, cards: widgetCards(source, at < premiumUntil, chanceOfDay(at)) }));
}
