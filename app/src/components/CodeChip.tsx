import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useClipboard } from '../hooks/useClipboard';
import { defineStyles, OPACITY, RADII, SPACING, TARGET_SIZES } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A serial or barcode that is copied to the clipboard when pressed. */
export function CodeChip({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText } = useClipboard();
  return (
    <Pressable
      role="button"
      aria-label={t('code.copy', { code })}
      onPress={() => void copyText(code)}
      style={({ pressed }) => [styles.chip, pressed && { opacity: OPACITY.pressed }]}
    >
      <AppText variant="code" color="primary" numberOfLines={2} style={styles.code}>
        {code}
      </AppText>
      <Icon name="copy-outline" size={18} color="primary" />
    </Pressable>
  );
}

const useStyles = defineStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TARGET_SIZES.regular,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: palette.primary.tint,
  },
  code: { flexShrink: 1, fontWeight: '600' },
}));
