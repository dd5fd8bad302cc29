// The package roots would bundle every weight and every icon family.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from './tokens';

/** Returns true once the fonts have loaded. If loading fails, the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.display]: Fredoka_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
