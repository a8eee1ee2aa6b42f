import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const KEY = 'session-token';

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItem(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
