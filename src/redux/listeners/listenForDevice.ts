import { selectTestRing } from '../alertsSlice';
import { selectBook, selectBrewsRevision } from '../bookSlice';
import { selectEntitlement, selectIsPremium } from '../entitlementSlice';
import { selectTranslator } from '../settingsSlice';
import { selectSteep } from '../steepSlice';
import type { RootState, StartListening } from '../store';
import { askAtFirstStart } from './device/askAtFirstStart';
import { followSystem } from './device/followSystem';
import { keepMatching } from './device/keepMatching';
import { matchAlerts } from './device/matchAlerts';
import { matchLockScreen } from './device/matchLockScreen';
import { matchRinger } from './device/matchRinger';
import { matchWidgets } from './device/matchWidgets';
import { timeTestRing } from './device/timeTestRing';

/** Each start spends the quick timer's link, so the widgets then need a new one. */
const selectBrewId = (state: RootState) => selectSteep(state)?.brewId;

export function listenForDevice(listen: StartListening) {
  keepMatching(listen, matchAlerts, [selectSteep, selectTestRing, selectTranslator]);
  keepMatching(listen, matchRinger, [selectSteep, selectTestRing]);
  keepMatching(listen, matchLockScreen, [selectSteep, selectIsPremium, selectTranslator]);
  keepMatching(listen, matchWidgets, [
    selectBook,
    selectBrewsRevision,
    selectBrewId,
    selectEntitlement,
    selectTranslator,
  ]);
  followSystem(listen);
  askAtFirstStart(listen);
  timeTestRing(listen);
}
