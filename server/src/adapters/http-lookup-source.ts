import { LIMITS, type ProductDetails } from '@reagentry/domain';
import { LRUCache } from 'lru-cache';
import type { HttpSourceSettings } from '../config/settings';
import type { LookupSource } from '../lookup/lookup-source';
import { JsonSource } from './json-source';

const TIMEOUT_MS = 3000;
const CACHE_SIZE = 10_000;
const CACHE_TTL_MS = 24 * 60 * 60 * 1000;

/** The source at `LOOKUP_URL`. It caches hits, and concurrent lookups of a code share a request. */
export function createHttpLookupSource(
  settings: HttpSourceSettings,
  trustedHosts: readonly string[],
): LookupSource {
  const source = new JsonSource(settings, trustedHosts, TIMEOUT_MS);

  function parseReply(reply: unknown): ProductDetails | undefined {
    if (reply === null) return undefined;
    const readText = (field: keyof ProductDetails): string | null =>
      source.readText(reply, field)?.slice(0, LIMITS.nameLength) ?? null;

    const name = readText('name');
    if (name) {
      return {
        name,
        size: readText('size') ?? '',
        manufacturer: readText('manufacturer') ?? '',
        partNumber: readText('partNumber'),
      };
    }
    // A service with mapped fields wraps a miss in its usual envelope, such as `{"items": []}`.
    const hasEnvelope = settings.fields.name !== undefined;
    if (typeof reply === 'object' && (hasEnvelope || Object.keys(reply).length === 0)) {
      return undefined;
    }
    throw new Error('Source reply has no text in field=name');
  }

  // The cache stores neither an undefined result nor a rejection.
  const cache = new LRUCache<string, ProductDetails>({
    max: CACHE_SIZE,
    ttl: CACHE_TTL_MS,
    fetchMethod: async (barcode) => parseReply(await source.fetchReply({ barcode })),
  });
  return { lookup: async (barcode) => (await cache.fetch(barcode)) ?? null };
}
