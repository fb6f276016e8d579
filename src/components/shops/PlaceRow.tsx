import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Caravan from 'lucide-react-native/icons/caravan';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import { memo } from 'react';

import type { Place } from '@tea/core/api/places';
import { distanceKm, type Point } from '@tea/core/places/distance';
import { sayDistance, sayPlaceDates } from '@tea/core/places/sayPlace';
import { isolate, joinNames } from '@tea/core/text/direction';
import { placeText } from '@tea/core/text/messages/places';
import { useText } from '@/hooks/useText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  shop: Store,
  karak: Coffee,
  'pop-up': Tent,
  kiosk: Caravan,
  'home-business': House,
  event: CalendarDays,
};

type Props = { place: Place; position?: Point; onOpen?: () => void };

export const PlaceRow = memo(function PlaceRow({ place, position, onOpen }: Props) {
  const t = useText();
  return (
    <Card flush>
      <ListRow
        icon={ICONS[place.category]}
        title={isolate(place.name)}
        detail={joinNames(t(placeText[place.category]), sayPlaceDates(t, place) || place.address)}
        end={position && <Badge label={sayDistance(t, distanceKm(position, place))} />}
        testID="place-row"
        onPress={() => {
          onOpen?.();
          router.push({ pathname: '/place', params: { id: place.id } });
        }}
      />
    </Card>
  );
});
