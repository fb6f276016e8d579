import 'leaflet/dist/leaflet.css';

import { latLngBounds, Map as LeafletMap, type LeafletMouseEvent } from 'leaflet';
import { useCallback, useEffect, useState } from 'react';

import { COUNTRY_BOUNDS } from '@tea/core/places/countries';
import type { MapProps } from './types';

const WHOLE_COUNTRY = latLngBounds(
  [COUNTRY_BOUNDS.lat.min, COUNTRY_BOUNDS.lon.min],
  [COUNTRY_BOUNDS.lat.max, COUNTRY_BOUNDS.lon.max],
);

/** A bare map of the country, in the element that takes `mount` as its ref. */
export function useLeafletMap({ onViewChange, onPick }: Omit<MapProps, 'pins'>) {
  const [map, setMap] = useState<LeafletMap>();

  const mount = useCallback((element: HTMLDivElement) => {
    const created = new LeafletMap(element, {
      attributionControl: false,
      zoomControl: false,
      // Leaflet throws if a map is removed in the middle of an animated zoom.
      zoomAnimation: false,
      zoomSnap: 0.25,
      minZoom: 5,
      maxZoom: 18,
      maxBounds: WHOLE_COUNTRY.pad(1),
    }).fitBounds(WHOLE_COUNTRY);
    const resizes = new ResizeObserver(() => {
      // A screen behind another has no size, and must come back with the same view.
      if (element.clientWidth > 0) created.invalidateSize();
    });
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const handlers = {
      click: ({ latlng }: LeafletMouseEvent) => onPick?.({ lat: latlng.lat, lon: latlng.lng }),
      moveend() {
        const view = map.getBounds();
        onViewChange?.({
          lat: { min: view.getSouth(), max: view.getNorth() },
          lon: { min: view.getWest(), max: view.getEast() },
        });
      },
    };
    handlers.moveend();
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onViewChange, onPick]);

  return [map, mount] as const;
}
