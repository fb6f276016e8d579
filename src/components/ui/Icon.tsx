import type { LucideIcon } from 'lucide-react-native';
import { Platform, View } from 'react-native';

import type { Palette } from './palette';
import { useColors } from './theme';

/** Import each glyph alone, from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

type Props = { glyph: Glyph; color?: keyof Palette; size?: number };

const RIGID = { flexShrink: 0 };

export function Icon({ glyph: Drawing, color = 'ink', size = 22 }: Props) {
  const colors = useColors();
  const drawing = <Drawing color={colors[color]} size={size} strokeWidth={1.9} style={RIGID} />;
  // In a browser the glyph hides itself from screen readers.
  return Platform.OS === 'web' ? drawing : <View aria-hidden>{drawing}</View>;
}
