import { useFocusEffect } from '@react-navigation/native';
import {
  LOCATION_LEVELS,
  locationSchema,
  type Location,
  type LocationLevel,
  type LocationSummary,
} from '@reagentry/domain';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { usePagedList, type PagedQuery } from './usePagedList';

export interface LocationBrowser {
  /** The path from the site down to `parent`. */
  ancestors: LocationSummary[];
  /** The location whose children are listed, or undefined while the sites are. */
  parent: LocationSummary | undefined;
  /** The level of the listed locations. */
  level: LocationLevel;
  query: PagedQuery<Location>;
  openLocation: (location: LocationSummary) => void;
  /** Keeps only the first `depth` ancestors. */
  goToDepth: (depth: number) => void;
  /** Undefined while the sites are listed. */
  goUp: (() => void) | undefined;
}

/** The drill-down state shared by the Location Picker and Admin › Locations. */
export function useLocationBrowser(initialAncestors: LocationSummary[] = []): LocationBrowser {
  const [ancestors, setAncestors] = useState(initialAncestors);
  const parent = ancestors.at(-1);
  const level = LOCATION_LEVELS[ancestors.length] ?? 'shelf';
  const query = usePagedList({
    queryKey: ['locations'],
    path: '/locations',
    query: parent ? { parentId: parent.id } : { level },
    itemSchema: locationSchema,
  });

  const goUp = useCallback(() => setAncestors((current) => current.slice(0, -1)), []);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !parent) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goUp();
        return true;
      });
      return () => subscription.remove();
    }, [parent, goUp]),
  );

  return {
    ancestors,
    parent,
    level,
    query,
    openLocation: (location) => setAncestors([...ancestors, location]),
    goToDepth: (depth) => setAncestors(ancestors.slice(0, depth)),
    goUp: parent && goUp,
  };
}
