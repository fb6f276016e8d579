import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser the other tabs stay in the page, where the keyboard would still reach them. */
export function FocusedOnly({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={hidden ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
