import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from './Services';

const SESSION_KEY = 'session';

// Readable when iOS launches the app on a locked phone, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (serializedSession) => SecureStore.setItemAsync(SESSION_KEY, serializedSession, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
