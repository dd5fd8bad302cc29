import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { defineStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_TILE_SIZE = 40;

interface RowCardProps {
  title: string;
  subtitle?: string;
  /** A serial or part number, set in monospace below the subtitle. */
  code?: string;
  icon?: IconName;
  /** A badge beside the title, shown instead of the chevron. It must not be interactive. */
  trailing?: ReactNode;
  /** Buttons at the end of the row, outside its pressable area. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Defaults to the text of the row. */
  accessibilityLabel?: string;
  /** Further non-interactive content below the text. */
  children?: ReactNode;
}

export function RowCard({
  title,
  subtitle,
  code,
  icon,
  trailing,
  actions,
  onPress,
  accessibilityLabel,
  children,
}: RowCardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {subtitle ? (
          <AppText variant="detail" color="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {code ? (
          <AppText variant="code" color="muted">
            {code}
          </AppText>
        ) : null}
        {children}
      </View>
      {onPress && !trailing && !actions && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ICON_TILE_SIZE + 2 * SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: palette.neutral.tint },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: palette.primary.tint,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1, alignSelf: 'center' },
  trailing: { maxWidth: '45%', gap: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
}));
