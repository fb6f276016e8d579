import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Palette } from './palette';
import { useColors } from './theme';

/** Import each glyph alone, from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

type Props = { glyph: Glyph; color?: keyof Palette; size?: number };

export function Icon({ glyph: Drawing, color = 'ink', size = 22 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
