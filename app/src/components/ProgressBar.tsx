import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, usePalette, type Tone } from '../theme';

interface ProgressBarProps {
  /** The accessible name. It is not displayed. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = max > 0 ? Math.min(100, Math.floor((100 * value) / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.sm, borderRadius: RADII.round },
});
