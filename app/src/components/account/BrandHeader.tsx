import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '..';
import appIcon from '../../../assets/icon.png';
import { RADII, SPACING } from '../../theme';

const ICON_SIZE = 80;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View style={styles.header}>
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <AppText role="heading" variant="display">
        {t('brand.name')}
      </AppText>
      <AppText color="muted" align="center">
        {t('brand.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  icon: { width: ICON_SIZE, height: ICON_SIZE, marginBottom: SPACING.sm, borderRadius: RADII.card },
});
