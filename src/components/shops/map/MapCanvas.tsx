import Constants from 'expo-constants';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { COUNTRY_BOUNDS } from '@tea/core/places/countries';
import type { Point } from '@tea/core/places/distance';
import { mapText } from '@tea/core/text/messages/map';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../../ui/EmptyState';
import { PinMark } from './PinMark';
import type { CanvasProps } from './types';

const WHOLE_COUNTRY: Region = {
  latitude: (COUNTRY_BOUNDS.lat.min + COUNTRY_BOUNDS.lat.max) / 2,
  longitude: (COUNTRY_BOUNDS.lon.min + COUNTRY_BOUNDS.lon.max) / 2,
  latitudeDelta: COUNTRY_BOUNDS.lat.max - COUNTRY_BOUNDS.lat.min,
  longitudeDelta: COUNTRY_BOUNDS.lon.max - COUNTRY_BOUNDS.lon.min,
};
const MAGNIFICATION = 4;
const CENTRE = { x: 0.5, y: 0.5 };

const around = (middle: number, span: number) => ({
  min: middle - span / 2,
  max: middle + span / 2,
});

export function MapCanvas({ pins, onViewChange, onPick }: CanvasProps) {
  const t = useText();
  const map = useRef<MapView>(null);
  const shown = useRef(WHOLE_COUNTRY);

  // Google's map ends the whole app if it is mounted without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
    return <EmptyState icon={MapPinOff} title={t(mapText.missing)} testID="no-map" />;
  }

  const zoomInOn = ({ lat, lon }: Point) =>
    map.current?.animateToRegion({
      latitude: lat,
      longitude: lon,
      latitudeDelta: shown.current.latitudeDelta / MAGNIFICATION,
      longitudeDelta: shown.current.longitudeDelta / MAGNIFICATION,
    });

  return (
    <MapView
      ref={map}
      aria-label={t(mapText.label)}
      style={StyleSheet.absoluteFill}
      initialRegion={WHOLE_COUNTRY}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onRegionChangeComplete={(region) => {
        shown.current = region;
        onViewChange?.({
          lat: around(region.latitude, region.latitudeDelta),
          lon: around(region.longitude, region.longitudeDelta),
        });
      }}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          accessibilityLabel={pin.label}
          anchor={CENTRE}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          stopPropagation
          onPress={() => (pin.onPress ? pin.onPress() : zoomInOn(pin))}
        >
          <PinMark count={pin.count} />
        </Marker>
      ))}
    </MapView>
  );
}
