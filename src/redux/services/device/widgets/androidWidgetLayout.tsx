'use no memo';

import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { WidgetCard } from '@tea/core/widgets/widgetCards';
import { systemColors, type SystemColors } from '../systemColors';

/** Widgets follow the phone's direction, not the app's, so each line is set right by itself. */
const line = (text: string, maxLines: number, style: TextWidgetStyle) => (
  <TextWidget
    text={`\u200f${text}`}
    maxLines={maxLines}
    truncate="END"
    style={{ width: 'match_parent', textAlign: 'right', ...style }}
  />
);

const face = (
  { title, headline, detail, url }: WidgetCard,
  colors: SystemColors[keyof SystemColors],
) => (
  <FlexWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: url }}
    accessibilityLabel={[title, headline, detail].join('، ')}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      justifyContent: 'center',
      padding: 12,
      borderRadius: 20,
      backgroundColor: colors.ground,
    }}
  >
    {line(title, 1, { fontSize: 13, fontWeight: 'bold', color: colors.brassInk })}
    {line(headline, 2, { fontSize: 18, fontWeight: 'bold', color: colors.teaInk })}
    {line(detail, 2, { fontSize: 13, color: colors.ink })}
  </FlexWidget>
);

export const androidWidgetLayout = (card: WidgetCard) => ({
  light: face(card, systemColors.light),
  dark: face(card, systemColors.dark),
});
