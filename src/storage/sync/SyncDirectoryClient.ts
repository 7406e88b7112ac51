import type { SyncCoordinator } from './SyncCoordinator';
import { MAX_DATA_FILE_BYTES } from '../../domain/limits';
import { SyncError } from '../../domain/sync/SyncError';
import { getSyncFileName, listOtherDeviceFileNames } from '../../domain/sync/syncFileNames';
import {
  type SyncDirectory,
  type SyncService,
  SyncTransportError,
} from '../../services/SyncService';
import { withTimeout } from '../../utils/withTimeout';
import type { Database } from '../Database';

type ClientDependencies = {
  sync: SyncService;
  database: Database;
  syncCoordinator: SyncCoordinator;
};

/** A drive may download a file before it responds. */
export const DRIVE_TIMEOUT_MS = 60_000;

async function awaitDriveResult<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(operation, DRIVE_TIMEOUT_MS);
  } catch (cause) {
    const problem = cause instanceof SyncTransportError ? cause.code : 'unavailable';
    throw new SyncError(problem, `drive operation failed with problem "${problem}"`, { cause });
  }
}

/** One sync directory as this device sees it. Each method has a timeout and rejects with a `SyncError`. */
export class SyncDirectoryClient {
  readonly ownFileName: string;
  private readonly service: SyncService;
  private readonly pendingWrites: Set<Promise<void>>;

  constructor(
    { sync, database, syncCoordinator }: ClientDependencies,
    private readonly directory: SyncDirectory,
  ) {
    this.ownFileName = getSyncFileName(database.getDeviceId());
    this.service = sync;
    this.pendingWrites = syncCoordinator.pendingWrites;
  }

  isLocalDirectory(): Promise<boolean> {
    return awaitDriveResult(this.service.isLocalDirectory(this.directory));
  }

  listFileNames(): Promise<string[]> {
    return awaitDriveResult(this.service.listFileNames(this.directory));
  }

  async listOtherDeviceFileNames(): Promise<string[]> {
    return listOtherDeviceFileNames(await this.listFileNames(), this.ownFileName);
  }

  /** Turning sync on creates the file, so its absence means that someone removed the cloud copy. */
  async assertOwnFileExists(): Promise<void> {
    if (!(await this.listFileNames()).includes(this.ownFileName)) {
      throw new SyncError('cloudCopyMissing', `${this.ownFileName} is not in the directory`);
    }
  }

  readFile(fileName: string): Promise<Uint8Array> {
    return awaitDriveResult(this.service.readFile(this.directory, fileName, MAX_DATA_FILE_BYTES));
  }

  async writeOwnFile(bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_DATA_FILE_BYTES) {
      throw new SyncError(
        'fileTooLarge',
        `bytes.length must be at most ${MAX_DATA_FILE_BYTES}, received ${bytes.length}`,
      );
    }
    const write = this.service.writeFile(this.directory, this.ownFileName, bytes);
    this.pendingWrites.add(write);
    await awaitDriveResult(write.finally(() => this.pendingWrites.delete(write)));
  }

  /** Includes the writes that have timed out, which the drive can still complete. */
  async waitForPendingWrites(): Promise<void> {
    await awaitDriveResult(Promise.allSettled([...this.pendingWrites]));
  }

  async deleteFiles(fileNames: readonly string[]): Promise<void> {
    for (const fileName of fileNames) {
      await awaitDriveResult(this.service.deleteFile(this.directory, fileName));
    }
  }
}
