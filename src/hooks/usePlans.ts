import { useCallback, useEffect, useState } from 'react';

import { loadPlans } from '@/redux/entitlementThunks';
import type { Plan } from '@/redux/services/billing/types';
import { useAppDispatch } from './store';

export function usePlans() {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'failed'>('loading');
  const load = useCallback(
    () => dispatch(loadPlans()).then(setPlans, () => setPlans('failed')),
    [dispatch],
  );
  useEffect(() => void load(), [load]);
  return { plans, retry: load };
}
