import { useDeferredValue } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCENE } from '@tea/core/art/teaSet';
import type { Steep } from '@tea/core/steep/steep';
import { timerText } from '@tea/core/text/messages/timer';
import { lazyChunk } from '@/hooks/lazyChunk';
import { useText } from '@/hooks/useText';
import { TeaSetDrawing } from '../art/TeaSetDrawing';
import { COLUMN_WIDTH, space } from '../ui/theme';

const ASPECT = SCENE.width / SCENE.height;
const MIN_HEIGHT = 170;

// The scene alone needs Reanimated, which would add a third to what a launch loads.
const useScene = lazyChunk(() => import('./TeapotScene'));

/** The teapot's place on Timer. The countdown never waits for the drawing. */
export function Teapot({ steep }: { steep: Steep }) {
  const t = useText();
  const widest = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.sm;
  const { chunk, failed } = useScene();
  const scene = useDeferredValue(chunk ?? null, null);
  return (
    <View style={[styles.room, { maxHeight: widest / ASPECT }]}>
      {failed && <TeaSetDrawing size={MIN_HEIGHT} />}
      {scene && (
        <View
          accessible
          role="img"
          aria-label={t(timerText.teapot)}
          testID="teapot"
          style={styles.stage}
        >
          <scene.TeapotScene steep={steep} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  stage: {
    position: 'absolute',
    height: '100%',
    aspectRatio: ASPECT,
    // Phones mirror "left" under a right-to-left layout, which would pull the layers apart.
    ...(Platform.OS !== 'web' && { direction: 'ltr' }),
  },
});
