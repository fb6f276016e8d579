import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fonts } from './theme';

/** True once text can be drawn. Browsers swap a font in by themselves, so they do not wait. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: { uri: Vazirmatn_400Regular, display: FontDisplay.SWAP },
    [fonts.bold]: { uri: Vazirmatn_700Bold, display: FontDisplay.SWAP },
  });
  return Platform.OS === 'web' || loaded || error !== null;
}
