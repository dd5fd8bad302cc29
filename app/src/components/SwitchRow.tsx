import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { LIGHT_PALETTE, SPACING, TARGET_SIZES, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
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
        <View style={styles.fill}>
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="detail" color="muted">
              {description}
            </AppText>
          ) : null}
        </View>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={LIGHT_PALETTE.surface}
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
