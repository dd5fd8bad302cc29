import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentNotice } from '../hooks/useCurrentNotice';
import { RADII, SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';

/** Clears the camera screens' top bar, which holds the count and Done. */
const TOP_OFFSET = 124;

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
    : { top: insets.top + TOP_OFFSET };

  return (
    <KeyboardStickyView
      key={id}
      role="alert"
      enabled={anchor !== null}
      offset={{ opened: insets.bottom }}
      style={[styles.notice, position, { borderColor: fill, backgroundColor: tint }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant={action ? 'label' : 'bodyStrong'} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissNotice();
            action.onPress();
          }}
        />
      )}
      <IconButton icon="close" label={t('actions.dismiss')} onPress={dismissNotice} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.sm },
});
