import type { Tally } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '..';
import { getFilterCount, ROSTER_FILTERS, type RosterFilter } from '../../services/rosterFilters';
import { defineStyles, OPACITY, RADII, SPACING, TARGET_SIZES } from '../../theme';

interface RosterFilterBarProps {
  tally: Tally;
  value: RosterFilter;
  onChange: (filter: RosterFilter) => void;
}

/** The tally as a row of filters, so that all five counts fit one line at 360 px. */
export function RosterFilterBar({ tally, value, onChange }: RosterFilterBarProps): ReactElement {
  const { t } = useTranslation('session');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('filters.label')} style={styles.bar}>
      {ROSTER_FILTERS.map((filter) => {
        const name = t(`filters.${filter}`);
        const total = getFilterCount(tally, filter);
        const isSelected = filter === value;
        const textProps = {
          color: filter === 'not_seen' && total > 0 ? 'attention' : 'default',
          style: isSelected && styles.selectedText,
        } as const;
        return (
          <Pressable
            key={filter}
            role="radio"
            aria-label={t('filters.nameAndTotal', { name, total })}
            aria-checked={isSelected}
            onPress={() => onChange(filter)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selectedSegment,
              pressed && { opacity: OPACITY.pressed },
            ]}
          >
            <AppText variant="heading" {...textProps}>
              {t('filters.total', { total })}
            </AppText>
            <AppText variant="caption" {...textProps}>
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET_SIZES.large,
    minHeight: TARGET_SIZES.large,
    padding: SPACING.xs,
    borderRadius: RADII.row,
  },
  selectedSegment: { backgroundColor: palette.primary.fill },
  selectedText: { color: palette.primary.onFill },
}));
