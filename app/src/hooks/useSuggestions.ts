import { LIMITS, type ProductMatch } from '@reagentry/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchManufacturerSuggestions,
  fetchProductSuggestions,
} from '../services/product/productApi';
import { useDebouncedValue } from './useDebouncedValue';

const MIN_QUERY_LENGTH = 2;

/** Suggestions are optional, so a failed request yields none and reports nothing. */
function useSuggestions<Item>(
  queryName: string,
  text: string,
  fetchItems: (query: string, signal: AbortSignal) => Promise<Item[]>,
): Item[] {
  const query = useDebouncedValue(text.trim().slice(0, LIMITS.nameLength));
  const isEnabled = text !== '' && query.length >= MIN_QUERY_LENGTH;
  const { data = [] } = useQuery({
    queryKey: ['products', queryName, query],
    queryFn: ({ signal }) => fetchItems(query, signal),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled ? data : [];
}

export function useProductSuggestions(text: string): ProductMatch[] {
  return useSuggestions('suggestions', text, fetchProductSuggestions);
}

export function useManufacturerSuggestions(text: string): string[] {
  const manufacturers = useSuggestions('manufacturers', text, fetchManufacturerSuggestions);
  return manufacturers.filter((manufacturer) => manufacturer !== text);
}
