import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

/** Fixes the palette of a subtree, such as the controls drawn over the camera. */
export const FixedPaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const fixedPalette = useContext(FixedPaletteContext);
  const systemScheme = useColorScheme();
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  return fixedPalette ?? (scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE);
}
