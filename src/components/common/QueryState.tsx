import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { commonText } from '@tea/core/text/messages/common';
import { sayApiError } from '@tea/core/text/sayApiError';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from './Loading';

export type Query = { error?: { code?: string }; isFetching: boolean; refetch: () => unknown };

/** Stands in for what the server has not given: it is loading, or has failed and says why. */
export function QueryState({ query: { error, isFetching, refetch } }: { query: Query }) {
  const t = useText();
  if (isFetching || !error) return <Loading />;
  return (
    <EmptyState
      icon={error.code === 'offline' ? WifiOff : CircleAlert}
      title={sayApiError(t, error)}
      testID={`failure-${error.code}`}
    >
      {error.code !== 'noServer' && (
        <Button kind="secondary" label={t(commonText.retry)} testID="retry" onPress={refetch} />
      )}
    </EmptyState>
  );
}
