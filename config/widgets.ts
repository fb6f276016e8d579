import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import { WIDGET_NAMES } from '@tea/core/widgets/widgetCards';

const GALLERY = {
  Suggestion: { label: systemText.suggestionWidget, hint: systemText.suggestionWidgetHint },
  LastDose: { label: systemText.lastDoseWidget, hint: systemText.lastDoseWidgetHint },
  QuickTimer: { label: systemText.quickTimerWidget, hint: systemText.quickTimerWidgetHint },
};

const HOUR_MS = 3_600_000;

const widgets = WIDGET_NAMES.map((name) => ({
  name,
  label: inStandardArabic(GALLERY[name].label),
  description: inStandardArabic(GALLERY[name].hint),
}));

export const IOS_WIDGETS = widgets.map(({ label, ...widget }) => ({
  ...widget,
  displayName: label,
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
}));

export const ANDROID_WIDGETS = widgets.map((widget) => ({
  ...widget,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: HOUR_MS,
}));
