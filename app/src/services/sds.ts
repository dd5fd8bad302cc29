import {
  sdsResultSchema,
  sdsUploadResultSchema,
  type SdsMatch,
  type SdsResult,
  type SdsUploadResult,
} from '@reagentry/domain';
import { getLocales } from 'expo-localization';
import { fetchApi, ignoredBodySchema } from './api';
import type { ApiUpload } from './apiClient';

export const PDF_MIME_TYPES = ['application/pdf'];

/** A first search waits for the server to download and read each source's sheets. */
const SEARCH_TIMEOUT_MS = 120_000;

export function fetchProductSds(productId: string, signal: AbortSignal): Promise<SdsResult> {
  const headers = { 'Accept-Language': getLocales()[0].languageTag };
  return fetchApi(
    { path: `/products/${productId}/sds`, headers, timeoutMs: SEARCH_TIMEOUT_MS, signal },
    sdsResultSchema,
  );
}

export async function sendSdsDecision(
  productId: string,
  decision: 'accept' | 'reject',
  { documentUrl, documentId }: SdsMatch,
): Promise<void> {
  const path = `/products/${productId}/sds/${decision}`;
  await fetchApi({ method: 'POST', path, body: { documentUrl, documentId } }, ignoredBodySchema);
}

export function uploadSheet(upload: ApiUpload, signal?: AbortSignal): Promise<SdsUploadResult> {
  return fetchApi(
    { method: 'POST', path: '/sds-documents', upload, signal },
    sdsUploadResultSchema,
  );
}

export async function removeSheet(documentId: string): Promise<void> {
  await fetchApi({ method: 'DELETE', path: `/sds-documents/${documentId}` }, ignoredBodySchema);
}
