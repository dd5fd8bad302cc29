import type { SdsMatch, SdsResult } from '@reagentry/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isOfflineError } from '../services/apiResult';
import { invalidateResources } from '../services/invalidateResources';
import { queryClient } from '../services/queryClient';
import { fetchProductSds, sendSdsDecision } from '../services/sds';
import { showErrorNotice } from '../stores/noticeStore';

export type SheetMutation = UseMutationResult<void, Error, SdsMatch>;

function getQueryKey(productId: string): string[] {
  return ['sds', productId];
}

/** Never cached, because someone else may have rejected the cached sheet since. */
export function useProductSds(productId: string): UseQueryResult<SdsResult> {
  return useQuery({
    queryKey: getQueryKey(productId),
    queryFn: ({ signal }) => fetchProductSds(productId, signal),
    gcTime: 0,
  });
}

/** Drops the current sheet before searching, so that a failed search cannot leave it on screen. */
export function restartSdsSearch(productId: string): void {
  void queryClient.resetQueries({ queryKey: getQueryKey(productId) });
  void invalidateResources('sds-documents');
}

export function useRejectSheet(productId: string): SheetMutation {
  return useMutation({
    mutationFn: (match) => sendSdsDecision(productId, 'reject', match),
    onSuccess: () => restartSdsSearch(productId),
    onError: (error) => showErrorNotice(error),
  });
}

export function useAcceptSheet(productId: string): SheetMutation {
  return useMutation({
    mutationFn: (match) => sendSdsDecision(productId, 'accept', match),
    onSuccess: () => invalidateResources('sds', 'sds-documents'),
    onError: (error) => {
      showErrorNotice(error);
      // A refusal means that someone else has rejected this sheet or accepted another.
      if (!isOfflineError(error)) restartSdsSearch(productId);
    },
  });
}
