import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { palettes } from '../ui/palette';
import { rightToLeft } from '../ui/rightToLeft';
import { COLUMN_WIDTH, makeStyles, useScheme } from '../ui/theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.ground } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.ground } },
};

/** A right-to-left column, centred in a wide window. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <LocaleProvider direction="rtl">
      <ThemeProvider value={NAVIGATION_THEMES[useScheme()]}>
        <StatusBar style="auto" />
        <View {...rightToLeft} style={styles.window}>
          <View style={styles.column}>{children}</View>
        </View>
      </ThemeProvider>
    </LocaleProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
