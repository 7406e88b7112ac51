export type BackupErrorCode =
  | 'empty'
  | 'notBackup'
  /** It starts as a backup but is not valid JSON. */
  | 'truncated'
  /** It is valid JSON, but a field fails validation. */
  | 'invalidField'
  | 'newerVersion'
  | 'tooLarge';

/** A file that cannot be restored. `code` selects the message that the user sees. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    /** For `invalidField`, its location, such as `records[3].value.name`. */
    readonly fieldPath = '',
  ) {
    super(`backup was rejected with code "${code}" ${fieldPath}`.trim());
  }
}
