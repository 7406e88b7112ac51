import {
  loadDatabase,
  type LoadedDatabase,
  REWRITE_TIMEOUT_MS,
  type StorageServices,
} from './loadDatabase';
import { createRenameStatement, createUpsertStatements } from './recordRepository';
import { replaceDatabase } from './replaceDatabase';
import type { DamagedRecord } from '../domain/damage/damagedRecord';
import { indexByKey, type RecordsByKey, type StoredRecord } from '../domain/records/storedRecord';
import { getRecordKey, type RecordReference } from '../domain/records/tables';
import { createTaskQueue } from '../utils/createTaskQueue';
import { withTimeout } from '../utils/withTimeout';

/** The encrypted SQLite database, with every record version and tombstone cached in memory. */
export class Database {
  private readonly enqueueTask = createTaskQueue();
  private loaded: LoadedDatabase | null = null;

  constructor(private readonly services: StorageServices) {}

  /** Rejects with a `DatabaseOpenError`, or with the driver's own error. */
  async loadRecords(): Promise<void> {
    this.loaded = await loadDatabase(this.services);
  }

  getDeviceId(): string {
    return this.getLoaded().deviceId;
  }

  listRecords(): StoredRecord[] {
    return [...this.getLoaded().recordsByKey.values()];
  }

  getRecordsByKey(): RecordsByKey {
    return this.getLoaded().recordsByKey;
  }

  findRecord(reference: RecordReference): StoredRecord | undefined {
    return this.getLoaded().recordsByKey.get(getRecordKey(reference));
  }

  /** The rows that could not be read when the database was loaded. No other method returns them. */
  listDamagedRecords(): readonly DamagedRecord[] {
    return this.getLoaded().damagedRecords;
  }

  /**
   * Runs `task` after every earlier task has settled. Every read-then-write sequence goes through
   * here. A task whose timeout elapses before its turn never runs.
   */
  async runExclusively<Result>(task: () => Promise<Result>, timeoutMs?: number): Promise<Result> {
    let hasTimedOut = false;
    const result = this.enqueueTask(() =>
      hasTimedOut ? Promise.reject(new Error('task timed out in the queue')) : task(),
    );
    try {
      return await withTimeout(result, timeoutMs);
    } finally {
      hasTimedOut = true;
    }
  }

  /** Writes `records` in one transaction. Call it inside `runExclusively`. */
  async writeRecords(records: readonly StoredRecord[]): Promise<void> {
    const { cipher, damagedRecords, recordsByKey } = this.getLoaded();
    const writtenRecords = indexByKey(records);
    const displacedRecords = damagedRecords.filter(
      ({ table, recordId }) =>
        recordId && writtenRecords.has(getRecordKey({ table, id: recordId })),
    );
    await this.services.sql.executeTransaction([
      ...displacedRecords.map(createRenameStatement),
      ...(await createUpsertStatements(this.services.scheduler, cipher, records)),
    ]);
    writtenRecords.forEach((record, key) => recordsByKey.set(key, record));
  }

  /** Adds `records` to the cache only, so they last until the next load. */
  cacheRecords(records: readonly StoredRecord[]): void {
    const { recordsByKey } = this.getLoaded();
    records.forEach(record => recordsByKey.set(getRecordKey(record), record));
  }

  /** Needs no loaded database. A rejection other than a timeout leaves the old file and key intact. */
  replaceFileAndKey(deviceId: string, records: readonly StoredRecord[]): Promise<void> {
    return this.runExclusively(async () => {
      this.loaded = await replaceDatabase(this.services, deviceId, records);
    }, REWRITE_TIMEOUT_MS);
  }

  /** Deletes the file before its key, so that no failure leaves a database without a key. */
  async deleteFileAndKey(): Promise<void> {
    await this.services.sql.deleteDatabase();
    this.loaded = null;
    await this.services.keyStore.deleteKey();
    await this.services.keyStore.deleteKey('staged');
  }

  private getLoaded(): LoadedDatabase {
    if (!this.loaded) {
      throw new Error('database is not loaded: call loadRecords first');
    }
    return this.loaded;
  }
}
