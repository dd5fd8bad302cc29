/**
 * `credentials` holds the access token, serialized together with the user it belongs to.
 * `pendingRevocations` holds the tokens of ended sign-ins until the server has revoked them.
 */
export type TokenStoreKey = 'credentials' | 'pendingRevocations';

export interface TokenStore {
  readValue(key: TokenStoreKey): Promise<string | null>;
  writeValue(key: TokenStoreKey, value: string): Promise<void>;
  deleteValue(key: TokenStoreKey): Promise<void>;
}
