import { useNavigation } from '@react-navigation/native';
import type { LocationSummary } from '@reagentry/domain';
import { useCallback } from 'react';
import { requestLocation, type LocationPickerOptions } from '../stores/locationPickerStore';

interface LocationPicker {
  /** Opens the Location Picker, and resolves with the choice, or with null if it is closed. */
  pickLocation: (options: LocationPickerOptions) => Promise<LocationSummary | null>;
}

export function useLocationPicker(): LocationPicker {
  const navigation = useNavigation();
  const pickLocation = useCallback(
    (options: LocationPickerOptions) => {
      const choice = requestLocation(options);
      navigation.navigate('LocationPicker');
      return choice;
    },
    [navigation],
  );
  return { pickLocation };
}
