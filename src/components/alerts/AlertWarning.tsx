import { Platform } from 'react-native';

import type { Message } from '@tea/core/text/message';
import { alertText } from '@tea/core/text/messages/alerts';
import { commonText } from '@tea/core/text/messages/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectAlertStatus, type AlertStatus } from '@/redux/alertsSlice';
import { mendAlerts } from '@/redux/alertThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Where there is no button, the text says how to mend it. */
const WARNINGS: Record<Exclude<AlertStatus, 'granted'>, { text: Message; button?: Message }> = {
  unasked: { text: alertText.unasked, button: alertText.allow },
  noNotifications:
    Platform.OS === 'web'
      ? { text: alertText.noBrowserNotifications }
      : { text: alertText.noNotifications, button: alertText.openSettings },
  noAlarm: { text: alertText.noAlarm, button: alertText.openSettings },
  alarmUnavailable: { text: alertText.alarmUnavailable },
  failed: { text: alertText.failed, button: commonText.retry },
};

/** Says what stands between the user and a true alarm, if anything does. */
export function AlertWarning() {
  const t = useText();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAlertStatus);
  if (status === null || status === 'granted') return null;
  const { text, button } = WARNINGS[status];
  return (
    <Banner text={t(text)} tone={status === 'failed' ? 'error' : 'info'} testID="alert-warning">
      {button && (
        <Button
          kind="quiet"
          label={t(button)}
          testID="mend-alerts"
          onPress={() => dispatch(mendAlerts())}
        />
      )}
    </Banner>
  );
}
