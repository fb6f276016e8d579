import { View } from 'react-native';

import type { Steep } from '@tea/core/steep/steep';
import { TeaSetDrawing } from '../art/TeaSetDrawing';

export const Teapot: (props: { steep: Steep }) => React.ReactNode = () => (
  <View testID="teapot" style={{ flexGrow: 1, minHeight: 180, alignItems: 'center' }}>
    <TeaSetDrawing size={180} />
  </View>
);
