import { use, useState } from 'react';

import { infusionAt } from '@tea/core/art/infusionAt';
import { KARAK } from '@tea/core/art/liquid';
import { ramp } from '@tea/core/art/ramp';
import { SCENE } from '@tea/core/art/teaSet';
import { teaColor } from '@tea/core/art/tint';
import type { Steep } from '@tea/core/steep/steep';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { Bubbles } from './Bubbles';
import { Glide } from './Glide';
import { Leaves, UNFURLED_SEC } from './Leaves';
import { Liquid } from './Liquid';
import { GlideContext, MotionContext } from './motion';
import { placeOf } from './placeOf';
import { Plumes } from './Plumes';
import { Tint } from './Tint';

const STEP_SEC = 2;
const MILK = '#FFF6E3';
const WHOLE_STAGE = placeOf(SCENE);

/** For what can change in steps, and so is seldom redrawn. */
const coarse = (strength: number) => Math.round(strength * 8) / 8;

/** Always darker than the tea round it. */
const plumeColor = (strength: number) => teaColor(0.55 + 0.7 * coarse(strength));

/** The second to draw. It follows the clock in steps, and a jump of the clock at once. */
function useStep(second: number) {
  const [step, setStep] = useState({ second, jumped: false });
  const passed = second - step.second;
  if (passed < 0 || passed >= STEP_SEC) setStep({ second, jumped: passed !== STEP_SEC });
  return step;
}

/** All in the pot that follows the clock. */
export function Brewing({ steep, level }: { steep: Steep; level: number }) {
  const motion = use(MotionContext);
  const { second: steepedSec, jumped } = useStep(steep.totalSec - useSecondsLeft(steep));
  const glides = !jumped && motion === 'running';
  const { strength, milk } = infusionAt(steep.pot, steepedSec);
  const soakedSec = motion === 'reduced' ? UNFURLED_SEC : Math.min(steepedSec, UNFURLED_SEC);
  const seeping = ramp(steepedSec, 6, 14) * ramp(strength, 1, 0.7);
  return (
    <GlideContext value={glides ? STEP_SEC * 1000 : 0}>
      <Tint strength={strength} level={level} />
      <Glide style={{ ...WHOLE_STAGE, opacity: seeping }}>
        {seeping > 0 && milk < 1 && <Plumes color={plumeColor(strength)} level={level} />}
      </Glide>
      <Glide style={{ ...WHOLE_STAGE, opacity: 1 - 0.45 * coarse(strength) }}>
        <Leaves level={level} soakedSec={soakedSec} />
        <Bubbles level={level} />
      </Glide>
      {steep.pot.milkMlPerL > 0 && (
        <>
          <Liquid drink={KARAK} level={level} opacity={milk} />
          <Glide style={{ ...WHOLE_STAGE, opacity: ramp(milk, 0, 0.1) * ramp(milk, 1, 0.6) }}>
            {milk > 0 && milk < 1 && <Plumes sinking color={MILK} level={level} />}
          </Glide>
        </>
      )}
    </GlideContext>
  );
}
