import { useId } from 'react';
import { View, type DimensionValue } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { toSvg, type Art } from '@tea/core/art/svg';

/** A piece of core's vector art, as decoration. Its height follows its width. */
export function Drawing({ art, width = '100%' }: { art: Art; width?: DimensionValue }) {
  const scope = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={{ width, aspectRatio: art.box.width / art.box.height }}>
      <SvgXml xml={toSvg(art, scope)} width="100%" height="100%" />
    </View>
  );
}
