import Animated, { css } from 'react-native-reanimated';

import { sparkle } from '@tea/core/art/wisps';
import { Drawing } from '../art/Drawing';
import { placeOf } from './placeOf';

const SPARKLE = sparkle('#E5AE35');

const PLACES = [
  { x: -66, y: 74 },
  { x: 52, y: 44 },
  { x: -40, y: 30 },
  { x: 96, y: 54 },
  { x: -98, y: 124 },
  { x: 140, y: 220 },
  { x: -168, y: 236 },
];

const TWINKLE = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: '50%' }, { scale: 0.1 }, { rotate: '-45deg' }] },
  '45%': { opacity: 1, transform: [{ translateY: '0%' }, { scale: 1.3 }, { rotate: '0deg' }] },
  to: { opacity: 0, transform: [{ translateY: '-40%' }, { scale: 0.4 }, { rotate: '30deg' }] },
});

export function Flourish() {
  return PLACES.map((place, index) => (
    <Animated.View
      key={index}
      style={{
        ...placeOf(SPARKLE.box, place),
        animationName: TWINKLE,
        animationDuration: 1000,
        animationDelay: 90 * index,
        animationFillMode: 'both',
      }}
    >
      <Drawing art={SPARKLE} />
    </Animated.View>
  ));
}
