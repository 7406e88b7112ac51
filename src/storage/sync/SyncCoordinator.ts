import type { SyncChunk } from './SyncFileCodec';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { createTaskQueue } from '../../utils/createTaskQueue';

export type UploadedChunk = SyncChunk & { records: readonly StoredRecord[] };

/** The state of the syncs between two restarts, which are stopped together. */
export type SyncScope = {
  /** Once true, no sync of this scope writes to the drive, the database or the store. */
  isStopped: boolean;
  /** The contents of this device's file, or null if they must be read from the drive. */
  uploadedChunks: readonly UploadedChunk[] | null;
};

export function assertScopeActive(scope: SyncScope): void {
  if (scope.isStopped) {
    throw new Error('sync scope is stopped');
  }
}

/** Holds the in-memory sync state of one store. */
export class SyncCoordinator {
  readonly enqueueSync = createTaskQueue();
  /** The drive writes that have not settled, those of stopped scopes included. */
  readonly pendingWrites = new Set<Promise<void>>();
  private scope: SyncScope = { isStopped: false, uploadedChunks: null };

  getScope(): SyncScope {
    return this.scope;
  }

  stopScope(): void {
    this.scope.isStopped = true;
  }

  /** Stops the current scope and returns its replacement. */
  restartScope(): SyncScope {
    this.stopScope();
    this.scope = { isStopped: false, uploadedChunks: null };
    return this.scope;
  }
}
