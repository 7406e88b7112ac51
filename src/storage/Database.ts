import { loadDatabase, type LoadedDatabase, type StorageServices } from './loadDatabase';
import { createUpsertStatements } from './recordRepository';
import type { StoredRecord } from '../domain/records/storedRecord';
import { getRecordKey, type RecordReference } from '../domain/records/tables';
import { createTaskQueue } from '../services/createTaskQueue';
import { withTimeout } from '../services/withTimeout';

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

  findRecord(reference: RecordReference): StoredRecord | undefined {
    return this.getLoaded().recordsByKey.get(getRecordKey(reference));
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
    const { cipher, recordsByKey } = this.getLoaded();
    await this.services.sql.executeTransaction(await createUpsertStatements(cipher, records));
    for (const record of records) {
      recordsByKey.set(getRecordKey(record), record);
    }
  }

  /** Deletes the file before its key, so that no failure leaves a database without a key. */
  async deleteFileAndKey(): Promise<void> {
    await this.services.sql.deleteDatabase();
    this.loaded = null;
    await this.services.keyStore.deleteKey();
  }

  private getLoaded(): LoadedDatabase {
    if (!this.loaded) {
      throw new Error('database is not loaded: call loadRecords first');
    }
    return this.loaded;
  }
}
