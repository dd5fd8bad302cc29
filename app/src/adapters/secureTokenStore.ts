import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/tokenStore';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readValue: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeValue: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
