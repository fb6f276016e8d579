import { quantitiesOf, type Tea } from '../dosing/pot';
import { appLink } from '../link/appLink';
import type { Brew } from '../model/records';
import { isolate, joinNames } from '../text/direction';
import { brewText } from '../text/messages/brew';
import { widgetText } from '../text/messages/widgets';
import type { Translator } from '../text/translator';
import { suggestTea } from './suggestTea';
import { widgetLink } from './widgetLink';

/** Also the names of their Swift and Java classes. */
export const WIDGET_NAMES = ['Suggestion', 'LastDose', 'QuickTimer'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetCard = { title: string; headline: string; detail: string; url: string };
export type WidgetCards = Record<WidgetName, WidgetCard>;

export type WidgetSource = {
  t: Translator;
  teas: Tea[];
  /** Newest first. */
  brews: Brew[];
  /** What Brew is set to, which stands in for the last brew until there is one. */
  chosen: { tea: Tea | undefined; waterMl: number };
  now: number;
};

function lastBrewed({ teas, brews, chosen }: WidgetSource) {
  for (const { doseId, waterMl } of brews) {
    const tea = teas.find(({ dose }) => dose.id === doseId);
    if (tea) return { tea, waterMl };
  }
  return chosen;
}

function premiumFaces(source: WidgetSource) {
  const { t, now } = source;
  const { tea, waterMl } = lastBrewed(source);
  if (!tea) return undefined;
  const { teaG, sugarG } = quantitiesOf(tea.dose, waterMl);
  const pot = { doseId: tea.dose.id, waterMl };
  return {
    lastDose: {
      headline: isolate(tea.type.name),
      detail: t(widgetText.amounts, { tea: teaG, sugar: sugarG, water: waterMl }),
      url: widgetLink(pot),
    },
    quickTimer: {
      headline: t(widgetText.start, { time: t.clock(tea.dose.steepSec) }),
      detail: joinNames(tea.brand.name, tea.type.name),
      url: widgetLink({ ...pot, startTicket: now }),
    },
  };
}

export function widgetCards(source: WidgetSource, premium: boolean, chance: number): WidgetCards {
  const { t } = source;
  const empty = {
    headline: t(widgetText.empty),
    detail: t(brewText.addFirstTea),
    url: appLink(''),
  };
  const locked = {
    headline: t(widgetText.locked),
    detail: t(widgetText.lockedHint),
    url: appLink('paywall?reason=widgets'),
  };
  const suggested = suggestTea(source.teas, source.brews, chance);
  const suggestion = suggested && {
    headline: isolate(suggested.type.name),
    detail: joinNames(suggested.brand.name, suggested.dose.label),
    url: widgetLink({ doseId: suggested.dose.id }),
  };
  const faces = premium ? premiumFaces(source) : { lastDose: locked, quickTimer: locked };
  return {
    Suggestion: { title: t(widgetText.suggestion), ...(suggestion ?? empty) },
    LastDose: { title: t(widgetText.lastDose), ...(faces?.lastDose ?? empty) },
    QuickTimer: { title: t(widgetText.quickTimer), ...(faces?.quickTimer ?? empty) },
  };
}
