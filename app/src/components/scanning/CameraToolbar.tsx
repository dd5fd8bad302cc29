import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { defineStyles, OPACITY, RADII, SPACING, TARGET_SIZES, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OverlaySurface } from './OverlaySurface';

const MAX_FONT_SCALE = 1.4;

export interface CameraToggle {
  label: string;
  icon: 'flashlight' | 'keypad' | 'qr-code';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CameraToolbar({ toggles }: { toggles: CameraToggle[] }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <OverlaySurface style={styles.toolbar}>
      {toggles.map(({ label, icon, isOn, onChange }) => {
        const color = isOn ? palette.primary.onFill : palette.text;
        return (
          <Pressable
            key={label}
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={({ pressed }) => [
              styles.toggle,
              isOn && styles.activeToggle,
              pressed && { opacity: OPACITY.pressed },
            ]}
          >
            <Icon name={isOn ? icon : `${icon}-outline`} size={24} tintColor={color} />
            <AppText
              variant="caption"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ color }}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </OverlaySurface>
  );
}

const useStyles = defineStyles((palette) => ({
  toolbar: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs },
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TARGET_SIZES.large,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  activeToggle: { backgroundColor: palette.primary.fill },
}));
