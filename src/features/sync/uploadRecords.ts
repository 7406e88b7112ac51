import type { SyncContext } from './SyncContext';
import { sumBy } from '../../domain/collections';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { isSyncedTable } from '../../domain/records/tables';
import { computeFingerprint } from '../../domain/sync/computeFingerprint';
import { isSameVersion } from '../../domain/sync/mergeRecords';
import { RECORD_VERSION } from '../../domain/upgrade/upgradeRecord';
import { BATCH_RECORD_COUNT, mapWithYield, splitIntoBatches } from '../../storage/batches';
import type { Database } from '../../storage/Database';
import { assertScopeActive, type UploadedChunk } from '../../storage/sync/SyncCoordinator';

/** Returns the database's own object for an unchanged record, so that identity shows any change. */
function internRecord(database: Database, record: StoredRecord): StoredRecord {
  const storedRecord = database.findRecord(record);
  return storedRecord && isSameVersion(storedRecord, record) ? storedRecord : record;
}

async function readOwnChunks(context: SyncContext): Promise<UploadedChunk[]> {
  const { client, codec, database, scheduler } = context;
  try {
    const chunks = codec.decodeFile(client.ownFileName, await client.readFile(client.ownFileName));
    const reusableChunks = chunks.filter(chunk => chunk.recordVersion === RECORD_VERSION);
    return await mapWithYield(scheduler, reusableChunks, chunk => ({
      ...chunk,
      records: codec.decodeChunks([chunk]).map(record => internRecord(database, record)),
    }));
  } catch {
    // The database holds all that the file held, so an unreadable file is rewritten.
    return [];
  }
}

/**
 * Writes `records` to this device's file, unless it already holds them. A full chunk whose records
 * are unchanged keeps its id and ciphertext, so neither side processes it again. Validating every
 * record takes the receiver far longer than decrypting it: see `npm run bench -- startup`.
 */
async function updateOwnFile(
  context: SyncContext,
  records: readonly StoredRecord[],
): Promise<void> {
  const { client, codec, scheduler, scope } = context;
  const previousChunks = scope.uploadedChunks ?? (await readOwnChunks(context));
  const pendingRecords = new Set(records);
  const unchangedChunks = previousChunks.filter(chunk =>
    chunk.records.every(record => pendingRecords.has(record)),
  );
  if (sumBy(unchangedChunks, chunk => chunk.records.length) === records.length) {
    scope.uploadedChunks = unchangedChunks;
    return;
  }

  const reusedChunks = unchangedChunks.filter(chunk => chunk.records.length === BATCH_RECORD_COUNT);
  reusedChunks.forEach(chunk => chunk.records.forEach(record => pendingRecords.delete(record)));
  const newChunks = await mapWithYield(scheduler, splitIntoBatches([...pendingRecords]), batch => ({
    ...codec.encodeChunk(batch),
    records: batch,
  }));
  const chunks = [...reusedChunks, ...newChunks];

  assertScopeActive(scope);
  // Another device may have removed the cloud copy since this sync began.
  await client.assertOwnFileExists();
  assertScopeActive(scope);
  // A failed write can leave the file with any contents.
  scope.uploadedChunks = null;
  await client.writeOwnFile(codec.encodeFile(client.ownFileName, chunks));
  scope.uploadedChunks = chunks;
}

/** Brings this device's file up to date with the database, and resolves with its new fingerprint. */
export async function uploadRecords(
  context: SyncContext,
  uploadedFingerprint: string | null,
): Promise<string> {
  const records = context.database.listRecords().filter(record => isSyncedTable(record.table));
  const fingerprint = computeFingerprint(records);
  if (fingerprint !== uploadedFingerprint) {
    await updateOwnFile(context, records);
  }
  return fingerprint;
}
