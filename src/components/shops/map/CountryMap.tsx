import { View } from 'react-native';

import { lazyChunk } from '@/hooks/lazyChunk';
import { ChunkState } from '../../common/ChunkState';
import { makeStyles, radius } from '../../ui/theme';
import type { MapProps } from './types';

const useCanvas = lazyChunk(() => import('./MapCanvas'));

/** The map's frame. Its library is loaded only when a map is first shown. */
export function CountryMap(props: MapProps) {
  const styles = useStyles();
  const { chunk, failed, retry } = useCanvas();
  return (
    <View testID="map" style={styles.frame}>
      {chunk ? <chunk.MapCanvas {...props} /> : <ChunkState failed={failed} onRetry={retry} />}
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
