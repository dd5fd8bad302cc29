import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const RADII = { input: 14, row: 16, card: 20, sheet: 24, round: 999 } as const;

export const FONT_SIZES = {
  caption: 12,
  detail: 14,
  body: 16,
  heading: 18,
  title: 22,
  display: 30,
} as const;

export const FONT_FAMILIES = {
  display: 'Fredoka_600SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

/** Minimum touch target sizes. `large` is for controls used in gloves while scanning. */
export const TARGET_SIZES = { regular: 48, large: 56 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

export const HEADER_HEIGHT = 64;

/** The floating tab capsule. `bottomMargin` is measured from the bottom safe area inset. */
export const TAB_CAPSULE = { height: 64, bottomMargin: 12 } as const;
