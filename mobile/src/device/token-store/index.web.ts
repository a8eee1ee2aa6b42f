import type { TokenStore } from './types';

const KEY = 'session-token';

export const tokenStore: TokenStore = {
  read: () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
