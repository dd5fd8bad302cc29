import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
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
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <Button {...closeAction} size="large" style={styles.closeButton} />
      </View>
      {children}
    </OverlaySurface>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  closeButton: { paddingHorizontal: SPACING.xl },
});
