import { ringState } from '@tea/core/alerts/ringState';
import { selectPlannedAlerts } from '../../alertsSlice';
import type { AppThunk } from '../../store';

export const matchRinger =
  (): AppThunk =>
  async (_, getState, { notifications, ringer, now }) => {
    // The app's own ring is the last resort, so a failing notification service must not stop it.
    const held = await notifications.list().catch(() => []);
    const states = selectPlannedAlerts(getState())
      .filter(({ kind }) => kind === 'end')
      .map((end) => ringState(end, held, now()));
    if (states.includes('due')) await ringer.start();
    else if (!states.includes('stale')) ringer.stop();
  };
