export interface SdsLink {
  url: string;
  source: string;
  revisionDate: string | null;
}

export interface SdsSource {
  /** `query` is a part number or a product name. Rejects if the source failed. */
  search(manufacturer: string, query: string): Promise<SdsLink[]>;
}
