import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** Preferences belong to the device, not to the signed-in user. */
export interface Preferences {
  theme: ThemeSetting;
  isSoundEnabled: boolean;
  isVibrationEnabled: boolean;
}

interface PreferencesState extends Preferences {
  /** Unlike zustand's `hasHydrated`, this also turns true when reading the storage fails. */
  isHydrated: boolean;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      theme: 'system',
      isSoundEnabled: true,
      isVibrationEnabled: true,
      isHydrated: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ theme, isSoundEnabled, isVibrationEnabled }) => ({
        theme,
        isSoundEnabled,
        isVibrationEnabled,
      }),
      onRehydrateStorage: () => markHydrated,
    },
  ),
);

function markHydrated(): void {
  usePreferencesStore.setState({ isHydrated: true });
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
