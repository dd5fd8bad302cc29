import {
  containerSchema,
  createPageSchema,
  type Container,
  type ContainerMove,
} from '@reagentry/domain';
import { fetchApi } from './api';
import { invalidateResources } from './invalidateResources';
import { queryClient } from './queryClient';

export function getContainerQueryKey(containerId: string): string[] {
  return ['containers', containerId];
}

/** Lets Container Detail show `container` at once, while it fetches the current one. */
export function cacheContainer(container: Container): void {
  queryClient.setQueryData(getContainerQueryKey(container.id), container);
}

export function fetchContainer(containerId: string, signal: AbortSignal): Promise<Container> {
  return fetchApi({ path: `/containers/${containerId}`, signal }, containerSchema);
}

export async function findContainerBySerial(serial: string): Promise<Container | undefined> {
  const request = { path: '/containers', query: { q: serial } };
  const { items } = await fetchApi(request, createPageSchema(containerSchema));
  return items.find((container) => container.serial === serial);
}

export function moveContainer(containerId: string, move: ContainerMove): Promise<Container> {
  return postContainerChange(`/containers/${containerId}/move`, move);
}

export function disposeContainer(containerId: string): Promise<Container> {
  return postContainerChange(`/containers/${containerId}/dispose`);
}

/** `locationId` is required only if the container's own location was deleted. */
export function restoreContainer(containerId: string, locationId?: string): Promise<Container> {
  return postContainerChange(`/containers/${containerId}/restore`, { locationId });
}

async function postContainerChange(path: string, body?: unknown): Promise<Container> {
  const container = await fetchApi({ method: 'POST', path, body }, containerSchema);
  cacheContainer(container);
  void invalidateResources('containers', 'sessions');
  return container;
}
