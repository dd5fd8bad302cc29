import type { LocationSummary } from '@reagentry/domain';
import { createStore } from 'zustand/vanilla';
import { authStore } from '../services/authState';

/**
 * Where the user last chose a location, as the path from the site down. The picker reopens there,
 * which makes the next shelf of a room one tap away.
 */
const currentLocationStore = createStore<{ ancestors: LocationSummary[] }>(() => ({
  ancestors: [],
}));

export function getCurrentLocation(): LocationSummary[] {
  return currentLocationStore.getState().ancestors;
}

export function setCurrentLocation(ancestors: LocationSummary[]): void {
  currentLocationStore.setState({ ancestors });
}

authStore.subscribe(({ credentials }) => {
  if (credentials === null) setCurrentLocation([]);
});
