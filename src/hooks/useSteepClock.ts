import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { remainingMs, type Steep } from '@tea/core/steep/steep';

const SECOND_MS = 1000;

/** Calls back on each of the steep's own whole seconds, and when the app comes back into view. */
function followSeconds(steep: Steep, onSecond: () => void) {
  if (steep.phase === 'paused') return () => undefined;
  const end = steep.phase === 'running' ? steep.endsAt : steep.endedAt;
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    onSecond();
    const offset = (end - Date.now()) % SECOND_MS;
    timer = setTimeout(tick, offset > 0 ? offset : offset + SECOND_MS);
  }
  tick();
  const appState = AppState.addEventListener('change', onSecond);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

const readers = new Set<() => void>();
let stopFollowing: (() => void) | undefined;

/** There is one steep, so one timer serves the digits, the pot and the cues, in the same frame. */
function addReader(steep: Steep, reader: () => void) {
  readers.add(reader);
  stopFollowing?.();
  stopFollowing = followSeconds(steep, () => readers.forEach((each) => each()));
  return () => {
    readers.delete(reader);
    if (readers.size > 0) return;
    stopFollowing?.();
    stopFollowing = undefined;
  };
}

function useReading(steep: Steep, read: (now: number) => number) {
  const subscribe = useCallback((reader: () => void) => addReader(steep, reader), [steep]);
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

export const useSecondsLeft = (steep: Steep) =>
  useReading(steep, (now) => Math.ceil(remainingMs(steep, now) / SECOND_MS));

export const useSecondsWaited = (steep: Steep) =>
  useReading(steep, (now) =>
    steep.phase === 'done' ? Math.max(0, Math.floor((now - steep.endedAt) / SECOND_MS)) : 0,
  );
