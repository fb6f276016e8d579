import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { alertText } from '@tea/core/text/messages/alerts';
import { timerText } from '@tea/core/text/messages/timer';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectAlertStatus, selectTestRing, testRingChanged } from '@/redux/alertsSlice';
import { startTestRing, TEST_RING_DELAY_SEC } from '@/redux/alertThunks';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AlertWarning } from './AlertWarning';

export function AlertsSection() {
  const t = useText();
  const dispatch = useAppDispatch();
  const granted = useAppSelector(selectAlertStatus) === 'granted';
  const testing = useAppSelector(selectTestRing) !== null;
  const words = {
    title: t(alertText.test),
    body: t(alertText.testBody),
    stop: t(timerText.silence),
  };
  return (
    <Section title={t(alertText.title)} hint={granted ? t(alertText.granted) : undefined}>
      <AlertWarning />
      <Card flush>
        <ListRow
          icon={testing ? BellOff : BellRing}
          title={testing ? words.stop : words.title}
          detail={t(alertText.testHint, {
            duration: sayDuration(t, TEST_RING_DELAY_SEC, 'governed'),
          })}
          end={null}
          testID="test-ring"
          onPress={() =>
            testing ? dispatch(testRingChanged(null)) : dispatch(startTestRing(words))
          }
        />
      </Card>
    </Section>
  );
}
