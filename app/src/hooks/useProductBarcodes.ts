import {
  getProductKey,
  productBarcodeSchema,
  type Product,
  type ProductBarcode,
} from '@reagentry/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchApi, ignoredBodySchema } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import { usePagedList } from './usePagedList';

/** Returns the barcodes that find `product`, other than its own. */
export function useOtherBarcodes(product: Product): ProductBarcode[] {
  const { data } = usePagedList({
    queryKey: ['products', product.id, 'barcodes'],
    path: `/products/${product.id}/barcodes`,
    itemSchema: productBarcodeSchema,
  });
  const ownKey = product.barcode && getProductKey(product.barcode);
  const barcodes = data?.pages.flatMap((page) => page.items) ?? [];
  return barcodes.filter(({ barcode }) => getProductKey(barcode) !== ownKey);
}

export function useUnlinkBarcode(productId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (barcodeId) =>
      fetchApi(
        { method: 'DELETE', path: `/products/${productId}/barcodes/${barcodeId}` },
        ignoredBodySchema,
      ),
    onSuccess: () => invalidateResources('products'),
  });
}
