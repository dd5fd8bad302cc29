import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY, RADII, SPACING, TARGET_SIZES, usePalette, type Palette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'plain';
export type ButtonSize = keyof typeof TARGET_SIZES;

/** A button that a component renders on behalf of its parent. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: ButtonSize;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  backgroundColor: string;
  borderColor: string;
  contentColor: string;
}

export function getButtonColors(palette: Palette, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
    case 'danger': {
      const { fill, onFill } = palette[variant];
      return { backgroundColor: fill, borderColor: fill, contentColor: onFill };
    }
    case 'secondary':
    case 'dangerSecondary': {
      const { text } = variant === 'secondary' ? palette.primary : palette.danger;
      return { backgroundColor: palette.surface, borderColor: palette.border, contentColor: text };
    }
    case 'plain':
      return {
        backgroundColor: 'transparent',
        borderColor: 'transparent',
        contentColor: palette.primary.text,
      };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { contentColor, ...surfaceColors } = getButtonColors(usePalette(), variant);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        surfaceColors,
        { minHeight: TARGET_SIZES[size] },
        pressed && { opacity: OPACITY.pressed },
        isDisabled && { opacity: OPACITY.disabled },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} tintColor={contentColor} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'button'}
        align="center"
        style={[styles.label, { color: contentColor }]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
