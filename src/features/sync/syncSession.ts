import type { SyncChunk } from './SyncFileCodec';
import type { StoredRecord } from '../../domain/records/storedRecord';
import type { Database } from '../../storage/Database';
import { createTaskQueue, type TaskQueue } from '../../utils/createTaskQueue';

export type UploadedChunk = SyncChunk & { records: readonly StoredRecord[] };

/** The in-memory state that consecutive syncs share. */
export type SyncSession = {
  /** Once true, no sync of this session writes to the drive, the database or the store. */
  isStopped: boolean;
  /** The contents of this device's file, or null if they must be read from the drive. */
  uploadedChunks: readonly UploadedChunk[] | null;
  readonly enqueueSync: TaskQueue;
  /** The drive writes that have not settled, those of earlier sessions included. */
  readonly pendingWrites: Set<Promise<void>>;
};

const sessionsByDatabase = new WeakMap<Database, SyncSession>();

/** Stops the current session, if there is one, and starts a new one. */
export function startSyncSession(database: Database): SyncSession {
  const previousSession = sessionsByDatabase.get(database);
  if (previousSession) {
    previousSession.isStopped = true;
  }
  const session: SyncSession = {
    isStopped: false,
    uploadedChunks: null,
    enqueueSync: previousSession?.enqueueSync ?? createTaskQueue(),
    pendingWrites: previousSession?.pendingWrites ?? new Set(),
  };
  sessionsByDatabase.set(database, session);
  return session;
}

export function getSyncSession(database: Database): SyncSession {
  return sessionsByDatabase.get(database) ?? startSyncSession(database);
}

export function stopSyncSession(database: Database): void {
  getSyncSession(database).isStopped = true;
}

export function assertSessionActive(session: SyncSession): void {
  if (session.isStopped) {
    throw new Error('sync session is stopped');
  }
}
