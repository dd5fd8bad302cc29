import type { Tally } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '..';
import { getFilterCount, ROSTER_FILTERS } from '../../services/rosterFilters';
import { RADII, SPACING, usePalette } from '../../theme';
import { CATEGORY_APPEARANCES } from './categoryAppearances';

const CATEGORIES = ROSTER_FILTERS.filter((filter) => filter !== 'counted');

export function TallySummary({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation('session');
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => {
        const name = t(`filters.${category}`);
        const total = getFilterCount(tally, category);
        const tone = total > 0 ? CATEGORY_APPEARANCES[category].tone : 'neutral';
        return (
          <View
            key={category}
            accessible
            role="group"
            aria-label={t('filters.nameAndTotal', { name, total })}
            style={[styles.tile, { backgroundColor: palette[tone].tint }]}
          >
            <AppText variant="display" color={tone}>
              {t('filters.total', { total })}
            </AppText>
            <AppText variant="label" color={tone}>
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
  },
});
