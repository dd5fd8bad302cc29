export * from './defineStyles';
export * from './palettes';
export * from './tokens';
export * from './usePalette';
export * from './useThemeReady';
