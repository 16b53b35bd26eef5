import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../device';

const KEY = 'session-token';

/** Keeps the token out of iOS backups. The app config does the same for Android. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  // Android throws once its keystore can no longer decrypt the value. Signing in again mends that.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
