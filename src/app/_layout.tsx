import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { DEFAULT_VOICE } from '@tea/core/text/voice';
import { AlertWatcher } from '@/components/alerts/AlertWatcher';
import { AppFrame } from '@/components/shell/AppFrame';
import { LaunchFault } from '@/components/shell/LaunchFault';
import { AppStack } from '@/components/shell/navigators';
import { NoticeToast } from '@/components/shell/NoticeToast';
import { SteepWatcher } from '@/components/timer/SteepWatcher';
import { useAppFonts } from '@/components/ui/useAppFonts';
import { useLaunch } from '@/hooks/useLaunch';
import { databaseFile } from '@/redux/services/database/databaseFile';
import { keepForOffline } from '@/redux/services/keepForOffline';

/** Storing the app must not slow the first screen. If it fails, the next launch tries again. */
const STORE_AFTER_MS = 300;

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { outcome, retry } = useLaunch();
  const ready = useAppFonts() && outcome !== undefined;

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    const timer = setTimeout(() => keepForOffline().catch(() => undefined), STORE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  if (!ready) return null;
  return (
    <AppFrame>
      {'store' in outcome ? (
        <Provider store={outcome.store}>
          <AppStack />
          <SteepWatcher />
          <AlertWatcher />
          <NoticeToast />
        </Provider>
      ) : (
        <LaunchFault {...outcome} onRetry={retry} />
      )}
    </AppFrame>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <LaunchFault
        fault="crashed"
        voice={DEFAULT_VOICE}
        onRetry={() => databaseFile.reclaim().then(retry)}
      />
    </AppFrame>
  );
}
