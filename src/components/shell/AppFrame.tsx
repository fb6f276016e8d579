import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { palettes } from '../ui/palette';
import { rightToLeft } from '../ui/rightToLeft';
import { COLUMN_WIDTH } from '../ui/theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.ground } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.ground } },
};

/** A right-to-left column, centred in a wide window. */
export function AppFrame({ children }: { children: ReactNode }) {
  const theme = NAVIGATION_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <LocaleProvider direction="rtl">
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <View
          {...rightToLeft}
          style={[styles.window, { backgroundColor: theme.colors.background }]}
        >
          <View style={styles.column}>{children}</View>
        </View>
      </ThemeProvider>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
