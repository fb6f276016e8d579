import WifiOff from 'lucide-react-native/icons/wifi-off';

import { commonText } from '@tea/core/text/messages/common';
import { launchText } from '@tea/core/text/messages/launch';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from './Loading';

/** Stands in for code that has not arrived. */
export function ChunkState({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const t = useText();
  if (!failed) return <Loading />;
  return (
    <EmptyState icon={WifiOff} title={t(launchText.crashed)} body={t(launchText.crashedHelp)}>
      <Button label={t(commonText.retry)} testID="retry" onPress={onRetry} />
    </EmptyState>
  );
}
