export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The Keychain or Keystore, for stream keys and tokens. Android rejects an empty value. */
export interface SecureStorage extends KeyValueStorage {
  getAllKeys(): Promise<string[]>;
}
