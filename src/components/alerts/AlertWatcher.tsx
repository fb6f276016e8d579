import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { noticeStoppedRings } from '@/redux/alertThunks';
import { selectSteep } from '@/redux/steepSlice';
import { TabCountdown } from './TabCountdown';

/** The part of alerts that needs the screens to be up. */
export function AlertWatcher() {
  const dispatch = useAppDispatch();
  const steep = useAppSelector(selectSteep);

  useEffect(() => {
    void dispatch(noticeStoppedRings());
    return dispatch((_, getState, { notifications }) =>
      notifications.subscribe(({ type }) => {
        const phase = selectSteep(getState())?.phase;
        if (type === 'opened' && phase) router.navigate(phase === 'done' ? '/rate' : '/timer');
      }),
    );
  }, [dispatch]);

  const isLive = steep && (steep.phase !== 'done' || steep.ringing);
  return Platform.OS === 'web' && isLive ? <TabCountdown steep={steep} /> : null;
}
