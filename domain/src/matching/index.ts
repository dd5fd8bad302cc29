export { foldText } from './foldText';
export { findKnownManufacturer, getManufacturerKey } from './manufacturer';
export { getArticleKey, getPartNumberKey } from './partNumber';
export { getExactLookupKeys, getProductLookupKeys, getSheetIndexKeys } from './indexKeys';
export { matchSheet, type SheetVerdict } from './matchSheet';
export { removeDoubtfulMatches } from './removeDoubtfulMatches';
export { rankSheets, type RankableSheet } from './rankSheets';
export { createEmptyFacts, type MatchableProduct, type SheetFacts } from './sheetFacts';
