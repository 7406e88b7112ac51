/** `staged` is the key of a database that is about to replace the current one, or just has. */
export type KeyName = 'current' | 'staged';

/** Holds the database keys in the keychain. `name` defaults to `current`. */
export interface KeyStoreService {
  /** Resolves null only when there is no key. A keychain failure rejects. */
  readKey(name?: KeyName): Promise<Uint8Array | null>;
  writeKey(key: Uint8Array, name?: KeyName): Promise<void>;
  deleteKey(name?: KeyName): Promise<void>;
}
