import { LOCATION_LEVELS, type LocationSummary } from '@reagentry/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton } from '..';
import { useLocationPicker } from '../../hooks/useLocationPicker';
import { SPACING } from '../../theme';

interface FilterBarProps {
  location: LocationSummary | null;
  onLocationChange: (location: LocationSummary | null) => void;
  /** The status chips. The location filter wraps below them if it does not fit beside them. */
  children: ReactNode;
}

export function FilterBar({ location, onLocationChange, children }: FilterBarProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { pickLocation } = useLocationPicker();
  const name = location?.name ?? t('locationFilter.all');

  async function changeLocation(): Promise<void> {
    const choice = await pickLocation({ title: t('locationFilter.pick'), levels: LOCATION_LEVELS });
    if (choice) onLocationChange(choice);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>{children}</View>
      <View style={styles.location}>
        <Chip
          role="button"
          icon="location-outline"
          label={name}
          accessibilityLabel={t('locationFilter.label', { name })}
          isSelected={location !== null}
          onPress={() => void changeLocation()}
        />
        {location && (
          <IconButton
            icon="close"
            variant="secondary"
            label={t('locationFilter.clear')}
            onPress={() => onLocationChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chips: { flexGrow: 1, maxWidth: '100%' },
  location: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
