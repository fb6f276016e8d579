import { paywallText } from '@tea/core/text/messages/paywall';
import { entitlementChanged } from './entitlementSlice';
import { failed, informed } from './noticeSlice';
import type { BillingService, Entitlement, Plan } from './services/billing/types';
import type { AppThunk } from './store';

/** Says how it went, and gives whether premium is now in force. */
const changeEntitlement =
  (ask: (billing: BillingService) => Promise<Entitlement>): AppThunk<boolean> =>
  async (dispatch, _, { billing }) => {
    try {
      const entitlement = await ask(billing);
      dispatch(entitlementChanged(entitlement));
      dispatch(
        informed(entitlement.premium ? paywallText.activated : paywallText.nothingToRestore),
      );
      return entitlement.premium;
    } catch {
      dispatch(failed(paywallText.failed));
      return false;
    }
  };

export const purchasePlan = (id: Plan['id']) =>
  changeEntitlement((billing) => billing.purchase(id));

export const restorePurchases = () => changeEntitlement((billing) => billing.restore());

export const loadPlans =
  (): AppThunk<Plan[]> =>
  (_, __, { billing }) =>
    billing.getPlans();
