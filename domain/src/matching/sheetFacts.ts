/** What the reader found in a PDF. It is plain JSON, and typically under 3 kB. */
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
  /** The texts of section 1 and the page margins in which a brand or a division may be named. */
  mentions: string[];
  /** Further trade names of the product. */
  otherNames: string[];
  /** Chemical synonyms, which may name the solute and not the product. */
  synonyms: string[];
  /** Further codes in the identification section and the page margins. Some are part numbers. */
  otherNumbers: string[];
  /** What the sheet says that the product is, or is for. */
  uses: string[];
  /** The product's physical form and color. */
  appearance: string;
  /** The distinct words of the identification and composition sections, separated by spaces. */
  keywords: string;
  /** True if the composition lists several substances, or one that is diluted. */
  isMixture: boolean;
}

/** Returns the facts of a document without readable text. */
export function createEmptyFacts({
  readerVersion,
  pageCount,
}: Pick<SheetFacts, 'readerVersion' | 'pageCount'>): SheetFacts {
  return {
    readerVersion,
    isSds: null,
    manufacturer: null,
    productName: null,
    partNumbers: [],
    revisionDate: null,
    language: null,
    signalWord: null,
    pageCount,
    textFingerprint: null,
    brand: null,
    otherManufacturers: [],
    mentions: [],
    otherNames: [],
    synonyms: [],
    otherNumbers: [],
    uses: [],
    appearance: '',
    keywords: '',
    isMixture: false,
  };
}

/** Returns every company, brand and web domain that `sheet` names as its supplier. */
export function getSheetCompanies(sheet: SheetFacts): string[] {
  return [sheet.manufacturer, sheet.brand, ...sheet.otherManufacturers].flatMap(
    (name) => name ?? [],
  );
}

export function getAllSheetNames({ productName, otherNames, synonyms }: SheetFacts): string[] {
  return [productName ?? '', ...otherNames, ...synonyms];
}

/** The fields of a product that decide which sheets fit it. */
export interface MatchableProduct {
  manufacturer: string;
  name: string;
  partNumber: string | null;
}
