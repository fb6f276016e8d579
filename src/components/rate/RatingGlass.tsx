import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { MAIN_RATINGS } from '@tea/core/model/recipe';
import { useColors } from '../ui/theme';

export type MainRating = (typeof MAIN_RATINGS)[number];

const GLASS =
  'M17 3h22c0 7-4 9-4 14 0 4 3 6 3 11 0 4-3 6-6 6h-8c-3 0-6-2-6-6 0-5 3-7 3-11 0-5-4-7-4-14z';
const TEA =
  'M18.2 9h19.6C36.6 12 35 13.7 35 17c0 4 3 6 3 11 0 4-3 6-6 6h-8c-3 0-6-2-6-6 0-5 3-7 3-11 0-3.3-1.6-5-2.8-8z';
const SAUCER = 'M12 34.5c3 2.5 8 3 16 3s13-.5 16-3';

const SUGAR_CUBES = 'M41.5 26h6v6h-6zM48.5 26h6v6h-6zM45 19h6v6h-6z';
const SPARKLES =
  'M47 6q1 5 5 6-4 1-5 6-1-5-5-6 4-1 5-6zM9 17q.7 3.3 3.5 4-2.8.7-3.5 4-.7-3.3-3.5-4 2.8-.7 3.5-4z';
const LEAF = 'M43 28c-2-8 3-12 10-13 1 8-2 13-10 13zm-1.5 2.5L49 20.5';

/** The tea keeps its own colour in both themes. */
const LOOKS: Record<MainRating, { tea: string; beside?: string }> = {
  heavy: { tea: '#7C1705' },
  balanced: { tea: '#B5480C' },
  light: { tea: '#EBB862' },
  sweet: { tea: '#B5480C', beside: SUGAR_CUBES },
  justRight: { tea: '#A52F06', beside: SPARKLES },
  bitter: { tea: '#4A2510', beside: LEAF },
};

/** An istikana that looks the way the rating tastes. */
export function RatingGlass({ rating }: { rating: MainRating }) {
  const colors = useColors();
  const { tea, beside } = LOOKS[rating];
  return (
    <View aria-hidden>
      <Svg width={56} height={40} viewBox="0 0 56 40">
        <Path d={TEA} fill={tea} />
        <G
          fill="none"
          stroke={colors.brass}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={GLASS} />
          <Path d={SAUCER} />
          {beside && <Path d={beside} fill={colors.brassWash} strokeWidth={1.2} />}
        </G>
      </Svg>
    </View>
  );
}
