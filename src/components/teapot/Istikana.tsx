import { use } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { ISTIKANA_BOX, istikanaGlass, poured, saucer } from '@tea/core/art/istikana';
import type { Drink } from '@tea/core/art/liquid';
import { ISTIKANA_PLACE } from '@tea/core/art/teaSet';
import { Drawing } from '../art/Drawing';
import { useScheme } from '../ui/theme';
import { Layer } from './Layer';
import { MotionContext } from './motion';
import { placeOf } from './placeOf';

/** It waits empty beside the pot, and fills once there is a `drink`. */
export function Istikana({ drink }: { drink: Drink | undefined }) {
  const scheme = useScheme();
  const fills = use(MotionContext) === 'running';
  return (
    <>
      <Layer art={{ box: ISTIKANA_BOX, markup: saucer(scheme) }} at={ISTIKANA_PLACE} />
      {drink && (
        <View style={placeOf(ISTIKANA_BOX, ISTIKANA_PLACE)}>
          <Animated.View style={[styles.window, fills && styles.filling]}>
            <Drawing art={{ box: ISTIKANA_BOX, markup: poured(drink) }} />
          </Animated.View>
        </View>
      )}
      <Layer art={{ box: ISTIKANA_BOX, markup: istikanaGlass(scheme) }} at={ISTIKANA_PLACE} />
    </>
  );
}

const styles = css.create({
  window: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '100%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  filling: {
    animationName: { from: { height: '20%' }, to: { height: '100%' } },
    animationDuration: 1100,
    animationTimingFunction: 'linear',
  },
});
