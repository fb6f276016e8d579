import { alertId, type AlertWords } from '@tea/core/alerts/alert';
import { ringState } from '@tea/core/alerts/ringState';
import { silenced } from '@tea/core/steep/steep';
import {
  selectAlertStatus,
  selectPlannedAlerts,
  selectTestRing,
  systemChanged,
  testRingChanged,
} from './alertsSlice';
import { stepSteep } from './steepThunks';
import type { AppThunk } from './store';

/** Long enough to lock the phone. */
export const TEST_RING_DELAY_SEC = 5;

/** Asks for permission, or else opens the settings where a refusal can be undone. */
export const mendAlerts =
  (): AppThunk =>
  async (dispatch, getState, { notifications }) => {
    const status = selectAlertStatus(getState());
    if (status === 'unasked') await notifications.requestPermission();
    if (status === 'noNotifications' || status === 'noAlarm') await notifications.openSettings?.();
    dispatch(systemChanged());
  };

/** A real end alert, so that it tests all that a steep's would go through. */
export const startTestRing =
  (words: AlertWords): AppThunk =>
  async (dispatch, _, { now }) => {
    dispatch(testRingChanged({ at: now() + TEST_RING_DELAY_SEC * 1000, kind: 'end', words }));
  };

/** Ends the ring that belongs to this alert, and no other. */
export const stopRing =
  (id: string): AppThunk =>
  async (dispatch, getState) => {
    const isStopped = (at: number) => alertId(at, 'end') === id;
    const testRing = selectTestRing(getState());
    if (testRing && isStopped(testRing.at)) dispatch(testRingChanged(null));
    await dispatch(
      stepSteep((steep) =>
        steep.phase === 'done' && isStopped(steep.endedAt) ? silenced(steep) : steep,
      ),
    );
  };

/** Catches up with an alarm that was stopped while the app was not running. */
export const noticeStoppedRings =
  (): AppThunk =>
  async (dispatch, getState, { notifications, now }) => {
    for (const alert of selectPlannedAlerts(getState())) {
      if (alert.kind === 'end' && ringState(alert, await notifications.list(), now()) === 'stopped')
        await dispatch(stopRing(alertId(alert.at, alert.kind)));
    }
  };
