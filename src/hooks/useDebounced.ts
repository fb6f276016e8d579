import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The last value that held for a moment, such as a pause in typing. */
export function useDebounced<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
