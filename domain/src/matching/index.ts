export { foldText } from './foldText';
export { findKnownManufacturer, getManufacturerKey } from './manufacturer';
export { getArticleKey, getPartNumberKey } from './partNumber';
export { getExactLookupKeys, getProductLookupKeys, getSheetIndexKeys } from './indexKeys';
export { LISTED_NAME_SEPARATOR } from './listedProducts';
export { matchSheet, type SheetVerdict } from './matchSheet';
export { removeDoubtfulMatches } from './removeDoubtfulMatches';
export { rankSheets, type RankableSheet } from './rankSheets';
export { createEmptyFacts, type MatchableProduct, type SheetFacts } from './sheetFacts';
