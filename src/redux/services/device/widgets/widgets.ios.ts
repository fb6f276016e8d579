import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES } from '@tea/core/widgets/widgetCards';
import { widgetTimeline } from '@tea/core/widgets/widgetTimeline';
import { systemColors } from '../systemColors';
import { iosWidgetLayout } from './iosWidgetLayout';
import type { Widgets } from './types';

const registered = WIDGET_NAMES.map((name) => [name, createWidget(name, iosWidgetLayout)] as const);

export const widgets: Widgets = {
  async show(source, premiumUntil) {
    const timeline = widgetTimeline(source, premiumUntil);
    for (const [name, widget] of registered) {
      widget.updateTimeline(
        timeline.map(({ at, cards }) => ({
          date: new Date(at),
          props: { card: cards[name], colors: systemColors },
        })),
      );
    }
  },
};
