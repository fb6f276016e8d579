import { Platform, View } from 'react-native';

import { lazyChunk } from '@/hooks/lazyChunk';
import { useConfigQuery } from '@/redux/api';
import { ChunkState } from '../../common/ChunkState';
import { makeStyles, radius } from '../../ui/theme';
import type { MapProps } from './types';

const useCanvas = lazyChunk(() => import('./MapCanvas'));

/** The map's frame. Its library is loaded only when a map is first shown. */
export function CountryMap(props: MapProps) {
  const styles = useStyles();
  const { chunk, failed, retry } = useCanvas();
  const tiles = useConfigQuery(undefined, { skip: Platform.OS !== 'web' }).data?.tiles;
  return (
    <View testID="map" style={styles.frame}>
      {chunk ? (
        <chunk.MapCanvas {...props} tiles={tiles} />
      ) : (
        <ChunkState failed={failed} onRetry={retry} />
      )}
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
