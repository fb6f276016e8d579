import { systemChanged, testRingChanged } from '../../alertsSlice';
import type { StartListening } from '../../store';

const TEST_RING_MS = 20_000;

/** A test ring has no steep to tell the ringer that its time has come, and it stops by itself. */
export function timeTestRing(listen: StartListening) {
  listen({
    actionCreator: testRingChanged,
    effect: async ({ payload: ring }, { cancelActiveListeners, delay, dispatch, extra }) => {
      cancelActiveListeners();
      if (!ring) return;
      while (extra.now() < ring.at) await delay(ring.at - extra.now());
      dispatch(systemChanged());
      await delay(TEST_RING_MS);
      dispatch(testRingChanged(null));
    },
  });
}
