import { use, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { GlideContext } from './motion';

/** React sets an opacity or transform in steps, and Reanimated draws the frames between. */
export function Glide({ style, children }: { style: ViewStyle; children: ReactNode }) {
  const glideMs = use(GlideContext);
  return (
    <Animated.View
      style={{
        ...style,
        transitionProperty: glideMs > 0 ? ['opacity', 'transform'] : 'none',
        transitionDuration: glideMs,
        transitionTimingFunction: 'linear',
      }}
    >
      {children}
    </Animated.View>
  );
}
