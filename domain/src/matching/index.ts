export { foldText } from './foldText';
export { findKnownManufacturer, getManufacturerKey, isSameManufacturer } from './manufacturer';
export { getArticleKey, getPartNumberKey } from './partNumber';
