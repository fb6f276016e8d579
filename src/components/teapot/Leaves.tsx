import { memo } from 'react';
import { css } from 'react-native-reanimated';

import { LEAF, LEAF_PLACES, restingY } from '@tea/core/art/leaves';
import { ramp } from '@tea/core/art/ramp';
import { Drawing } from '../art/Drawing';
import { Glide } from './Glide';
import { Moving } from './Moving';
import { percent, placeOf } from './placeOf';

export const UNFURLED_SEC = 18;
const SINKING_SEC = 6;
/** Every endless animation costs a little of each frame, so the leaves below this lie still. */
const AFLOAT_LIFT = 0.45;

const SWAY = css.keyframes({
  'from, to': { transform: [{ translateY: '30%' }, { rotate: '-14deg' }] },
  '50%': { transform: [{ translateY: '-40%' }, { rotate: '16deg' }] },
});

const Leaf = memo(function Leaf({ lift }: { lift: number }) {
  if (lift < AFLOAT_LIFT) return <Drawing art={LEAF} />;
  return <Moving art={LEAF} keyframes={SWAY} easing="ease-in-out" periodMs={10_000 * lift} />;
});

type Props = { level: number; soakedSec: number };

/** Rolled leaves that float at first, then sink one after another, opening as they go. */
export const Leaves = memo(function Leaves({ level, soakedSec }: Props) {
  return LEAF_PLACES.map((place, index, { length }) => {
    const y = restingY(place, level);
    const order = (index * 4 + 1) % length;
    const sinksAt = ((UNFURLED_SEC - SINKING_SEC) * order) / length;
    const sunk = ramp(soakedSec, sinksAt, sinksAt + SINKING_SEC);
    const transform = [
      { translateY: percent((level - y) * (1 - sunk), LEAF.box.height) },
      { rotate: `${place.turn * sunk + (1 - sunk) * 14 * Math.sin(index * 2)}deg` },
      { scaleX: place.size * (0.7 + 0.3 * sunk) },
      { scaleY: place.size * (0.4 + 0.6 * sunk) },
    ];
    return (
      <Glide key={index} style={{ ...placeOf(LEAF.box, { x: place.x, y }), transform }}>
        <Leaf lift={place.lift} />
      </Glide>
    );
  });
});
