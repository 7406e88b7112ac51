export type BackupErrorCode =
  | 'empty'
  | 'notUtf8'
  | 'notBackup'
  /** It starts as a backup but is not valid JSON. */
  | 'truncated'
  /** It is valid JSON, but a field fails validation. */
  | 'invalidField'
  /** A record names a profile or medication that the backup lacks. */
  | 'missingOwner'
  | 'newerVersion'
  | 'tooLarge';

/** A file that cannot be restored. `code` selects the message that the user sees. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    /** Where the problem is, such as `records[3]`. The user never sees it. */
    readonly fieldPath = '',
  ) {
    super(`backup was rejected with code "${code}" ${fieldPath}`.trim());
  }
}
