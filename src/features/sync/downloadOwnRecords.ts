import type { SyncContext } from './SyncContext';
import type { StoredRecord } from '../../domain/records/storedRecord';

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
