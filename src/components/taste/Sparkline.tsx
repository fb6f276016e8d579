import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import type { Cup } from '@tea/core/taste/cups';
import { useColors } from '../ui/theme';

const HEIGHT = 44;
const MARGIN = 6;
const DOT_RADIUS = 3.5;
/** The height stands for at least this share of the value, so that a small step looks small. */
const LEAST_SPAN_SHARE = 0.2;

/** One value over its cups, from right to left, ending at what the dose holds now. */
export function Sparkline({ cups, now }: { cups: Cup[]; now: number }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const values = [...cups.map(({ value }) => value), now];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(high - low, high * LEAST_SPAN_SHARE, 1);
  const xOf = (index: number) => width - MARGIN - (index / cups.length) * (width - 2 * MARGIN);
  const yOf = (value: number) =>
    HEIGHT / 2 - ((value - (low + high) / 2) / span) * (HEIGHT - 2 * MARGIN);
  const line = values.map((value, index) => `${xOf(index)},${yOf(value)}`).join(' ');

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={`${xOf(0)},${HEIGHT} ${line} ${xOf(cups.length)},${HEIGHT}`}
          fill={colors.teaWash}
          opacity={0.6}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.teaInk}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {cups.map(({ value, ask }, index) => (
          <Circle
            key={index}
            cx={xOf(index)}
            cy={yOf(value)}
            r={DOT_RADIUS}
            fill={ask === 0 ? colors.teaInk : colors.surface}
            stroke={colors.teaInk}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
