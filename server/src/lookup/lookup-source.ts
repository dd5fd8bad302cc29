export interface SourceProduct {
  name: string;
  size: string;
  manufacturer: string;
  partNumber: string | null;
}

export interface LookupSource {
  /** Resolves to null for an unknown barcode, and rejects if the source failed. */
  lookup(barcode: string): Promise<SourceProduct | null>;
}
