import { use, useState } from 'react';

import { infusionAt, ramp } from '@tea/core/art/infusionAt';
import { SCENE } from '@tea/core/art/teaSet';
import { teaColor } from '@tea/core/art/tint';
import type { Steep } from '@tea/core/steep/steep';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { Glide } from './Glide';
import { Leaves, UNFURLED_SEC } from './Leaves';
import { GlideContext, MotionContext } from './motion';
import { placeOf } from './placeOf';
import { Plumes } from './Plumes';
import { Tint } from './Tint';

const TEA_PLUME = teaColor(0.85);
const MILK_PLUME = '#FFF6E3';

function useIsNextSecond(second: number) {
  const [last, setLast] = useState({ second, isNext: true });
  if (last.second !== second) setLast({ second, isNext: second === last.second + 1 });
  return last.isNext;
}

/** All in the pot that follows the clock. It renders once a second. */
export function Brewing({ steep, level }: { steep: Steep; level: number }) {
  const motion = use(MotionContext);
  const steepedSec = steep.totalSec - useSecondsLeft(steep);
  const glides = useIsNextSecond(steepedSec) && motion === 'running';
  const { strength, milk } = infusionAt(steep.pot, steepedSec);
  const seeping = ramp(strength, 0, 0.08) * ramp(strength, 1, 0.7);
  const soakedSec = motion === 'reduced' ? UNFURLED_SEC : Math.min(steepedSec, UNFURLED_SEC);
  return (
    <GlideContext value={glides ? 1000 : 0}>
      <Tint strength={strength} milk={milk} level={level} />
      <Glide style={{ ...placeOf(SCENE), opacity: seeping * (1 - milk) }}>
        <Plumes color={TEA_PLUME} level={level} />
      </Glide>
      <Glide style={{ ...placeOf(SCENE), opacity: (1 - 0.45 * strength) * (1 - milk) }}>
        <Leaves level={level} soakedSec={soakedSec} />
      </Glide>
      {steep.pot.milkMlPerL > 0 && (
        <Glide style={{ ...placeOf(SCENE), opacity: ramp(milk, 0, 0.1) * ramp(milk, 1, 0.6) }}>
          <Plumes sinking color={MILK_PLUME} level={level} />
        </Glide>
      )}
    </GlideContext>
  );
}
