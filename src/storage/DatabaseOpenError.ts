export type DatabaseOpenFailure =
  /** The database exists but the keychain has no key for it. */
  | 'keyMissing'
  /** No row decrypts with the key. */
  | 'undecryptable'
  | 'keychainUnavailable'
  | 'diskFull'
  | 'storageUnavailable'
  | 'newerVersion';

export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';

  constructor(
    readonly failure: DatabaseOpenFailure,
    options?: ErrorOptions,
  ) {
    super(`database could not be opened: ${failure}`, options);
  }
}
