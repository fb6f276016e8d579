import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function followAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function WakeLock() {
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on. A browser drops the lock of a hidden tab, so each return takes a new one. */
export function KeepAwake() {
  const inView = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');
  return inView ? <WakeLock /> : null;
}
