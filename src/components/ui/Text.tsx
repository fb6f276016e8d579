import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';

import type { Palette } from './palette';
import { fonts, makeStyles } from './theme';

/** Phones scale points with the user's text size; browsers scale only rem. */
const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

export const typeStyle = (
  size: number,
  lineHeight: number,
  weight: keyof typeof fonts,
): TextStyle => ({
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
  fontFamily: Platform.OS === 'web' ? `${fonts[weight]}, system-ui` : fonts[weight],
});

const variants = StyleSheet.create({
  figure: { ...typeStyle(46, 62, 'bold'), fontVariant: ['tabular-nums'] },
  title: typeStyle(23, 38, 'bold'),
  heading: typeStyle(18, 30, 'bold'),
  strong: typeStyle(16, 27, 'bold'),
  body: typeStyle(16, 27, 'regular'),
  label: typeStyle(14, 23, 'bold'),
  caption: typeStyle(14, 23, 'regular'),
});

const styles = StyleSheet.create({
  // Phones mirror "left" under a right-to-left layout; browsers do not.
  start: { writingDirection: 'rtl', textAlign: Platform.OS === 'web' ? 'right' : 'left' },
  centered: { writingDirection: 'rtl', textAlign: 'center' },
});

const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

type Props = TextProps & {
  variant?: keyof typeof variants;
  color?: keyof Palette;
  centered?: boolean;
};

export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      {...props}
      style={[centered ? styles.centered : styles.start, variants[variant], inks[color], style]}
    />
  );
}
