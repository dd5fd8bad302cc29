import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionProps {
  title: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button {...action} variant="plain" style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  action: { paddingRight: 0 },
  title: { flex: 1 },
});
