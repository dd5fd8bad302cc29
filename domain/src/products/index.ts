export { type ExpiryParseResult, parseExpiry } from './expiry';
export { getProductArticleKey, getProductIdentity } from './identity';
export { matchesLabel } from './labelMatch';
