import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, Icon, type IconName } from '..';
import { defineStyles, RADII, SPACING } from '../../theme';

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ShortcutTile({ icon, label, onPress }: ShortcutTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressedTile]}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="button" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  pressedTile: { backgroundColor: palette.primary.tint },
}));
