import { Platform } from 'react-native';

import type { Message } from '@tea/core/text/message';
import { alertText } from '@tea/core/text/messages/alerts';
import { commonText } from '@tea/core/text/messages/common';
import { tabText } from '@tea/core/text/messages/tabs';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectAlertStatus, type AlertStatus } from '@/redux/alertsSlice';
import { mendAlerts } from '@/redux/alertThunks';
import { Button } from '../ui/Button';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';

/** Where there is no button, the text says how to mend it. */
const WARNINGS: Record<Exclude<AlertStatus, 'granted'>, { text: Message; button?: Message }> = {
  unasked: { text: alertText.unasked, button: alertText.allow },
  noNotifications:
    Platform.OS === 'web'
      ? { text: alertText.noBrowserNotifications }
      : { text: alertText.noNotifications, button: tabText.settings },
  noAlarm: { text: alertText.noAlarm, button: tabText.settings },
  alarmUnavailable: { text: alertText.alarmUnavailable },
  failed: { text: alertText.failed, button: commonText.retry },
};

/** What stands in the way of a true alarm. Slimmer than a Banner, to leave the teapot its room. */
export function AlertWarning() {
  const t = useText();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAlertStatus);
  if (status === null || status === 'granted') return null;
  const { text, button } = WARNINGS[status];
  return (
    <Wrap gap="xs" role="status" testID="alert-warning" style={styles.strip}>
      <Text variant="caption" style={styles.text}>
        {t(text)}
      </Text>
      {button && (
        <Button
          kind="quiet"
          label={t(button)}
          testID="mend-alerts"
          onPress={() => dispatch(mendAlerts())}
        />
      )}
    </Wrap>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.brassWash,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.xs },
}));
