import { css } from 'react-native-reanimated';

import { BUBBLE, ripple } from '@tea/core/art/wisps';
import { FLOOR_Y } from '@tea/core/art/potShape';
import { Moving } from './Moving';
import { percent, placeOf } from './placeOf';

const SPREAD = css.keyframes({
  from: { opacity: 0, transform: [{ translateX: '-12%' }, { scale: 0.1 }] },
  '25%': { opacity: 0.9 },
  to: { opacity: 0, transform: [{ translateX: '0%' }, { scale: 1 }] },
});

const BUBBLES = [
  { x: -30, periodMs: 4500, phase: 0.55 },
  { x: -14, periodMs: 3000, phase: 0.2 },
  { x: 34, periodMs: 3600, phase: 0.75 },
];

/** Bubbles that rise through the pot, and the rings that they leave on its surface. */
export function Ripples({ level }: { level: number }) {
  const ring = ripple(level);
  const rise = {
    from: { opacity: 0, transform: [{ translateY: '0%' }, { scale: 0.4 }] },
    '20%, 90%': { opacity: 0.8 },
    to: {
      opacity: 0,
      transform: [{ translateY: percent(level - FLOOR_Y, BUBBLE.box.height) }, { scale: 1 }],
    },
  } as const;
  return (
    <>
      {BUBBLES.map(({ x, ...timing }) => (
        <Moving
          key={x}
          {...timing}
          art={BUBBLE}
          keyframes={rise}
          style={placeOf(BUBBLE.box, { x, y: FLOOR_Y })}
        />
      ))}
      {[0.15, 0.65].map((phase) => (
        <Moving
          key={phase}
          art={ring}
          keyframes={SPREAD}
          periodMs={3000}
          phase={phase}
          style={placeOf(ring.box)}
        />
      ))}
    </>
  );
}
