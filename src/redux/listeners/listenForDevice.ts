import { selectTestRing } from '../alertsSlice';
import { selectBook, selectBrewsRevision, selectChosenTea } from '../bookSlice';
import { selectEntitlement, selectIsPremium } from '../entitlementSlice';
import { selectTranslator } from '../settingsSlice';
import { selectSteep } from '../steepSlice';
import type { StartListening } from '../store';
import { askAtFirstStart } from './device/askAtFirstStart';
import { followSystem } from './device/followSystem';
import { keepMatching } from './device/keepMatching';
import { matchAlerts } from './device/matchAlerts';
import { matchLockScreen } from './device/matchLockScreen';
import { matchRinger } from './device/matchRinger';
import { matchWidgets } from './device/matchWidgets';
import { timeTestRing } from './device/timeTestRing';

export function listenForDevice(listen: StartListening) {
  keepMatching(listen, matchAlerts, [selectSteep, selectTestRing, selectTranslator]);
  keepMatching(listen, matchRinger, [selectSteep, selectTestRing]);
  keepMatching(listen, matchLockScreen, [selectSteep, selectIsPremium, selectTranslator]);
  keepMatching(listen, matchWidgets, [
    selectBook,
    selectBrewsRevision,
    selectChosenTea,
    selectEntitlement,
    selectTranslator,
  ]);
  followSystem(listen);
  askAtFirstStart(listen);
  timeTestRing(listen);
}
