import { useImperativeHandle, useRef } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Caption } from '@tea/core/stickers/captionsOf';
import { STICKER_BOX } from '@tea/core/stickers/outlines';
import { cacheSticker } from '@/redux/services/sharing/stories';
import { Drawing } from '../art/Drawing';
import { Text } from '../ui/Text';
import { fonts } from '../ui/theme';
import { PREVIEW_SCALE, type StickerProps } from './types';

const placeOf = ({ x, y, width, size }: Caption): ViewStyle => ({
  position: 'absolute',
  justifyContent: 'center',
  start: (STICKER_BOX.width - x - width / 2) * PREVIEW_SCALE,
  top: (y - size) * PREVIEW_SCALE,
  width: width * PREVIEW_SCALE,
  height: 2 * size * PREVIEW_SCALE,
});

const typeOf = ({ size, weight, color }: Caption): TextStyle => ({
  color,
  fontFamily: fonts[weight],
  fontSize: size * PREVIEW_SCALE,
  lineHeight: undefined,
});

/** The words are text views over the art, so that the system shapes their Arabic. */
export function Sticker({ art, captions, ref }: StickerProps) {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    capture: () => captureRef(view, { format: 'png', result: 'base64' }).then(cacheSticker),
  }));
  return (
    <View ref={view} collapsable={false}>
      <Drawing art={art} width={STICKER_BOX.width * PREVIEW_SCALE} />
      {captions.map((caption) => (
        <View key={`${caption.x},${caption.y}`} style={placeOf(caption)}>
          <Text
            centered
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={1}
            style={typeOf(caption)}
          >
            {caption.text}
          </Text>
        </View>
      ))}
    </View>
  );
}
