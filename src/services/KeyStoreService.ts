/** Holds the database key in the keychain. */
export interface KeyStoreService {
  /** Resolves null only when there is no key. A keychain failure rejects. */
  readKey(): Promise<Uint8Array | null>;
  writeKey(key: Uint8Array): Promise<void>;
  deleteKey(): Promise<void>;
}
