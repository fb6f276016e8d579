import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be tapped: it shows the press, and works by keyboard. */
export function Touchable({ role = 'button', style, onPress, disabled, ...props }: TouchableProps) {
  // react-native-web gives the space bar to buttons only.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
