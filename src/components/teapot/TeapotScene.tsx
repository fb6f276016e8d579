import { useReducedMotion } from 'react-native-reanimated';

import { BRASS_SHEEN } from '@tea/core/art/brass';
import { glassBack, glassFront } from '@tea/core/art/glass';
import { servedDrink } from '@tea/core/art/infusionAt';
import { levelFor } from '@tea/core/art/potShape';
import { GARNISH, niche, tray } from '@tea/core/art/setting';
import { SCENE, SPOUT_MOUTH } from '@tea/core/art/teaSet';
import type { Steep } from '@tea/core/steep/steep';
import { useScheme } from '../ui/theme';
import { Brewing } from './Brewing';
import { Flourish } from './Flourish';
import { Istikana } from './Istikana';
import { Layer } from './Layer';
import { Lid } from './Lid';
import { MotionContext } from './motion';
import { Ripples } from './Ripples';
import { Steam } from './Steam';

const scenery = (...parts: string[]) => ({ box: SCENE, markup: BRASS_SHEEN + parts.join('') });

/** A stack of drawings that are each made once. Only their opacity and transform ever change. */
export function TeapotScene({ steep }: { steep: Steep }) {
  const scheme = useScheme();
  const isReduced = useReducedMotion();
  const playState = steep.phase === 'paused' ? 'paused' : 'running';
  const level = levelFor(steep.pot.waterMl);
  const ready = steep.phase === 'done';
  return (
    <MotionContext value={isReduced ? 'reduced' : playState}>
      <Layer art={scenery(niche(scheme), tray(scheme), glassBack(scheme))} />
      <Brewing steep={steep} level={level} />
      <Ripples level={level} />
      <Layer art={scenery(glassFront(scheme), GARNISH)} />
      <Lid ready={ready} />
      <Steam from={SPOUT_MOUTH} />
      <Istikana drink={ready ? servedDrink(steep) : undefined} />
      {ready && !isReduced && <Flourish />}
    </MotionContext>
  );
}
