import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createElement, useEffect, useState, type ComponentType } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { launchText } from '@tea/core/text/messages/launch';
import { useText } from '@/hooks/useText';
import { Loading } from '../common/Loading';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/**
 * Screens that load after the first one. React.lazy would show its fallback for a moment even
 * once they have loaded, and could not try again after a failure.
 */
export function lazyChunk<Name extends string>(
  importScreens: () => Promise<Record<Name, ComponentType>>,
) {
  let loaded: Record<Name, ComponentType> | undefined;
  const load = async () => (loaded ??= await importScreens());

  const screen = (name: Name) =>
    function LazyScreen() {
      const t = useText();
      const [screens, setScreens] = useState<typeof loaded | 'failed'>(loaded);

      useEffect(() => {
        if (!screens) load().then(setScreens, () => setScreens('failed'));
      }, [screens]);

      if (!screens) return <Loading />;
      if (screens !== 'failed') return createElement(screens[name]);
      return (
        <EmptyState icon={WifiOff} title={t(launchText.crashed)} body={t(launchText.crashedHelp)}>
          <Button
            label={t(commonText.retry)}
            testID="retry"
            onPress={() => setScreens(undefined)}
          />
        </EmptyState>
      );
    };

  return { load, screen };
}
