import { Platform } from 'react-native';

/** Props for a root view. Phones are set right to left natively, before React loads. */
export const rightToLeft = Platform.OS === 'web' ? { dir: 'rtl' } : {};
