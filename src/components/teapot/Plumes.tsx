import { memo } from 'react';
import { View } from 'react-native';
import { css } from 'react-native-reanimated';

import { FLOOR_Y } from '@tea/core/art/potShape';
import { plume } from '@tea/core/art/wisps';
import { Moving } from './Moving';
import { placeOf } from './placeOf';

const BILLOW = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: '36%' }, { scaleX: 0.4 }, { scaleY: 0.25 }] },
  '25%, 55%': { opacity: 1 },
  to: { opacity: 0, transform: [{ translateY: '-4%' }, { scaleX: 1.3 }, { scaleY: 1 }] },
});

const SOURCES = [
  { x: -30, lean: -9, width: 1, phase: 0.6 },
  { x: 32, lean: 9, width: -0.9, phase: 0.27 },
  { x: 2, lean: -2, width: -1.2, phase: 0.94 },
];

type Props = { color: string; level: number; sinking?: boolean };

/** Clouds of colour: tea rising from the leaves, or milk sinking from the surface. */
export const Plumes = memo(function Plumes({ color, level, sinking }: Props) {
  const art = plume(color);
  const reach = (FLOOR_Y - level - 6) / art.box.height;
  const y = (FLOOR_Y + level + art.box.height) / 2;
  return SOURCES.map(({ x, lean, width, phase }) => (
    <View
      key={x}
      style={{
        ...placeOf(art.box, { x, y }),
        transform: [
          { scaleY: sinking ? -reach : reach },
          { rotate: `${lean}deg` },
          { scaleX: width },
        ],
      }}
    >
      <Moving art={art} keyframes={BILLOW} periodMs={sinking ? 3000 : 6000} phase={phase} />
    </View>
  ));
});
