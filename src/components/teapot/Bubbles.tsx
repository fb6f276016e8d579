import { memo } from 'react';

import { FLOOR_Y } from '@tea/core/art/potShape';
import { BUBBLE } from '@tea/core/art/wisps';
import { Moving } from './Moving';
import { percent, placeOf } from './placeOf';

const BUBBLES = [
  { x: -30, periodMs: 4500, phase: 0.55 },
  { x: 34, periodMs: 3000, phase: 0.5 },
];

export const Bubbles = memo(function Bubbles({ level }: { level: number }) {
  const toSurface = percent(level - FLOOR_Y, BUBBLE.box.height);
  const rise = {
    from: { opacity: 0, transform: [{ translateY: '0%' }, { scale: 0.4 }] },
    '20%, 90%': { opacity: 0.8 },
    to: { opacity: 0, transform: [{ translateY: toSurface }, { scale: 1 }] },
  } as const;
  return BUBBLES.map(({ x, ...timing }) => (
    <Moving
      key={x}
      {...timing}
      art={BUBBLE}
      keyframes={rise}
      style={placeOf(BUBBLE.box, { x, y: FLOOR_Y })}
    />
  ));
});
