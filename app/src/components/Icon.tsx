import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette, type Tone } from '../theme';
import { resolveTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  attention: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A literal color that overrides `color`, such as an accent's `onFill`. */
  tintColor?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'default', tintColor }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? resolveTextColor(palette, color)}
    />
  );
}
