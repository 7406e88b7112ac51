import { isDiskFullError } from '../errors/errorCauses';

export type SyncProblem =
  | 'accessRevoked'
  | 'driveFull'
  /** The drive is offline, did not respond in time or failed for an unknown reason. */
  | 'unavailable'
  | 'fileDamaged'
  | 'fileTooLarge'
  | 'wrongKey'
  | 'newerVersion'
  /** This device's own file is no longer in the directory. */
  | 'cloudCopyMissing'
  | 'removalFailed'
  | 'diskFull'
  /** The local database rejected a write for another reason. */
  | 'saveFailed';

export class SyncError extends Error {
  override name = 'SyncError';

  constructor(
    readonly problem: SyncProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Every failure of the drive or of a file is a `SyncError`, so any other error is the database's. */
export function getSyncProblem(error: unknown): SyncProblem {
  if (error instanceof SyncError) {
    return error.problem;
  }
  return isDiskFullError(error) ? 'diskFull' : 'saveFailed';
}

/** A later sync may succeed unaided. A file reads as damaged while the drive is still copying it. */
export function isTransientProblem(problem: SyncProblem): boolean {
  return problem === 'unavailable' || problem === 'fileDamaged';
}
