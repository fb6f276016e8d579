import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createElement } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { launchText } from '@tea/core/text/messages/launch';
import { lazyChunk } from '@/hooks/lazyChunk';
import { useText } from '@/hooks/useText';
import { Loading } from '../common/Loading';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type * as screens from './screensBeyondBrewing';

// One chunk, not one a route: whatever two lazy chunks share, Metro loads at every launch.
const useScreens = lazyChunk(() => import('./screensBeyondBrewing'));

/** A route whose code is not loaded at launch. */
export const laterScreen = (name: keyof typeof screens) =>
  function LaterScreen() {
    const t = useText();
    const { chunk, retry } = useScreens();

    if (!chunk) return <Loading />;
    if (chunk !== 'failed') return createElement(chunk[name]);
    return (
      <EmptyState icon={WifiOff} title={t(launchText.crashed)} body={t(launchText.crashedHelp)}>
        <Button label={t(commonText.retry)} testID="retry" onPress={retry} />
      </EmptyState>
    );
  };
