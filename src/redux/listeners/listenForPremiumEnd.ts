import { entitlementChanged, selectEntitlement } from '../entitlementSlice';
import type { StartListening } from '../store';

const CLOCK_CHECK_MS = 30_000;

/** Premium also ends while the app stays open. */
export function listenForPremiumEnd(listen: StartListening) {
  listen({
    predicate: (_, state, before) => selectEntitlement(state) !== selectEntitlement(before),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      const { premium, premiumUntil } = selectEntitlement(getState());
      if (!premium || premiumUntil === null) return;
      do await delay(CLOCK_CHECK_MS);
      while (extra.now() < premiumUntil);
      dispatch(entitlementChanged(await extra.billing.getEntitlement()));
    },
  });
}
