import { css } from 'react-native-reanimated';

import { ripple } from '@tea/core/art/wisps';
import { Moving } from './Moving';
import { placeOf } from './placeOf';

const spreadFrom = (translateX: `${number}%`) =>
  css.keyframes({
    from: { opacity: 0, transform: [{ translateX }, { scale: 0.1 }] },
    '25%': { opacity: 0.9 },
    to: { opacity: 0, transform: [{ translateX: '0%' }, { scale: 1 }] },
  });

const RINGS = [spreadFrom('-14%'), spreadFrom('16%')];

export function Ripples({ level }: { level: number }) {
  const art = ripple(level);
  return RINGS.map((keyframes, index) => (
    <Moving
      key={index}
      art={art}
      keyframes={keyframes}
      periodMs={3000}
      phase={index / RINGS.length}
      style={placeOf(art.box)}
    />
  ));
}
