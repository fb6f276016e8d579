import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import type { Art } from '@tea/core/art/svg';
import { Drawing } from '../art/Drawing';
import { MotionContext } from './motion';

type Props = {
  art: Art;
  keyframes: CSSAnimationProperties<ViewStyle>['animationName'];
  periodMs: number;
  /** How far through its cycle it starts, from 0 to 1. */
  phase?: number;
  easing?: CSSAnimationProperties['animationTimingFunction'];
  style?: StyleProp<ViewStyle>;
};

/** A drawing in an endless movement, which runs without JavaScript. Reduced motion freezes it. */
export function Moving({ art, keyframes, periodMs, phase = 0, easing = 'linear', style }: Props) {
  const motion = use(MotionContext);
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: keyframes,
          animationDuration: periodMs,
          animationDelay: -phase * periodMs,
          animationTimingFunction: easing,
          animationIterationCount: 'infinite',
          animationPlayState: motion === 'running' ? 'running' : 'paused',
        },
      ]}
    >
      <Drawing art={art} />
    </Animated.View>
  );
}
