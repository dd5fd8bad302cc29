import { useIsFocused } from '@react-navigation/native';
import {
  containerEventSchema,
  containerSchema,
  type Container,
  type ContainerEvent,
  type ContainerQuery,
} from '@reagentry/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchContainer, getContainerQueryKey } from '../services/containers';
import { usePagedList, type PagedQuery } from './usePagedList';

// Each query is enabled only while its screen is focused, so it refetches on coming back.

export function useContainerSearch(query: ContainerQuery): PagedQuery<Container> {
  return usePagedList({
    queryKey: ['containers'],
    path: '/containers',
    query,
    itemSchema: containerSchema,
    keepPreviousItems: true,
    enabled: useIsFocused(),
  });
}

export function useContainer(containerId: string): UseQueryResult<Container> {
  return useQuery({
    queryKey: getContainerQueryKey(containerId),
    queryFn: ({ signal }) => fetchContainer(containerId, signal),
    enabled: useIsFocused(),
  });
}

export function useContainerHistory(containerId: string): PagedQuery<ContainerEvent> {
  return usePagedList({
    queryKey: ['containers'],
    path: `/containers/${containerId}/history`,
    itemSchema: containerEventSchema,
    enabled: useIsFocused(),
  });
}
