import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/tokenStore';

const STORAGE_KEY = 'credentials';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readValue: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
