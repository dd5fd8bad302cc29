import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  isSoundEnabled: boolean;
  isVibrationEnabled: boolean;
}

/** Preferences belong to the device, not to the signed-in user. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', isSoundEnabled: true, isVibrationEnabled: true }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
