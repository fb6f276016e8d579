import { SESSION_KEY, type TokenStore } from './types';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (text) => localStorage.setItem(SESSION_KEY, text),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
