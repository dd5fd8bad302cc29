import { foldText } from './foldText';
import { findKnownManufacturer } from './manufacturer';
import { memoize } from './memoize';

interface NumberingScheme {
  family: string;
  /** Restricts the scheme to one brand, where the number's shape alone is ambiguous. */
  brand?: string;
  pattern: RegExp;
  /** Replacement string that turns a match of `pattern` into the article key. */
  articleKey: string;
}

/** Catalogs whose pack code has no unit. The first matching scheme applies. */
const NUMBERING_SCHEMES: NumberingScheme[] = [
  // The dot keeps Merck's 1.02066 apart from Sigma-Aldrich's 102066.
  { family: 'merck', pattern: /^([1-9])[.-]?(\d{5})[.-]?\d{4}$/, articleKey: '$1.$2' },
  { family: 'merck', pattern: /^([1-9])\.(\d{5})(?:-.+)?$/, articleKey: '$1.$2' },
  { family: 'merck', brand: 'merck', pattern: /^([18])(\d{5})$/, articleKey: '$1.$2' },
  // The AC prefix keeps Acros's 42392 apart from Alfa Aesar's 42392.
  { family: 'thermofisher', pattern: /^(?:AC-?)?(\d{5})[.-]?\d{4}$/, articleKey: 'AC$1' },
  { family: 'thermofisher', brand: 'acros', pattern: /^(\d{5})$/, articleKey: 'AC$1' },
  // Alfa Aesar: L13285.22, 010336.A1, and AAL1328522 in Fisher's catalog.
  { family: 'thermofisher', pattern: /^0?([A-Z]?\d{5})[.-][A-Z\d]{2}$/, articleKey: '$1' },
  { family: 'thermofisher', pattern: /^AA([A-Z]?\d{5})-?[A-Z\d]{2}$/, articleKey: '$1' },
  // Fisher Chemical: A144-212, A144-500LC.
  {
    family: 'thermofisher',
    pattern: /^([A-Z]{1,2})-?(\d{1,4}[A-Z]{0,2})-\d{1,3}[A-Z]{0,3}$/,
    articleKey: '$1$2',
  },
  { family: 'carlroth', pattern: /^([A-Z\d]{4})\.\d{1,2}$/, articleKey: '$1' },
  // VWR Chemicals: 20821.330. J.T. Baker: 9006-03, JT9006-3.
  { family: 'avantor', pattern: /^(\d{5})\.\d{3}[A-Z]?$/, articleKey: '$1' },
  { family: 'avantor', pattern: /^(?:JT)?([A-Z\d]\d{3})-\d{1,2}$/, articleKey: '$1' },
  { family: 'applichem', pattern: /^(A\d{4}|\d{6})[.,]\d{4}$/, articleKey: '$1' },
  { family: 'neb', pattern: /^([A-Z]\d{4})[SLV]$/, articleKey: '$1' },
];

/** What people type before a number: "Cat. No.", "Item #". */
const NUMBER_LABEL =
  /^(?:(?:CAT(?:ALOG(?:UE)?)?|ART|ITEM|PART|REF)\b[\s.-]*(?:N[OR]\b\.?)?)?[\s#:]*/;
/** An amount with its unit, and any packaging codes after it: -250G, -4X2.5L, -1KG-K. */
const PACK_SUFFIX =
  /[-_/](?:\d+X)?\d*[.,]?\d+-?(?:[UΜMK]?G|GM|GR|[UΜM]?L|LT|L[PG]|OZ|LBS?|GAL|PT|QT|EA|PAK|AMP|VL|TAB|KT|SET|RXN|UN|[KM]U)(?:-[A-Z]{1,4})*$/;
const MIN_ARTICLE_LENGTH = 3;

const normalizePartNumber = memoize((partNumber): string =>
  foldText(partNumber)
    .toUpperCase()
    .trim()
    .replace(NUMBER_LABEL, '')
    .replace(/[\s-]+/g, '-'),
);

/**
 * Returns a key that is equal for all spellings of one part number, pack included. Separators are
 * dropped, except the decimal point of a pack size: 2.5L is not 25L.
 */
export const getPartNumberKey = memoize((partNumber): string => {
  const normalized = normalizePartNumber(partNumber);
  const pack = PACK_SUFFIX.exec(normalized)?.[0] ?? '';
  const article = normalized.slice(0, normalized.length - pack.length);
  return article.replace(/[^\p{L}\p{N}]/gu, '') + pack.replace(',', '.').replace(/[-_/]/g, '');
});

/**
 * Returns a key that is equal for all packs of one article, such as S7653 for S7653-250G. It is
 * unique only together with `getManufacturerKey(manufacturer)`.
 */
export function getArticleKey(manufacturer: string, partNumber: string): string {
  const normalized = normalizePartNumber(partNumber);
  const known = findKnownManufacturer(manufacturer);
  const scheme = NUMBERING_SCHEMES.find(
    ({ family, brand, pattern }) =>
      family === known?.family && (!brand || brand === known.brand) && pattern.test(normalized),
  );
  if (scheme) return normalized.replace(scheme.pattern, scheme.articleKey);
  const article = normalized.replace(PACK_SUFFIX, '');
  return getPartNumberKey(article.length >= MIN_ARTICLE_LENGTH ? article : normalized);
}

/**
 * Returns the key of `partNumber` without its last segment, or the whole key if too little would
 * remain. That segment may be a pack or a variant, so equal stems alone prove nothing.
 */
export function getPartNumberStem(partNumber: string): string {
  const stem = getPartNumberKey(normalizePartNumber(partNumber).replace(/[-._/][^-._/]+$/, ''));
  return stem.length > MIN_ARTICLE_LENGTH && /\d/.test(stem) ? stem : getPartNumberKey(partNumber);
}
