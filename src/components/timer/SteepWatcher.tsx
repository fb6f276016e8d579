import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectSteep } from '@/redux/steepSlice';

const FLOURISH_MS = 1600;
/** An end that is noticed later than this happened while nobody was watching. */
const WATCHED_WITHIN_MS = 900;

/** Opens Rate when the steep ends: in Timer's place, or over any other screen, which is kept. */
export function SteepWatcher() {
  const steep = useAppSelector(selectSteep);
  return steep?.phase === 'done' && <OpenRate key={steep.endedAt} endedAt={steep.endedAt} />;
}

function OpenRate({ endedAt }: { endedAt: number }) {
  const pathname = usePathname();
  const { brewId: olderBrewId } = useGlobalSearchParams();
  const onTimer = pathname === '/timer';
  const onRate = pathname === '/rate' && !olderBrewId;
  const isHandled = useRef(false);

  useEffect(() => {
    const isNew = !isHandled.current;
    isHandled.current = true;
    if (!onTimer) {
      if (isNew && !onRate) router.push('/rate');
    } else if (Date.now() - endedAt > WATCHED_WITHIN_MS) {
      router.replace('/rate');
    } else {
      const flourish = setTimeout(() => router.replace('/rate'), FLOURISH_MS);
      return () => clearTimeout(flourish);
    }
  }, [endedAt, onRate, onTimer]);

  return null;
}
