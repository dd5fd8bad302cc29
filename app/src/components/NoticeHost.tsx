import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentNotice } from '../hooks/useCurrentNotice';
import { HEADER_HEIGHT, RADII, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';

/**
 * Renders the current notice below the header, where it covers neither the back button nor the
 * pinned footer and the keyboard cannot cover it. Mount it once, after the navigator.
 */
export function NoticeHost(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { notice, dismissNotice } = useCurrentNotice();
  if (!notice) return null;

  const { id, message, tone = 'neutral', action } = notice;
  const { fill, tint } = palette[tone];
  return (
    <View
      key={id}
      role="alert"
      style={[
        styles.notice,
        { top: insets.top + HEADER_HEIGHT, borderColor: fill, backgroundColor: tint },
      ]}
    >
      <View style={styles.content}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
        <IconButton icon="close" label={t('actions.dismiss')} onPress={dismissNotice} />
      </View>
      {action && (
        <Button
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissNotice();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { margin: SPACING.sm, marginTop: 0 },
});
