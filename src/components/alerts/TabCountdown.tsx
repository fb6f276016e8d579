import { useEffect } from 'react';

import type { Steep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { useSecondsLeft } from '@/hooks/useSteepClock';
import { useText } from '@/hooks/useText';

/** Puts the time left in the browser tab's title. */
export function TabCountdown({ steep }: { steep: Steep }) {
  const t = useText();
  const clock = t.clock(useSecondsLeft(steep));
  const state = t(timerText[steep.phase]);
  const title = steep.phase === 'done' ? state : `${clock} · ${state}`;

  useEffect(() => {
    const usual = document.title;
    return () => {
      document.title = usual;
    };
  }, []);

  useEffect(() => {
    document.title = title;
  }, [title]);

  return null;
}
