import {
  getProductKey,
  getProductKeys,
  type ProductDetails,
  type ProductMatch,
  type LookupQuery,
} from '@reagentry/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchMatches } from '../services/product/productApi';
import type { ScanQueue } from '../services/scanQueue/scanQueue';
import { useScanQueue } from './useScanQueue';

/** Results stay in memory for a shift, so that a code seen before still fills in offline. */
const CACHE_TIME_MS = 12 * 60 * 60 * 1000;

export type LookupState =
  | { kind: 'idle' }
  | { kind: 'loading' }
  | { kind: 'found'; matches: ProductMatch[] }
  | { kind: 'queued'; details: ProductDetails }
  | { kind: 'unknown' }
  | { kind: 'failed'; error: Error; retry: () => void };

/** Finds the product that an unsent scan on this phone describes for `code`. */
function findQueuedProduct(
  queue: ScanQueue,
  { code, symbology }: LookupQuery,
): ProductDetails | undefined {
  const keys = getProductKeys(code, symbology);
  return queue
    .getRecords()
    .flatMap(({ scan }) => scan.product ?? [])
    .findLast(({ barcode }) => barcode && keys.includes(getProductKey(barcode)));
}

export function useProductLookup(code: LookupQuery | null): LookupState {
  const queue = useScanQueue();
  const queuedDetails = useMemo(() => code && findQueuedProduct(queue, code), [queue, code]);
  const {
    data: matches,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products', 'lookup', code],
    queryFn: code ? ({ signal }) => fetchMatches(code, signal) : skipToken,
    gcTime: CACHE_TIME_MS,
  });

  if (!code) return { kind: 'idle' };
  if (matches?.length) return { kind: 'found', matches };
  if (queuedDetails) return { kind: 'queued', details: queuedDetails };
  if (isFetching) return { kind: 'loading' };
  return error ? { kind: 'failed', error, retry: () => void refetch() } : { kind: 'unknown' };
}
