import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

/** Fixes the palette of a subtree, such as the controls drawn over the camera. */
export const FixedPaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const fixedPalette = useContext(FixedPaletteContext);
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return fixedPalette ?? (scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE);
}
