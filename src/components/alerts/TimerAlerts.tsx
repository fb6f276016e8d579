import { Platform } from 'react-native';

import { alertText } from '@tea/core/text/messages/alerts';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectSteep } from '@/redux/steepSlice';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { AlertWarning } from './AlertWarning';
import { LockScreenOption } from './LockScreenOption';

export function TimerAlerts() {
  const t = useText();
  const steep = useAppSelector(selectSteep);
  if (!steep) return null;
  return (
    <Column gap="xs">
      {Platform.OS === 'web' && (
        <Text variant="caption" color="inkMuted" centered testID="keep-tab-open">
          {t(alertText.keepTabOpen)}
        </Text>
      )}
      <AlertWarning />
      {Platform.OS !== 'web' && (
        <Card flush>
          <LockScreenOption steep={steep} />
        </Card>
      )}
    </Column>
  );
}
