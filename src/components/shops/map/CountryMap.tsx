import { lazy, Suspense } from 'react';
import { View } from 'react-native';

import { Loading } from '../../common/Loading';
import { makeStyles, radius } from '../../ui/theme';
import type { MapProps } from './types';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

/** The map's frame. Its library is loaded only when a map is first shown. */
export function CountryMap(props: MapProps) {
  const styles = useStyles();
  return (
    <View testID="map" style={styles.frame}>
      <Suspense fallback={<Loading />}>
        <MapCanvas {...props} />
      </Suspense>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
}));
