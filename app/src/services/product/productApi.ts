import {
  lookupResponseSchema,
  manufacturerSuggestionsSchema,
  productSuggestionsSchema,
  type LookupQuery,
  type ProductMatch,
} from '@reagentry/domain';
import { fetchApi } from '../api';

/** The server gives a source 3 s. A longer wait means that the server itself is out of reach. */
const LOOKUP_TIMEOUT_MS = 8000;

export async function fetchMatches(
  query: LookupQuery,
  signal: AbortSignal,
): Promise<ProductMatch[]> {
  const request = { path: '/products/lookup', query, signal, timeoutMs: LOOKUP_TIMEOUT_MS };
  return (await fetchApi(request, lookupResponseSchema)).matches;
}

export async function fetchProductSuggestions(
  q: string,
  signal: AbortSignal,
): Promise<ProductMatch[]> {
  const request = { path: '/products/suggestions', query: { q }, signal };
  return (await fetchApi(request, productSuggestionsSchema)).items;
}

export async function fetchManufacturerSuggestions(
  q: string,
  signal: AbortSignal,
): Promise<string[]> {
  const request = { path: '/products/manufacturers', query: { q }, signal };
  return (await fetchApi(request, manufacturerSuggestionsSchema)).items;
}
