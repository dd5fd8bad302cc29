import type { TokenStore } from '@reagentry/app/src/services/tokenStore';

const STORAGE_KEY = 'credentials';

export const browserTokenStore: TokenStore = {
  readValue: async () => localStorage.getItem(STORAGE_KEY),
  writeValue: async (value) => localStorage.setItem(STORAGE_KEY, value),
  deleteValue: async () => localStorage.removeItem(STORAGE_KEY),
};
