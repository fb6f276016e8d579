import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';

import { leftToRight } from '@tea/core/text/direction';
import { aboutText } from '@tea/core/text/messages/about';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { useConfigQuery } from '@/redux/api';
import { failed } from '@/redux/noticeSlice';
import { QueryState } from '../common/QueryState';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function Contact() {
  const t = useText();
  const dispatch = useAppDispatch();
  const config = useConfigQuery();
  if (!config.data) return <QueryState query={config} />;

  const email = config.data.contactEmail;
  if (!email) return <Banner testID="no-contact" text={t(aboutText.noContact)} />;
  return (
    <Card flush>
      <ListRow
        role="link"
        icon={Mail}
        title={t(aboutText.write)}
        detail={leftToRight(email)}
        testID="contact"
        onPress={() =>
          Linking.openURL(`mailto:${email}`).catch(() => dispatch(failed(aboutText.noMailApp)))
        }
      />
    </Card>
  );
}
