import { useStore } from 'zustand';
import { authStore, type AuthState } from '../services/authState';

export function useAuthState(): AuthState {
  return useStore(authStore);
}
