import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { defineStyles, OPACITY, RADII, SPACING, TARGET_SIZES } from '../theme';
import { AppText } from './AppText';

interface FilterChipsProps<Value extends string> {
  /** The accessible name of the group. It is not displayed. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` keeps one line that extends across the screen's gutters. `wrap` suits forms. */
  overflow?: 'wrap' | 'scroll';
}

/** A single choice among a few options. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  overflow = 'wrap',
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[overflow]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.chip,
              isSelected && styles.selectedChip,
              pressed && { opacity: OPACITY.pressed },
            ]}
          >
            <AppText variant="label" align="center" style={isSelected && styles.selectedLabel}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );

  if (overflow === 'wrap') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: SPACING.gutter },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZES.regular,
    minWidth: TARGET_SIZES.large,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary.fill, backgroundColor: palette.primary.fill },
  selectedLabel: { color: palette.primary.onFill },
}));
