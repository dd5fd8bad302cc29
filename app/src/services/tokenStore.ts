/** Persists one value: the access token, serialized together with the user it belongs to. */
export interface TokenStore {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}
