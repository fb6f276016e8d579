import { systemChanged } from '../../alertsSlice';
import { committed } from '../../events';
import { selectIsSteeping } from '../../steepSlice';
import type { StartListening } from '../../store';

const KEY = 'tea.alerts';

/** Asks once, with the steep already running. After that, only the user's own tap asks again. */
export function askAtFirstStart(listen: StartListening) {
  listen({
    predicate: (action, state, before) =>
      committed.match(action) && selectIsSteeping(state) && !selectIsSteeping(before),
    effect: async (_, { dispatch, extra: { notifications, storage } }) => {
      const { asked } = await storage.read(KEY, { asked: false });
      if (asked || (await notifications.getPermission()) !== 'unasked') return;
      await storage.update(KEY, { asked: true });
      await notifications.requestPermission();
      dispatch(systemChanged());
    },
  });
}
