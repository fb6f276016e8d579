import { caughtUp } from '@tea/core/steep/steep';
import { selectSteep } from '../steepSlice';
import { catchUpSteep } from '../steepThunks';
import type { StartListening } from '../store';

const CLOCK_CHECK_MS = 1000;

/** Ends the running steep on time. It looks each second, as timers miss sleep and clock changes. */
export function listenForSteepEnd(listen: StartListening) {
  listen({
    predicate: (_, state, before) => selectSteep(state) !== selectSteep(before),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState, extra: { now } }) => {
      cancelActiveListeners();
      const steep = selectSteep(getState());
      while (steep?.phase === 'running') {
        const untilEnd = steep.endsAt - now();
        await delay(untilEnd > 0 ? Math.min(untilEnd, CLOCK_CHECK_MS) : CLOCK_CHECK_MS);
        if (caughtUp(steep, now()) !== steep) await dispatch(catchUpSteep());
      }
    },
  });
}
