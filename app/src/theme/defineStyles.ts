import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { usePalette } from './usePalette';

/** Builds a style sheet once per palette, and returns a hook that selects the active one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_PALETTE)),
    dark: StyleSheet.create(buildStyles(DARK_PALETTE)),
  };
  return function useStyles() {
    return stylesByScheme[usePalette().scheme];
  };
}
