export { decodeLabel } from './decodeLabel';
export type { DecodedLabel } from './decodedLabel';
export { computeCheckDigit, isInStoreGtin, parseGtin, toShortestGtin } from './gtin';
export { getProductKey, getProductKeys } from './productKeys';
export { hasWrongCheckDigit } from './retail';
