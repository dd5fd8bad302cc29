import {
  productWithoutSdsSchema,
  sdsLibraryEntrySchema,
  type ProductWithoutSds,
  type SdsLibraryEntry,
} from '@reagentry/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidateResources } from '../services/invalidateResources';
import { removeSheet } from '../services/sds';
import { usePagedList, type PagedQuery } from './usePagedList';

export function useLibraryEntries(searchText: string): PagedQuery<SdsLibraryEntry> {
  return usePagedList({
    queryKey: ['sds-documents'],
    path: '/sds-documents',
    query: { q: searchText || undefined },
    itemSchema: sdsLibraryEntrySchema,
    keepPreviousItems: true,
  });
}

export function useProductsWithoutSds(): PagedQuery<ProductWithoutSds> {
  return usePagedList({
    queryKey: ['sds-documents'],
    path: '/products/without-sds',
    itemSchema: productWithoutSdsSchema,
  });
}

export function useRemoveSheet(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: removeSheet,
    onSettled: () => invalidateResources('sds-documents'),
  });
}
