import { useRef, useState } from 'react';

import { failureOf, type Failure } from '@/redux/services/network/ApiError';

/** Runs one call at a time, and keeps why the last one failed. */
export function useAttempt() {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });

  async function attempt(work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    const failure = await work().then(() => undefined, failureOf);
    isRunning.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, attempt };
}
