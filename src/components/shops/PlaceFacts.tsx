import { View } from 'react-native';

import type { Place } from '@tea/core/api/places';
import { distanceKm } from '@tea/core/places/distance';
import { sayDistance, sayPlaceDates } from '@tea/core/places/sayPlace';
import { isolate } from '@tea/core/text/direction';
import { placeDetailText } from '@tea/core/text/messages/placeDetail';
import { placeText } from '@tea/core/text/messages/places';
import { usePosition } from '@/hooks/usePosition';
import { useText } from '@/hooks/useText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

function Fact({ label, value }: { label: string; value?: string }) {
  if (!value) return null;
  return (
    <View>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Text>{isolate(value)}</Text>
    </View>
  );
}

export function PlaceFacts({ place }: { place: Place }) {
  const t = useText();
  const { position } = usePosition();
  const dates = sayPlaceDates(t, place);
  const hours = place.hours || (dates ? '' : t(placeDetailText.noHours));
  return (
    <Card testID="place-facts">
      <Text variant="heading" role="heading" aria-level={2}>
        {isolate(place.name)}
      </Text>
      <Row>
        <Badge label={t(placeText[place.category])} />
      </Row>
      <Fact label={t(placeDetailText.dates)} value={dates} />
      <Fact label={t(placeText.hours)} value={hours} />
      <Fact label={t(placeText.address)} value={place.address} />
      <Fact
        label={t(placeDetailText.distance)}
        value={position && sayDistance(t, distanceKm(position, place))}
      />
    </Card>
  );
}
