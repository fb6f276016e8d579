import { DeviceEventEmitter, Platform } from 'react-native';

import { SAMPLE_POT } from '@tea/core/testing/samples';
import { emitNative } from '../services/testing/phone/expoModules';
import { phone } from '../services/testing/phone/phone';
import { startSteep } from '../steepThunks';
import { launchTestStore } from './launchTestStore';

const NOON = Date.UTC(2027, 0, 7, 8);
export const minute = (minutes: number) => NOON + minutes * 60_000;

/** Lets the listeners finish without moving the clock. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

export function startEachAtNoon() {
  beforeEach(() => void jest.useFakeTimers({ now: NOON, doNotFake: ['nextTick'] }));
}

/** The store on the faked phone. `act` dispatches, and waits until the phone has caught up. */
export async function openApp(overrides = {}) {
  const foregroundListeners = new Set<() => void>();
  const onForeground = (listener) => {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  };
  const { store, services } = await launchTestStore({ onForeground, ...overrides });
  await settle();
  const act = async (action) => {
    const result = await store.dispatch(action);
    await settle();
    return result;
  };
  return {
    services,
    act,
    state: () => store.getState(),
    start: (pot = {}) => act(startSteep({ ...SAMPLE_POT, ...pot })),
    async comeBack() {
      foregroundListeners.forEach((listener) => listener());
      await settle();
    },
  };
}

const [PRESS, ACTION_PRESS] = [1, 2];

const emitOnAndroid = (type: number, id: string) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: { id } },
  });

/** The user presses Stop on the system's alarm while the app is open. */
export async function stopSystemAlarm({ id }) {
  if (Platform.OS === 'android') emitOnAndroid(ACTION_PRESS, id);
  else if (phone.alerts.delete(id)) emitNative('onStop', { id });
  await settle();
}

/** The user taps a notification. */
export async function openSystemAlert({ id }) {
  const notification = { request: { identifier: id, content: {} } };
  if (Platform.OS === 'android') emitOnAndroid(PRESS, id);
  else emitNative('onDidReceiveNotificationResponse', { notification });
  await settle();
}
