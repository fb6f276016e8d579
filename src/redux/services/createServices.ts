import { AppState } from 'react-native';
import uuid from 'react-native-uuid';

import { createLocalBilling } from './billing/createLocalBilling';
import type { Database } from './database/types';
import { createDeviceServices } from './device/createDeviceServices';
import { createNetworkServices } from './network/createNetworkServices';
import { storage } from './storage';

/** Calls back each time the app returns to the foreground. The result unsubscribes. */
function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createServices(database: Database, now: () => number = () => Date.now()) {
  return {
    database,
    storage,
    now,
    newId: (): string => uuid.v4(),
    onForeground,
    billing: createLocalBilling(storage, now),
    ...createDeviceServices(),
    ...createNetworkServices(),
  };
}

export type Services = ReturnType<typeof createServices>;
