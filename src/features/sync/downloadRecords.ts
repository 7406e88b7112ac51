import type { SyncContext } from './SyncContext';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { getSyncProblem } from '../../domain/sync/SyncError';
import { RECORD_VERSION } from '../../domain/upgrade/upgradeRecord';
import { mapWithYield } from '../../storage/batches';
import { assertScopeActive } from '../../storage/sync/SyncCoordinator';
import type { SyncFailure } from '../../store/syncSlice';

type Download = {
  /** The records of the chunks that are not in `mergedChunkIds`. */
  records: StoredRecord[];
  /** The ids of every chunk of the readable files. */
  chunkIds: string[];
  /** One for each file that could not be read in full. Such a file contributes no record. */
  failures: SyncFailure[];
  /** The cause of each of `failures`. */
  errors: unknown[];
  fileCount: number;
};

/** Reads the other devices' files. */
export async function downloadRecords(
  { client, codec, scheduler, scope }: SyncContext,
  mergedChunkIds: ReadonlySet<string>,
): Promise<Download> {
  assertScopeActive(scope);
  const fileNames = await client.listOtherDeviceFileNames();
  const download: Download = {
    records: [],
    chunkIds: [],
    failures: [],
    errors: [],
    fileCount: fileNames.length,
  };

  for (const fileName of fileNames) {
    assertScopeActive(scope);
    try {
      const chunks = codec.decodeFile(fileName, await client.readFile(fileName));
      const newChunks = chunks.filter(chunk => !mergedChunkIds.has(chunk.id));
      const isOutdated = newChunks.some(chunk => chunk.recordVersion < RECORD_VERSION);
      const batches = isOutdated
        ? [codec.decodeChunks(chunks)]
        : await mapWithYield(scheduler, newChunks, chunk => codec.decodeChunks([chunk]));
      download.records = download.records.concat(batches.flat());
      download.chunkIds.push(...chunks.map(chunk => chunk.id));
    } catch (error) {
      download.failures.push({ problem: getSyncProblem(error), fileName });
      download.errors.push(error);
    }
  }
  return download;
}

/**
 * Reads this device's own file, which may hold the only other copy of a damaged record. It rejects
 * if the drive fails, so that the upload does not overwrite that copy unread.
 */
export async function downloadOwnRecords({ client, codec }: SyncContext): Promise<StoredRecord[]> {
  const bytes = await client.readFile(client.ownFileName);
  try {
    return codec.decodeChunks(codec.decodeFile(client.ownFileName, bytes));
  } catch {
    // The upload replaces a damaged file.
    return [];
  }
}
