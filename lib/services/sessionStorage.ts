import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from './Services';

const SESSION_KEY = 'session';

export const secureSessionStorage: SessionStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (serializedSession) => SecureStore.setItemAsync(SESSION_KEY, serializedSession),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
