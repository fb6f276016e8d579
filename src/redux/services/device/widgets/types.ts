import type { WidgetSource } from '@tea/core/widgets/widgetCards';

export type Widgets = { show(source: WidgetSource, premiumUntil: number): Promise<void> };
