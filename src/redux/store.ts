import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { alertsSlice } from './alertsSlice';
import { bookSlice } from './bookSlice';
import { entitlementSlice } from './entitlementSlice';
import { listenForAccount } from './listeners/listenForAccount';
import { listenForCommunity } from './listeners/listenForCommunity';
import { listenForDevice } from './listeners/listenForDevice';
import { listenForPremiumEnd } from './listeners/listenForPremiumEnd';
import { listenForSteepEnd } from './listeners/listenForSteepEnd';
import { noticeSlice } from './noticeSlice';
import type { Services } from './services/createServices';
import { settingsSlice } from './settingsSlice';
import { steepSlice } from './steepSlice';
import { tasteSlice } from './tasteSlice';
import { unsentSlice } from './unsentSlice';

/** Slices that load with their screens add themselves here, and to `rootReducer`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface LazySlices {}

export const rootReducer = combineSlices(
  accountSlice,
  alertsSlice,
  bookSlice,
  entitlementSlice,
  noticeSlice,
  settingsSlice,
  steepSlice,
  tasteSlice,
  unsentSlice,
).withLazyLoadedSlices<LazySlices>();

export const lazyMiddleware = createDynamicMiddleware();

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

export function makeStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  for (const listen of [
    listenForSteepEnd,
    listenForPremiumEnd,
    listenForDevice,
    listenForAccount,
    listenForCommunity,
  ]) {
    listen(listeners.startListening);
  }
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } })
        .prepend(listeners.middleware)
        .concat(lazyMiddleware.middleware),
  });
}

export type AppStore = ReturnType<typeof makeStore>;
