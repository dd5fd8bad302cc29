import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TARGET_SIZES } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { OverlaySurface } from './OverlaySurface';

interface CameraHeaderProps {
  title: string;
  subtitle?: string;
  closeAction: ButtonAction;
  children?: ReactNode;
}

export function CameraHeader({
  title,
  subtitle,
  closeAction,
  children,
}: CameraHeaderProps): ReactElement {
  return (
    <OverlaySurface style={styles.header}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
      <Button {...closeAction} size="large" style={styles.closeButton} />
    </OverlaySurface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingLeft: SPACING.gutter,
    borderRadius: TARGET_SIZES.large / 2 + SPACING.xs,
  },
  content: { flex: 1, gap: SPACING.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  subtitle: { flexShrink: 1 },
  closeButton: { paddingHorizontal: SPACING.gutter },
});
