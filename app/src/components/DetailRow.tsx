import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a badge. The row is omitted for null, undefined and ''. */
  value: ReactNode;
  /** Sets a text value in monospace. */
  isCode?: boolean;
}

export function DetailRow({ label, value, isCode = false }: DetailRowProps): ReactElement | null {
  if ((value ?? '') === '') return null;
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View accessible={isText} style={styles.row}>
      <AppText variant="detail" color="muted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {isText ? (
          <AppText variant={isCode ? 'code' : 'body'} align="right" style={styles.valueText}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { maxWidth: '45%' },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  valueText: { flex: 1 },
});
