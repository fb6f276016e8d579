import { paywallText } from '@tea/core/text/messages/paywall';
import { selectEntitlement, selectIsPremium } from './entitlementSlice';
import { loadPlans, purchasePlan, restorePurchases } from './entitlementThunks';
import { selectNotice } from './noticeSlice';
import { launchTestStore } from './testing/launchTestStore';

const DAY_MS = 86_400_000;
const START = Date.UTC(2026, 0, 1);

const launchAt = async (at) => (await launchTestStore({ now: () => at })).store;

afterEach(() => jest.useRealTimers());

test('the trial lasts seven days, and is given once', async () => {
  await (await launchAt(START)).dispatch(purchasePlan('trial'));
  expect(selectIsPremium((await launchAt(START + 7 * DAY_MS - 1)).getState())).toBe(true);

  const store = await launchAt(START + 7 * DAY_MS);
  expect((await store.dispatch(loadPlans())).map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  expect(await store.dispatch(purchasePlan('trial'))).toBe(false);
  expect(selectIsPremium(store.getState())).toBe(false);
  expect(selectNotice(store.getState())).toEqual({ tone: 'error', message: paywallText.failed });
});

test('premium ends while the app stays open', async () => {
  const { store } = await launchTestStore();
  jest.useFakeTimers({ now: START });
  await store.dispatch(purchasePlan('trial'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectIsPremium(store.getState())).toBe(true);

  jest.setSystemTime(START + 7 * DAY_MS);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(selectIsPremium(store.getState())).toBe(false);
});

test('a plan taken during the trial starts when the trial ends', async () => {
  const store = await launchAt(START);
  await store.dispatch(purchasePlan('trial'));
  await store.dispatch(purchasePlan('monthly'));
  expect(selectEntitlement(store.getState()).premiumUntil).toBe(START + 37 * DAY_MS);
});

test('Restore finds a plan in force, and says when there is none', async () => {
  const { store, services } = await launchTestStore();
  expect(await store.dispatch(restorePurchases())).toBe(false);
  expect(selectNotice(store.getState()).message).toEqual(paywallText.nothingToRestore);

  await services.billing.purchase('yearly');
  await store.dispatch(restorePurchases());
  expect(selectIsPremium(store.getState())).toBe(true);
});
