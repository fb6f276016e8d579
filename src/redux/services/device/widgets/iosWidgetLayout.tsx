import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetCard } from '@tea/core/widgets/widgetCards';
import type { SystemColors } from '../systemColors';

/** Both are missing when iOS draws a placeholder. */
type Props = { card?: WidgetCard; colors?: SystemColors };

/** Runs as text in the widget extension: it can use its arguments and @expo/ui, nothing else. */
export function iosWidgetLayout(props: Props, widget: WidgetEnvironment) {
  'widget';
  if (!props.card || !props.colors) {
    return (
      <Image
        systemName="cup.and.saucer.fill"
        modifiers={[containerBackground('clear', 'widget')]}
      />
    );
  }
  const card = props.card;
  const colors = widget.colorScheme === 'dark' ? props.colors.dark : props.colors.light;
  const line = (text: string, size: number, weight: 'regular' | 'bold', color: string) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(2),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  // Centred, since the extension does not share the app's right-to-left setting.
  return (
    <VStack
      spacing={4}
      modifiers={[
        multilineTextAlignment('center'),
        containerBackground(colors.ground, 'widget'),
        widgetURL(card.url),
      ]}
    >
      <Image systemName="cup.and.saucer.fill" size={16} color={colors.brassInk} />
      {line(card.title, 13, 'bold', colors.brassInk)}
      {line(card.headline, 20, 'bold', colors.teaInk)}
      {line(card.detail, 13, 'regular', colors.ink)}
    </VStack>
  );
}
