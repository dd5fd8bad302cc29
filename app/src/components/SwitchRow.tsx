import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { LIGHT_PALETTE, SPACING, TARGET_SIZES, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const THUMB_COLOR = LIGHT_PALETTE.surface;
// The iOS thumb is already white, and `thumbColor` would remove its shadow.
const THUMB_PROPS = Platform.select({
  android: { thumbColor: THUMB_COLOR },
  web: { thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR },
});

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {/* Extends the touch target to the label. Assistive technology operates the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.fill]}
      >
        {icon && <Icon name={icon} color="primary" />}
        <AppText style={styles.fill}>{label}</AppText>
      </Pressable>
      <Switch
        {...THUMB_PROPS}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.controlBorder, true: palette.primary.fill }}
        ios_backgroundColor={palette.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZES.regular,
  },
  fill: { flex: 1 },
});
