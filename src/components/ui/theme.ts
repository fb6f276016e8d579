import { useTheme } from 'expo-router';
import { StyleSheet } from 'react-native';

import { palettes, type Palette } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 14, lg: 22, round: 999 } as const;
export const fonts = { regular: 'Vazirmatn_400Regular', bold: 'Vazirmatn_700Bold' } as const;

export const TARGET = 48;
export const LARGE_TARGET = 64;
export const COLUMN_WIDTH = 520;

// From the frame's context: useColorScheme would add a system listener for every text and icon.
export const useScheme = () => (useTheme().dark ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

/** A hook for a style sheet that follows the system's light or dark setting. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: keyof typeof palettes) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
