import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentNotice } from '../hooks/useCurrentNotice';
import { HEADER_HEIGHT, RADII, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';

/**
 * Renders the current notice above the focused screen's footer and the keyboard, or near the top
 * if that screen sets no anchor. Mount it once, after the navigator.
 */
export function NoticeHost(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { notice, anchor, dismissNotice } = useCurrentNotice();
  if (!notice) return null;

  const { id, message, tone = 'neutral', action } = notice;
  const { fill, tint } = palette[tone];
  const position = anchor
    ? { bottom: anchor.bottomOffset + SPACING.md }
    : { top: insets.top + HEADER_HEIGHT };

  return (
    <KeyboardStickyView
      key={id}
      role="alert"
      enabled={anchor !== null}
      offset={{ opened: insets.bottom }}
      style={[styles.notice, position, { borderColor: fill, backgroundColor: tint }]}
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
    </KeyboardStickyView>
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
