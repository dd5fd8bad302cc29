import type { ProductDetails } from '@reagentry/domain';

export interface LookupSource {
  /** Resolves to null for an unknown barcode, and rejects if the source failed. */
  lookup(barcode: string): Promise<ProductDetails | null>;
}
