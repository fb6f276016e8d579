import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

import type { RootState } from '@/redux/store';
import { useAppSelector } from './store';

/** As `useAppSelector`, but a covered screen catches up only after the one in view is drawn. */
export function useScreenSelector<Value>(select: (state: RootState) => Value) {
  const value = useAppSelector(select);
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}
