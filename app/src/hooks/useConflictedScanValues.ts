import { productSchema } from '@reagentry/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchApi } from '../services/api';
import type { FieldSource } from '../services/product/containerForm';
import { useQueuedScan } from './useScanQueue';

/** Returns what was entered for the scan `scanId`, or null while its product is being fetched. */
export function useConflictedScanValues(scanId: string | undefined): FieldSource | null {
  // The first value is kept, because saving removes the scan from the queue.
  const [record] = useState(useQueuedScan(scanId));
  const productId = record?.scan.productId;
  const { data: storedProduct, isFetched } = useQuery({
    queryKey: ['products', productId],
    queryFn: productId
      ? ({ signal }) => fetchApi({ path: `/products/${productId}`, signal }, productSchema)
      : skipToken,
  });

  if (!record) return {};
  if (productId && !isFetched) return null;
  const { product, lot, expiry } = record.scan;
  const previewValues = { name: record.preview?.productName, size: record.preview?.size };
  return { ...(product ?? storedProduct ?? previewValues), lot, expiry };
}
