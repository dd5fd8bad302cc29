import type { LocationInput, LocationUpdate } from '@reagentry/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchApi, ignoredBodySchema } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import { setCurrentLocation } from '../stores/currentLocationStore';

/** Refreshes everything that holds the name of a location. */
function refreshLocationNames(): Promise<void> {
  setCurrentLocation([]);
  return invalidateResources('locations', 'sessions', 'containers');
}

export function useCreateLocation(): UseMutationResult<unknown, Error, LocationInput> {
  return useMutation({
    mutationFn: (body) => fetchApi({ method: 'POST', path: '/locations', body }, ignoredBodySchema),
    onSuccess: () => invalidateResources('locations'),
  });
}

export function useRenameLocation(
  locationId: string,
): UseMutationResult<unknown, Error, LocationUpdate> {
  return useMutation({
    mutationFn: (body) =>
      fetchApi({ method: 'PATCH', path: `/locations/${locationId}`, body }, ignoredBodySchema),
    onSuccess: refreshLocationNames,
  });
}

export function useDeleteLocation(locationId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      fetchApi({ method: 'DELETE', path: `/locations/${locationId}` }, ignoredBodySchema),
    onSuccess: refreshLocationNames,
  });
}
