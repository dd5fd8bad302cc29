/** What the reader found in a PDF. It is plain JSON, and typically under 1 kB. */
export interface SheetFacts {
  /** The version of the rules that found these facts. */
  readerVersion: number;
  /** Null if the PDF has no readable text. */
  isSds: boolean | null;
  manufacturer: string | null;
  productName: string | null;
  partNumbers: string[];
  /** ISO 8601 date. */
  revisionDate: string | null;
  /** ISO 639-1 code. */
  language: string | null;
  signalWord: 'Danger' | 'Warning' | null;
  pageCount: number;
  /** SHA-256 (hex) of the text without its print dates. Null if there is no readable text. */
  textFingerprint: string | null;
  /** The catalog that `partNumbers` belong to, where the sheet has a Brand field. */
  brand: string | null;
  /** Further companies and web domains in the identification section. */
  otherManufacturers: string[];
  /** Further trade names of the product. */
  otherNames: string[];
  /** Chemical synonyms, which may name the solute and not the product. */
  synonyms: string[];
  /** The sheet's own numbers, which some manufacturers also use as part numbers. */
  documentNumbers: string[];
}

/** The fields of a product that decide which sheets fit it. */
export interface MatchableProduct {
  manufacturer: string;
  name: string;
  partNumber: string | null;
}
