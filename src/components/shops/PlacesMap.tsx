import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Place } from '@tea/core/api/places';
import { clusterPins, type Bounds, type Pin } from '@tea/core/places/clusterPins';
import { COUNTRY_BOUNDS } from '@tea/core/places/countries';
import { distanceKm, type Point } from '@tea/core/places/distance';
import { commonText } from '@tea/core/text/messages/common';
import { shopText } from '@tea/core/text/messages/shops';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { space } from '../ui/theme';
import { CountryMap } from './map/CountryMap';
import { PlaceRow } from './PlaceRow';

const SHORT_LIST = 5;
const SAME_SPOT_KM = 0.1;

const isWorthZooming = (pin: Pin<Place>) =>
  pin.places.length > SHORT_LIST &&
  pin.places.some((place) => distanceKm(pin, place) > SAME_SPOT_KM);

type Props = {
  /** Never in order of distance: zooming in on a pin would then fetch the tiles nearest the user. */
  places: Place[];
  position?: Point;
};

export function PlacesMap({ places, position }: Props) {
  const t = useText();
  const [latestView, setView] = useState<Bounds>(COUNTRY_BOUNDS);
  const view = useDeferredValue(latestView);
  const [chosen, setChosen] = useState<Place[]>();
  const close = () => setChosen(undefined);

  const pins = useMemo(
    () =>
      clusterPins(places, view).map((pin) => {
        const [{ id, name, lat, lon }] = pin.places;
        const count = pin.places.length;
        const label = count === 1 ? name : t(shopText.placesHere, { count });
        const onPress = isWorthZooming(pin) ? undefined : () => setChosen(pin.places);
        return { key: id, lat, lon, count, label, onPress };
      }),
    [places, view, t],
  );

  return (
    <>
      <CountryMap pins={pins} onViewChange={setView} />
      {chosen && (
        <Dialog
          title={t(shopText.placesHere, { count: chosen.length })}
          scrolls={false}
          onClose={close}
          actions={
            <Button kind="secondary" label={t(commonText.close)} testID="dismiss" onPress={close} />
          }
        >
          <FlatList
            data={chosen}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) => <PlaceRow place={item} position={position} onOpen={close} />}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
