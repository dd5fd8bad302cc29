import { useNavigation } from '@react-navigation/native';
import { LOCATION_LEVELS, type LocationSummary } from '@reagentry/domain';
import { useEffect } from 'react';
import { getCurrentLocation, setCurrentLocation } from '../stores/currentLocationStore';
import { useLocationPickerStore } from '../stores/locationPickerStore';
import { useLocationBrowser, type LocationBrowser } from './useLocationBrowser';

interface LocationChoice {
  title: string;
  browser: LocationBrowser;
  /** True if pressing a listed location chooses it instead of opening it. */
  isDeepestLevel: boolean;
  /** The browser's parent location, if its level can be chosen. */
  choosableParent: LocationSummary | undefined;
  chooseLocation: (location: LocationSummary) => void;
}

/** The Location Picker screen's side of a `pickLocation` call. */
export function useLocationChoice(): LocationChoice {
  const navigation = useNavigation();
  const request = useLocationPickerStore((state) => state.request);
  if (!request) throw new Error('LocationPicker must be opened through pickLocation()');

  const maxDepth = Math.max(...request.levels.map((level) => LOCATION_LEVELS.indexOf(level)));
  const browser = useLocationBrowser(getCurrentLocation().slice(0, maxDepth));
  const { ancestors, parent } = browser;

  useEffect(
    () => navigation.addListener('beforeRemove', () => request.resolve(null)),
    [navigation, request],
  );

  return {
    title: request.title,
    browser,
    isDeepestLevel: ancestors.length === maxDepth,
    choosableParent: parent && request.levels.includes(parent.level) ? parent : undefined,
    chooseLocation: (location) => {
      setCurrentLocation(ancestors);
      request.resolve(location);
      navigation.goBack();
    },
  };
}
