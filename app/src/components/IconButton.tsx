import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { OPACITY, RADII, TARGET_SIZES, usePalette } from '../theme';
import { getButtonColors, type ButtonSize, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It is not displayed. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { contentColor, ...surfaceColors } = getButtonColors(usePalette(), variant);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.circle,
        surfaceColors,
        { width: TARGET_SIZES[size], height: TARGET_SIZES[size] },
        pressed && { opacity: OPACITY.pressed },
        isDisabled && { opacity: OPACITY.disabled },
      ]}
    >
      <Icon name={icon} size={24} tintColor={contentColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
  },
});
