import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { defineStyles, OPACITY, RADII, SPACING, TARGET_SIZES } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  /** `radio` for an option in a group, `button` for a chip that opens a picker. */
  role: 'radio' | 'button';
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A selected chip is tinted and outlined, which leaves the solid fill to the main action. */
export function Chip({
  role,
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && { opacity: OPACITY.pressed },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = defineStyles((palette) => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TARGET_SIZES.regular,
    minWidth: TARGET_SIZES.large,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {
    // The reduced padding offsets the wider border, so that selection does not change the width.
    paddingHorizontal: SPACING.md - 1,
    borderWidth: 2,
    borderColor: palette.primary.fill,
    backgroundColor: palette.primary.tint,
  },
  label: { flexShrink: 1 },
}));
