import { Inject, Injectable, Logger } from '@nestjs/common';
import {
  type DecodedLabel,
  decodeLabel,
  getProductKeys,
  isInStoreGtin,
  type LookupQuery,
  type LookupResponse,
  parseGtin,
  type ProductMatch,
  toShortestGtin,
} from '@reagentry/domain';
import { SERVER_OPTIONS, type ServerOptions } from '../config/server-options';
import { Database } from '../database/database';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { findCatalogMatches } from './catalog-matches';
import { findOrganizationMatches } from './organization-matches';

@Injectable()
export class LookupService {
  private readonly logger = new Logger(LookupService.name);

  constructor(
    private readonly database: Database,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {}

  /** Queries the organization's products, its catalog, then the sources, until one has a match. */
  async lookUpCode(actor: Actor, { code, symbology }: LookupQuery): Promise<LookupResponse> {
    const label = decodeLabel(code, symbology);
    const keys = getProductKeys(code, symbology);
    const storedMatches = await this.findStoredMatches(actor, label, keys);
    const matches =
      storedMatches.length > 0
        ? storedMatches
        : await this.findSourceMatches(getSourceBarcodes(label, keys));

    const { barcode, gtin, manufacturer, partNumber, size, lot, expiry } = label;
    return { barcode, label: { gtin, manufacturer, partNumber, size, lot, expiry }, matches };
  }

  private findStoredMatches(
    actor: Actor,
    label: DecodedLabel,
    keys: string[],
  ): Promise<ProductMatch[]> {
    return this.database.runTransaction(actor, async (manager) => {
      const matches = await findOrganizationMatches(manager, actor.orgId, label, keys);
      return matches.length > 0 ? matches : findCatalogMatches(manager, label, keys);
    });
  }

  /** Throws 503 if no source has a match and one failed, as the code may well be known. */
  private async findSourceMatches(barcodes: string[]): Promise<ProductMatch[]> {
    const results = await Promise.allSettled(
      barcodes.flatMap((barcode) =>
        this.options.lookupSources.map((source) => source.lookup(barcode)),
      ),
    );
    const matches: ProductMatch[] = [];
    for (const result of results) {
      if (result.status === 'rejected') {
        // Only the message is logged: an HTTP error also holds the request's API key.
        this.logger.warn(`Lookup source failed: ${String(result.reason)}`);
      } else if (result.value) {
        matches.push({ ...result.value, from: 'provider', productId: null, matchedBy: 'barcode' });
      }
    }
    if (matches.length === 0 && results.some(({ status }) => status === 'rejected')) {
      throw new ApiError('source_unreachable');
    }
    return matches;
  }
}

/** Returns the barcodes to send to a source: two for eight typed digits with two readings. */
function getSourceBarcodes(label: DecodedLabel, keys: string[]): string[] {
  if (!label.gtin) return [label.barcode];
  return keys.filter((key) => parseGtin(key) && !isInStoreGtin(key)).map(toShortestGtin);
}
