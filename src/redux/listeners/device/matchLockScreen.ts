import { countdownOf } from '@tea/core/alerts/countdownOf';
import { FREE_LIMITS } from '@tea/core/book/freeLimits';
import type { Steep } from '@tea/core/steep/steep';
import { lockScreenMatched } from '../../alertsSlice';
import { selectIsPremium } from '../../entitlementSlice';
import { selectTranslator } from '../../settingsSlice';
import { selectSteep } from '../../steepSlice';
import { stepSteep } from '../../steepThunks';
import type { AppThunk } from '../../store';

const KEY = 'tea.lockTimer';

const markStarted = (brewId: string) =>
  stepSteep((steep): Steep =>
    steep.brewId === brewId && steep.lockScreen === 'wanted'
      ? { ...steep, lockScreen: 'started' }
      : steep,
  );

export const matchLockScreen =
  (): AppThunk =>
  async (dispatch, getState, { lockScreen, storage, now }) => {
    if (!lockScreen) return;
    // Ids rather than a count, so that no kill or change of mind can charge one steep twice.
    const { freeBrewIds } = await storage.read(KEY, { freeBrewIds: [] as string[] });
    const state = getState();
    const steep = selectSteep(state);
    const wanting = steep?.phase !== 'done' && steep?.lockScreen !== 'off' ? steep : null;
    const costsUse =
      wanting?.lockScreen === 'wanted' &&
      !selectIsPremium(state) &&
      !freeBrewIds.includes(wanting.brewId);
    const charged = costsUse ? [...freeBrewIds, wanting.brewId] : freeBrewIds;

    if (!wanting || charged.length > FREE_LIMITS.lockTimerUses) {
      dispatch(lockScreenMatched({ used: freeBrewIds.length, refused: false }));
      await lockScreen.hide();
    } else if (await lockScreen.show(countdownOf(selectTranslator(state), wanting, now()))) {
      if (costsUse) await storage.update(KEY, { freeBrewIds: charged });
      if (wanting.lockScreen === 'wanted') await dispatch(markStarted(wanting.brewId));
      dispatch(lockScreenMatched({ used: charged.length, refused: false }));
    } else {
      dispatch(lockScreenMatched({ used: freeBrewIds.length, refused: true }));
    }
  };
