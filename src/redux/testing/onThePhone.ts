import { DeviceEventEmitter, Platform } from 'react-native';

import { SAMPLE_POT } from '@tea/core/testing/samples';
import { emitNative } from '../services/testing/phone/expoModules';
import { phone } from '../services/testing/phone/phone';
import { startSteep } from '../steepThunks';
import { launchTestStore } from './launchTestStore';

export const NOON = Date.UTC(2027, 0, 7, 8);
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

const ACTION_PRESS = 2;

/** The user presses Stop on the system's alarm while the app is open. */
export async function stopSystemAlarm({ id }) {
  if (Platform.OS === 'ios') {
    phone.alerts.delete(id);
    emitNative('onStop', { id });
  } else {
    const event = { type: ACTION_PRESS, detail: { notification: { id } } };
    DeviceEventEmitter.emit('app.notifee.notification-event', event);
  }
  await settle();
}
