import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';

import { leftToRight } from '@tea/core/text/direction';
import { aboutText } from '@tea/core/text/messages/about';
import { commonText } from '@tea/core/text/messages/common';
import { sayApiError } from '@tea/core/text/sayApiError';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { useConfigQuery } from '@/redux/api';
import { failed } from '@/redux/noticeSlice';
import { Loading } from '../common/Loading';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function Contact() {
  const t = useText();
  const dispatch = useAppDispatch();
  const { data, error, refetch } = useConfigQuery();
  if (error) {
    return (
      <Banner text={sayApiError(t, error)}>
        <Button kind="quiet" label={t(commonText.retry)} onPress={refetch} />
      </Banner>
    );
  }
  if (!data) return <Loading />;

  const email = data.contactEmail;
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
