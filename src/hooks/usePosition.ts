import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';

/** Why there is no position. `blocked` is a refusal that only the system's settings can undo. */
export type Obstacle = 'unasked' | 'refused' | 'blocked' | 'unavailable';

type Reading = { lat?: number; lon?: number; obstacle?: Obstacle };

async function locate({ mayAsk }: { mayAsk: boolean }): Promise<Reading> {
  try {
    const permission = mayAsk ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
    const { status, canAskAgain } = await permission();
    if (status === PermissionStatus.UNDETERMINED) return { obstacle: 'unasked' };
    if (status === PermissionStatus.DENIED)
      return { obstacle: canAskAgain ? 'refused' : 'blocked' };
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: mayAsk,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return { obstacle: 'unavailable' };
  }
}

/**
 * Where the device is, read whenever the screen comes into view. Only `ask` shows the system's
 * prompt. The position lives in this state alone: it must reach no store, request or log.
 */
export function usePosition() {
  const [reading, setReading] = useState<Reading>({});

  useFocusEffect(
    useCallback(() => {
      const refresh = () => void locate({ mayAsk: false }).then(setReading);
      refresh();
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') refresh();
      });
      return () => returns.remove();
    }, []),
  );

  // A reading that has not moved keeps its identity, so nothing is sorted or drawn again.
  const { lat, lon, obstacle } = reading;
  const position = useMemo(
    () => (lat === undefined || lon === undefined ? undefined : { lat, lon }),
    [lat, lon],
  );

  return { position, obstacle, ask: () => locate({ mayAsk: true }).then(setReading) };
}
