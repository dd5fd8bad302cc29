import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACING } from '../theme';
import { AppText, getTitleVariant } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so unbounded font scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  // Actions narrow the title, so a long one needs a smaller size to wrap between words.
  const titleVariant = getTitleVariant(title, {
    shortVariant: onBack ? 'title' : 'display',
    longVariant: actions ? 'button' : 'heading',
  });
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          variant="secondary"
          label={t('actions.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, onBack && styles.titlesAfterBackButton]}>
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  titlesAfterBackButton: { marginLeft: SPACING.sm },
});
