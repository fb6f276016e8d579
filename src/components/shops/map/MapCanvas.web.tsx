import type { GeoJsonObject } from 'geojson';
import { geoJSON, tileLayer } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { View } from 'react-native';
import outline from 'world-countries/data/are.geo.json';

import { joinNames } from '@tea/core/text/direction';
import { mapText } from '@tea/core/text/messages/map';
import { useText } from '@/hooks/useText';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles, space, useColors } from '../../ui/theme';
import { LeafletPin } from './LeafletPin';
import type { CanvasProps } from './types';
import { useLeafletMap } from './useLeafletMap';

const OUTLINE_CREDIT = 'mledoze/countries, ODbL';
const CANVAS = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

export function MapCanvas({ pins, tiles, ...events }: CanvasProps) {
  const t = useText();
  const styles = useStyles();
  const colors = useColors();
  const [map, mount] = useLeafletMap(events);

  useEffect(() => {
    if (!map) return;
    const style = { color: colors.brass, weight: 1.5, fillColor: colors.surface, fillOpacity: 1 };
    const land = geoJSON(outline as GeoJsonObject, {
      interactive: false,
      style: { ...style, fill: !tiles },
    }).addTo(map);
    const streets = tiles && tileLayer(tiles.url).addTo(map);
    return () => {
      land.remove();
      streets?.remove();
    };
  }, [map, tiles, colors]);

  return (
    <>
      <View style={styles.view}>
        <div ref={mount} dir="ltr" role="group" aria-label={t(mapText.label)} style={CANVAS} />
        {map && pins.map((pin) => <LeafletPin key={pin.key} map={map} pin={pin} />)}
        <Column gap="xs" style={styles.zoom}>
          <IconButton
            icon={Plus}
            label={t(mapText.zoomIn)}
            testID="zoom-in"
            style={styles.button}
            onPress={() => map?.zoomIn()}
          />
          <IconButton
            icon={Minus}
            label={t(mapText.zoomOut)}
            testID="zoom-out"
            style={styles.button}
            onPress={() => map?.zoomOut()}
          />
        </Column>
      </View>
      <Text variant="caption" color="inkMuted" style={styles.credit}>
        {joinNames(tiles?.attribution ?? '', OUTLINE_CREDIT)}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  view: { flexGrow: 1 },
  zoom: { position: 'absolute', top: space.sm, end: space.sm },
  button: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  credit: { paddingHorizontal: space.md, fontSize: 11, lineHeight: 18 },
}));
