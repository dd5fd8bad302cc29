import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SPACING, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, TONE_ICONS, type IconName } from './Icon';

/** With less width than this left for the text, the action wraps to its own line. */
const MIN_CONTENT_WIDTH = 180;

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function Banner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: palette[tone].tint }]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={tone} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail" color={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  content: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
