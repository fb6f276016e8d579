import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { WIDGET_NAMES, widgetCards, type WidgetName } from '@tea/core/widgets/widgetCards';
import { widgetTimeline, type WidgetTimeline } from '@tea/core/widgets/widgetTimeline';
import { storage } from '../../storage';
import { androidWidgetLayout } from './androidWidgetLayout';
import type { Widgets } from './types';

const KEY = 'tea.widgets';

const NEVER_OPENED = widgetCards(
  { t: inStandardArabic, teas: [], brews: [], chosen: { tea: undefined, waterMl: 0 }, now: 0 },
  false,
  0,
);

/** Android has no timelines. We keep ours, and pick from it whenever Android asks for a redraw. */
async function draw(name: WidgetName) {
  const { timeline } = await storage.read<{ timeline: WidgetTimeline }>(KEY, { timeline: [] });
  const current = timeline.findLast(({ at }) => at <= Date.now()) ?? timeline[0];
  return androidWidgetLayout((current?.cards ?? NEVER_OPENED)[name]);
}

registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(await draw(widgetInfo.widgetName as WidgetName)),
);

export const widgets: Widgets = {
  async show(source, premiumUntil) {
    await storage.update(KEY, { timeline: widgetTimeline(source, premiumUntil) });
    for (const widgetName of WIDGET_NAMES)
      await requestWidgetUpdate({ widgetName, renderWidget: () => draw(widgetName) });
  },
};
