import { use } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { BRASS_SHEEN, lid } from '@tea/core/art/brass';
import { box } from '@tea/core/art/svg';
import { Drawing } from '../art/Drawing';
import { MotionContext } from './motion';
import { placeOf } from './placeOf';

const LID = { box: box(-54, 30, 108, 80), markup: BRASS_SHEEN + lid };

const pose = (translateY: `${number}%`, degrees: number) => ({
  transform: [{ translateY }, { rotate: `${degrees}deg` }],
});

/** It rattles once, when the tea is ready. */
export function Lid({ ready }: { ready: boolean }) {
  const rattles = use(MotionContext) === 'running' && ready;
  return (
    <Animated.View style={[placeOf(LID.box), rattles && styles.rattle]}>
      <Drawing art={LID} />
    </Animated.View>
  );
}

const styles = css.create({
  rattle: {
    animationName: {
      'from, 45%, 78%, to': pose('0%', 0),
      '22%': pose('-20%', -8),
      '62%': pose('-10%', 6),
      '89%': pose('-3%', -2),
    },
    animationDuration: 1000,
  },
});
