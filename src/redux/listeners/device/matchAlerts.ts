import { alertId } from '@tea/core/alerts/alert';
import { alertsMatched, selectPlannedAlerts } from '../../alertsSlice';
import type { AppThunk } from '../../store';

/** Leaves the system holding the planned alerts, in today's words, and no others. */
export const matchAlerts =
  (): AppThunk =>
  async (dispatch, getState, { notifications, now }) => {
    try {
      const held = await notifications.list();
      const planned = selectPlannedAlerts(getState());
      const plannedIds = planned.map(({ at, kind }) => alertId(at, kind));
      for (const id of held) if (!plannedIds.includes(id)) await notifications.cancel(id);
      for (const { at, kind, words } of planned)
        if (at > now()) await notifications.schedule(at, kind, words);
      dispatch(alertsMatched(await notifications.getPermission()));
    } catch (error) {
      console.error(error);
      dispatch(alertsMatched('failed'));
    }
  };
