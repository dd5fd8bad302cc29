import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { usePalette } from '../theme';

/** Colors the native root view, which is visible during screen and keyboard transitions. */
export function useNativeTheme(): void {
  const { background } = usePalette();
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
