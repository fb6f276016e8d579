import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Alert } from '@tea/core/alerts/alert';
import { planAlerts } from '@tea/core/alerts/planAlerts';
import { FREE_LIMITS } from '@tea/core/book/freeLimits';
import type { AlertPermission } from './services/device/notifications/types';
import { selectTranslator } from './settingsSlice';
import { selectSteep } from './steepSlice';

export type AlertStatus = AlertPermission | 'failed';

type AlertsState = {
  /** Null until the system has been asked. */
  status: AlertStatus | null;
  testRing: Alert | null;
  lockTimerFreeUsed: number;
  /** Whether the system would not show the lock-screen timer that this steep wants. */
  lockScreenRefused: boolean;
};

const initialState: AlertsState = {
  status: null,
  testRing: null,
  lockTimerFreeUsed: 0,
  lockScreenRefused: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** Something outside the store may differ now: a permission, or the time. */
    systemChanged: (alerts) => alerts,
    alertsMatched(alerts, { payload }: PayloadAction<AlertStatus>) {
      alerts.status = payload;
    },
    testRingChanged(alerts, { payload }: PayloadAction<Alert | null>) {
      alerts.testRing = payload;
    },
    lockScreenMatched(alerts, { payload }: PayloadAction<{ used: number; refused: boolean }>) {
      alerts.lockTimerFreeUsed = payload.used;
      alerts.lockScreenRefused = payload.refused;
    },
  },
  selectors: {
    selectAlertStatus: (alerts) => alerts.status,
    selectTestRing: (alerts) => alerts.testRing,
    selectLockTimerUsesLeft: (alerts) => FREE_LIMITS.lockTimerUses - alerts.lockTimerFreeUsed,
    selectLockScreenRefused: (alerts) => alerts.lockScreenRefused,
  },
});

export const { systemChanged, alertsMatched, testRingChanged, lockScreenMatched } =
  alertsSlice.actions;
export const {
  selectAlertStatus,
  selectTestRing,
  selectLockTimerUsesLeft,
  selectLockScreenRefused,
} = alertsSlice.selectors;

export const selectPlannedAlerts = createSelector(
  [selectTranslator, selectSteep, selectTestRing],
  (t, steep, testRing) => [...planAlerts(t, steep), ...(testRing ? [testRing] : [])],
);
