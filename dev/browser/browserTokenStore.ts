import type { TokenStore } from '@reagentry/app/src/services/tokenStore';

export const browserTokenStore: TokenStore = {
  readValue: async (key) => localStorage.getItem(key),
  writeValue: async (key, value) => localStorage.setItem(key, value),
  deleteValue: async (key) => localStorage.removeItem(key),
};
