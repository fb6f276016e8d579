import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * A covered screen stays in the page, where the keyboard would still reach it. Hidden this way it
 * keeps its layout: under `display: none` its lists would measure every row as empty and draw more.
 */
function FocusedOnly({ children }: { children: ReactNode }) {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

export const tabsProps = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => <FocusedOnly>{children}</FocusedOnly>,
};

// Under any other presentation, the stack itself gives covered screens `display: none`.
export const stackProps = {
  ...tabsProps,
  screenOptions: { ...tabsProps.screenOptions, presentation: 'transparentModal' },
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { flex: 1, contentVisibility: 'hidden' } as ViewStyle,
});
