import type { Pot } from '@tea/core/dosing/pot';
import { brewOf } from '@tea/core/steep/brewOf';
import {
  caughtUp,
  extended,
  finished,
  paused,
  resumed,
  silenced,
  started,
  type Steep,
} from '@tea/core/steep/steep';
import { commit, type CommitContext, type OnStored } from './commit';
import { selectSettings } from './settingsSlice';
import { selectSteep } from './steepSlice';

/** Whichever step first finds the steep over records its brew, so that happens exactly once. */
const replaceSteep = (
  next: (steep: Steep | null, context: CommitContext) => Steep | null,
  onStored?: OnStored,
) =>
  commit((context) => {
    const stored = selectSteep(context.state);
    const current = stored && caughtUp(stored, context.now);
    const steep = next(current, context);
    if (steep === stored) return null;
    const ended = [current, steep].find((each) => each?.phase === 'done');
    if (!ended || stored?.phase === 'done') return { steep };
    return { steep, records: { brews: [brewOf(ended, context.now)] } };
  }, onStored);

export const stepSteep = (step: (steep: Steep, now: number) => Steep | null) =>
  replaceSteep((steep, { now }) => steep && step(steep, now));

export const startSteep = (pot: Pot, onStarted?: OnStored) =>
  replaceSteep((_, { state, now, newId }) => {
    const lockScreen = selectSettings(state).lockScreenTimer ? 'wanted' : 'off';
    return started({ brewId: newId(), pot, lockScreen }, now);
  }, onStarted);

export const catchUpSteep = () => stepSteep((steep) => steep);
export const pauseSteep = () => stepSteep(paused);
export const resumeSteep = () => stepSteep(resumed);
export const extendSteep = () => stepSteep(extended);
export const finishSteep = () => stepSteep(finished);
export const silenceSteep = () => stepSteep(silenced);
export const clearSteep = () => stepSteep(() => null);
