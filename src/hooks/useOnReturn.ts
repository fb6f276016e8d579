import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Calls back when a screen that stayed mounted, such as a tab, is shown again. */
export function useOnReturn(onReturn: () => unknown) {
  const isFocused = useIsFocused();
  const wasFocused = useRef(true);
  useEffect(() => {
    if (isFocused && !wasFocused.current) onReturn();
    wasFocused.current = isFocused;
  });
}
