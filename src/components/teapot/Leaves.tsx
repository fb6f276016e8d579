import { memo } from 'react';
import { css } from 'react-native-reanimated';

import { ramp } from '@tea/core/art/ramp';
import { LEAF, LEAF_PLACES, restingY } from '@tea/core/art/leaves';
import { Glide } from './Glide';
import { Moving } from './Moving';
import { percent, placeOf } from './placeOf';

export const UNFURLED_SEC = 30;

const SWAY = css.keyframes({
  'from, to': { transform: [{ translateY: '14%' }, { rotate: '-9deg' }] },
  '50%': { transform: [{ translateY: '-22%' }, { rotate: '11deg' }] },
});

const SwayingLeaf = memo(function SwayingLeaf({ index }: { index: number }) {
  return (
    <Moving
      art={LEAF}
      keyframes={SWAY}
      easing="ease-in-out"
      periodMs={4200 + 370 * index}
      phase={(index * 0.37) % 1}
    />
  );
});

/** Rolled leaves that float at first, sink one after another, and open as they soak. */
export const Leaves = memo(function Leaves({
  level,
  soakedSec,
}: {
  level: number;
  soakedSec: number;
}) {
  const open = 0.4 + 0.6 * ramp(soakedSec, 0, UNFURLED_SEC);
  return LEAF_PLACES.map((place, index) => {
    const y = restingY(place, level);
    const sunk = ramp(soakedSec, index % 3, 6 + ((index * 5) % 7));
    const transform = [
      { translateY: percent((level - y) * (1 - sunk), LEAF.box.height) },
      { rotate: `${place.turn * sunk + (1 - sunk) * 14 * Math.sin(index * 2)}deg` },
      { scaleX: (place.size * (1 + open)) / 2 },
      { scaleY: place.size * open },
    ];
    return (
      <Glide key={index} style={{ ...placeOf(LEAF.box, { x: place.x, y }), transform }}>
        <SwayingLeaf index={index} />
      </Glide>
    );
  });
});
