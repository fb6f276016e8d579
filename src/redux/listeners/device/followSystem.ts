import { systemChanged } from '../../alertsSlice';
import { noticeStoppedRings, stopRing } from '../../alertThunks';
import { launched } from '../../events';
import { selectIsSteeping } from '../../steepSlice';
import { catchUpSteep } from '../../steepThunks';
import type { StartListening } from '../../store';

/** Tells the store what happens outside the app, for as long as the store lives. */
export function followSystem(listen: StartListening) {
  listen({
    actionCreator: launched,
    effect: async (_, { dispatch, getState, condition, extra }) => {
      const subscriptions = [
        extra.notifications.subscribe(({ id, type }) => {
          if (type === 'fired') void dispatch(catchUpSteep());
          else void dispatch(stopRing(id));
        }),
        extra.onForeground(async () => {
          if (selectIsSteeping(getState())) await dispatch(catchUpSteep());
          dispatch(systemChanged());
          await dispatch(noticeStoppedRings());
        }),
      ];
      try {
        await condition(() => false);
      } finally {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        extra.ringer.stop();
      }
    },
  });
}
