import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLUMN_WIDTH, useColors } from './theme';

const HEIGHT = 10;
const MOTIF_WIDTH = 20;
const MOTIF = 'l5-5 5 5-5 5zm13 0l2-2 2 2-2 2zm7 0';
const WEAVE = `M0 5${MOTIF.repeat(COLUMN_WIDTH / MOTIF_WIDTH)}`;

/** A strip of brass diamonds, after the borders of Sadu weaving. */
export function SaduBand() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${COLUMN_WIDTH - 10} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={WEAVE} fill={colors.brass} />
      </Svg>
    </View>
  );
}
