import * as SecureStore from 'expo-secure-store';

import { SESSION_KEY, type TokenStore } from './types';

// A sync may still be running when the phone locks. A copy on another phone would end the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(SESSION_KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
