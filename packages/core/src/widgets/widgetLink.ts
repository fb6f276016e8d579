import { appLink } from '../link/appLink';
import { isWithin, RANGES } from '../model/ranges';

export type WidgetLink = {
  doseId: string;
  waterMl?: number;
  /** On a link that starts the timer: when it was made, so that it starts only one. */
  startTicket?: number;
};

export function widgetLink(link: WidgetLink) {
  const pairs = Object.entries(link).map(([name, value]) => `${name}=${value}`);
  return appLink(`widget?${pairs.join('&')}`);
}

/** Any app can open our links, so a number that makes no sense is left out. */
export function readWidgetLink(params: Record<string, unknown>): WidgetLink {
  const waterMl = Number(params.waterMl);
  const startTicket = Number(params.startTicket);
  return {
    doseId: String(params.doseId),
    ...(Number.isInteger(waterMl) && isWithin(waterMl, RANGES.waterMl) && { waterMl }),
    ...(Number.isSafeInteger(startTicket) && { startTicket }),
  };
}
