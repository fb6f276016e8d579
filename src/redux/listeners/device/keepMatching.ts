import { isAnyOf } from '@reduxjs/toolkit';

import { systemChanged } from '../../alertsSlice';
import { launched } from '../../events';
import { createQueue } from '../../services/createQueue';
import type { AppThunk, RootState, StartListening } from '../../store';

const needsFreshLook = isAnyOf(launched, systemChanged);

/**
 * Runs `match` at launch, on return to the app, and when an input changes.
 * Runs never overlap, and one that a newer run has overtaken is skipped.
 */
export function keepMatching(
  listen: StartListening,
  match: () => AppThunk,
  inputs: ((state: RootState) => unknown)[],
) {
  const enqueue = createQueue();
  listen({
    predicate: (action, state, before) =>
      needsFreshLook(action) || inputs.some((select) => select(before) !== select(state)),
    effect: async (_, { cancelActiveListeners, signal, dispatch }) => {
      cancelActiveListeners();
      await enqueue(async () => {
        if (!signal.aborted) await dispatch(match());
      });
    },
  });
}
