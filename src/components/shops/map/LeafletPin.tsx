import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PinMark } from './PinMark';
import type { MapPin } from './types';

const ZOOM_STEP = 2;

/** Leaflet places the marker and React draws in it, so a place's name never passes as HTML. */
export function LeafletPin({ map, pin }: { map: LeafletMap; pin: MapPin }) {
  const [html] = useState(() => document.createElement('div'));
  const { lat, lon } = pin;

  useEffect(() => {
    const icon = divIcon({ html, className: '', iconSize: [TARGET, TARGET] });
    const placed = marker([lat, lon], { icon, keyboard: false }).addTo(map);
    return () => void placed.remove();
  }, [map, html, lat, lon]);

  return createPortal(
    <Touchable
      aria-label={pin.label}
      testID="map-pin"
      onFocus={() => map.panInside([lat, lon])}
      onPress={pin.onPress ?? (() => map.setView([lat, lon], map.getZoom() + ZOOM_STEP))}
    >
      <PinMark count={pin.count} />
    </Touchable>,
    html,
  );
}
