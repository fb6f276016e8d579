import AtSign from 'lucide-react-native/icons/at-sign';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import type { Place } from '@tea/core/api/places';
import { leftToRight } from '@tea/core/text/direction';
import { placeDetailText } from '@tea/core/text/messages/placeDetail';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { failed } from '@/redux/noticeSlice';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ContactButtons({ place: { consented, phone, instagram } }: { place: Place }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const open = (url: string) =>
    Linking.openURL(url).catch(() => dispatch(failed(placeDetailText.cannotOpen)));

  if (!consented || !(phone || instagram)) return null;
  return (
    <Card flush>
      {phone && (
        <ListRow
          icon={Phone}
          title={t(placeDetailText.call)}
          detail={leftToRight(phone)}
          testID="call"
          onPress={() => open(`tel:${phone}`)}
        />
      )}
      {instagram && (
        <ListRow
          icon={AtSign}
          title={t(placeDetailText.instagram)}
          detail={leftToRight(`@${instagram}`)}
          testID="instagram"
          onPress={() => open(`https://www.instagram.com/${instagram}/`)}
        />
      )}
    </Card>
  );
}
