import { useEffect, useState } from 'react';

/**
 * A hook for code that loads when it is first shown. React.lazy holds its fallback for 300 ms
 * however soon the code arrives, and cannot try again after a failure.
 */
export function lazyChunk<Exports extends object>(importChunk: () => Promise<Exports>) {
  let loaded: Exports | undefined;
  const load = async () => (loaded ??= await importChunk());

  return function useChunk() {
    const [chunk, setChunk] = useState<typeof loaded | 'failed'>(loaded);

    useEffect(() => {
      if (!chunk) load().then(setChunk, () => setChunk('failed'));
    }, [chunk]);

    const failed = chunk === 'failed';
    return { chunk: failed ? undefined : chunk, failed, retry: () => setChunk(undefined) };
  };
}
