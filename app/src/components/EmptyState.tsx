import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  /** Further buttons below `action`. */
  children?: ReactNode;
}

/** A ringed icon, a headline, one sentence and one action, centered in the available space. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const accent = usePalette()[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: accent.tint }]}>
        <View style={[styles.disc, { backgroundColor: accent.tint }]}>
          <Icon name={icon} size={34} color={tone} />
        </View>
      </View>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  ring: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: 2,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  message: { alignSelf: 'center', maxWidth: 280 },
  actions: {
    alignSelf: 'center',
    gap: SPACING.sm,
    minWidth: '60%',
    maxWidth: '100%',
    marginTop: SPACING.md,
  },
});
