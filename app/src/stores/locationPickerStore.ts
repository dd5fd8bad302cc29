import type { LocationLevel, LocationSummary } from '@reagentry/domain';
import { create } from 'zustand';

export interface LocationPickerOptions {
  title: string;
  /** The levels that can be chosen. The picker drills no deeper than the deepest of them. */
  levels: readonly LocationLevel[];
}

export interface LocationRequest extends LocationPickerOptions {
  /** Only the first call has an effect. */
  resolve: (location: LocationSummary | null) => void;
}

/** Holds the latest request, since route params must be serializable and `resolve` is not. */
export const useLocationPickerStore = create<{ request: LocationRequest | null }>(() => ({
  request: null,
}));

/** Starts a request, and resolves an unanswered previous one with null. */
export function requestLocation(options: LocationPickerOptions): Promise<LocationSummary | null> {
  useLocationPickerStore.getState().request?.resolve(null);
  return new Promise((resolve) => {
    useLocationPickerStore.setState({ request: { ...options, resolve } });
  });
}
