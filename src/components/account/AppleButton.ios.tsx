import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Look,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { radius, useScheme } from '../ui/theme';
import type { ProviderButtonProps } from './ProviderButton';

/** The App Store asks for Apple's own button. */
export function AppleButton({ onPress }: ProviderButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useScheme() === 'dark' ? Look.WHITE : Look.BLACK}
      cornerRadius={radius.md}
      style={styles.button}
      testID="sign-in-apple"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 48 } });
