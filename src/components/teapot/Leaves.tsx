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

type LeafProps = { place: (typeof LEAF_PLACES)[number]; tilt: number; level: number; sunk: number };

function Leaf({ place, tilt, level, sunk }: LeafProps) {
  const { x, lift, turn, size } = place;
  const y = restingY(place, level);
  const transform = [
    { translateY: percent((level - y) * (1 - sunk), LEAF.box.height) },
    { rotate: `${turn * sunk + tilt * (1 - sunk)}deg` },
    { scaleX: size * (0.7 + 0.3 * sunk) },
    { scaleY: size * (0.4 + 0.6 * sunk) },
  ];
  return (
    <Glide style={{ ...placeOf(LEAF.box, { x, y }), transform }}>
      {lift < AFLOAT_LIFT ? (
        <Drawing art={LEAF} />
      ) : (
        <Moving art={LEAF} keyframes={SWAY} easing="ease-in-out" periodMs={10_000 * lift} />
      )}
    </Glide>
  );
}

/** Rolled leaves that float at first, then sink one after another, opening as they go. */
export function Leaves({ level, soakedSec }: { level: number; soakedSec: number }) {
  return LEAF_PLACES.map((place, index, { length }) => {
    const order = (index * 4 + 1) % length;
    const sinksAt = ((UNFURLED_SEC - SINKING_SEC) * order) / length;
    const sunk = ramp(soakedSec, sinksAt, sinksAt + SINKING_SEC);
    return (
      <Leaf key={index} place={place} tilt={14 * Math.sin(index * 2)} level={level} sunk={sunk} />
    );
  });
}
