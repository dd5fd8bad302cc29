import {
  productSchema,
  type Approval,
  type Product,
  type ProductInput,
  type ProductRejection,
} from '@reagentry/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { i18n } from '../i18n';
import { fetchApi } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { usePagedList, type PagedQuery } from './usePagedList';

export function useProductList(approval: Approval, searchText = ''): PagedQuery<Product> {
  return usePagedList({
    queryKey: ['products'],
    path: '/products',
    query: { approval, q: searchText || undefined },
    itemSchema: productSchema,
    keepPreviousItems: searchText !== '',
  });
}

/** Never cached, because a form that started from stale values would save them back. */
export function useEditableProduct(productId: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: ['products', productId, 'editable'],
    queryFn: ({ signal }) => fetchApi({ path: `/products/${productId}`, signal }, productSchema),
    gcTime: 0,
  });
}

async function reportProductChange(
  change: 'approved' | 'rejected' | 'saved',
  { name }: Product,
): Promise<void> {
  await invalidateResources('products', 'containers', 'sessions');
  showNotice({
    tone: change === 'rejected' ? 'neutral' : 'success',
    message: i18n.t(`admin:approvals.notices.${change}`, { name }),
  });
}

export function useApproveProduct(productId: string): UseMutationResult<Product, Error, void> {
  return useMutation({
    mutationFn: () =>
      fetchApi({ method: 'POST', path: `/products/${productId}/approve` }, productSchema),
    onSuccess: (product) => reportProductChange('approved', product),
    onError: (error) => showErrorNotice(error),
  });
}

export function useRejectProduct(
  productId: string,
): UseMutationResult<Product, Error, ProductRejection> {
  return useMutation({
    mutationFn: (body) =>
      fetchApi({ method: 'POST', path: `/products/${productId}/reject`, body }, productSchema),
    onSuccess: (product) => reportProductChange('rejected', product),
  });
}

export function useUpdateProduct(
  productId: string,
): UseMutationResult<Product, Error, ProductInput> {
  return useMutation({
    mutationFn: (body) =>
      fetchApi({ method: 'PATCH', path: `/products/${productId}`, body }, productSchema),
    onSuccess: (product) => reportProductChange('saved', product),
  });
}
