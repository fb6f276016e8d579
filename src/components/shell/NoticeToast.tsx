import { useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { noticeDismissed, selectNotice } from '@/redux/noticeSlice';
import { Banner } from '../ui/Banner';
import { radius, space } from '../ui/theme';

const SHOWN_MS = { info: 3500, error: 8000 };

export function NoticeToast() {
  const t = useText();
  const dispatch = useAppDispatch();
  // What the notice is about is drawn first.
  const notice = useDeferredValue(useAppSelector(selectNotice));
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(t(notice.message));
    const timer = setTimeout(() => dispatch(noticeDismissed()), SHOWN_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, notice, t]);

  if (!notice) return null;
  return (
    <View style={[styles.toast, { top: top + space.sm }]}>
      <Banner testID="notice" tone={notice.tone} text={t(notice.message)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    pointerEvents: 'none',
    borderRadius: radius.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
