// The package roots would bundle every weight and every icon family.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { usePreferencesStore } from '../stores/preferencesStore';
import { FONT_FAMILIES } from './tokens';

/** Returns true once the fonts and the stored preferences have loaded or failed to load. */
export function useThemeReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    [FONT_FAMILIES.display]: Fredoka_600SemiBold,
    ...Ionicons.font,
  });
  const isHydrated = usePreferencesStore((preferences) => preferences.isHydrated);
  return isHydrated && (areFontsLoaded || fontError !== null);
}
