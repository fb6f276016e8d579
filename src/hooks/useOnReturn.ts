import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';

/** Calls back when a screen that stayed mounted, such as a tab, has been drawn again. */
export function useOnReturn(onReturn: () => unknown) {
  const isFocused = useDeferredValue(useIsFocused());
  const wasFocused = useRef(true);
  useEffect(() => {
    if (isFocused && !wasFocused.current) onReturn();
    wasFocused.current = isFocused;
  });
}
