import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';

import { LIVE_COUNTRY } from '@tea/core/places/countries';
import { commonText } from '@tea/core/text/messages/common';
import { placeDetailText } from '@tea/core/text/messages/placeDetail';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { usePlacesQuery } from '@/redux/placesApi';
import { Page } from '../common/Page';
import { QueryState } from '../common/QueryState';
import { ReportAndBlock } from '../community/ReportAndBlock';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ContactButtons } from './ContactButtons';
import { PlaceFacts } from './PlaceFacts';

export function PlaceScreen() {
  const t = useText();
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlacesQuery(LIVE_COUNTRY);
  const place = query.data?.find((listed) => listed.id === id);
  const title = t(placeDetailText.title);

  if (!place) {
    return (
      <Page title={title}>
        {query.data ? (
          <EmptyState icon={MapPinOff} title={t(placeDetailText.gone)} testID="place-gone">
            <Button label={t(placeDetailText.toShops)} onPress={() => router.dismissTo('/shops')} />
          </EmptyState>
        ) : (
          <QueryState query={query} />
        )}
      </Page>
    );
  }

  return (
    <Page
      title={title}
      actions={
        <>
          {account?.isModerator && (
            <IconButton
              icon={Pencil}
              label={t(commonText.edit)}
              testID="edit-place"
              onPress={() => router.push({ pathname: '/review-place', params: { id } })}
            />
          )}
          <ReportAndBlock
            target={{ targetType: 'place', targetId: id }}
            name={place.name}
            authorId={place.authorId}
            onBlocked={goBack}
          />
        </>
      }
    >
      <PlaceFacts place={place} />
      <ContactButtons place={place} />
    </Page>
  );
}
