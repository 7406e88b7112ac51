import { type Cipher, createCipher, KEY_BYTE_COUNT } from './cipher';
import { DatabaseOpenError } from './DatabaseOpenError';
import { listMigrationStatements, readSchema } from './migrations';
import { createUpsertStatements, decryptRow, selectTableRows } from './recordRepository';
import { indexByKey, type StoredRecord } from '../domain/records/storedRecord';
import type { TableName } from '../domain/records/tables';
import { createUpgradeContext, type OutdatedRecord } from '../domain/upgrade/outdatedRecord';
import { RECORD_VERSION, upgradeRecord } from '../domain/upgrade/upgradeRecord';
import { createId } from '../services/createId';
import type { Services } from '../services/Services';
import type { SqlDriver } from '../services/SqlDriver';
import { withTimeout } from '../services/withTimeout';

export type StorageServices = Pick<Services, 'clock' | 'keyStore' | 'random' | 'sql'>;

export type LoadedDatabase = {
  cipher: Cipher;
  deviceId: string;
  recordsByKey: Map<string, StoredRecord>;
};

const UPGRADE_TIMEOUT_MS = 120_000;

async function createKey({ keyStore, random }: StorageServices): Promise<Uint8Array> {
  const key = random.getRandomBytes(KEY_BYTE_COUNT);
  await keyStore.writeKey(key);
  return key;
}

async function obtainKey(services: StorageServices, isNewDatabase: boolean): Promise<Uint8Array> {
  const key = await withTimeout(
    isNewDatabase ? createKey(services) : services.keyStore.readKey(),
  ).catch(cause => {
    throw new DatabaseOpenError('keychainUnavailable', { cause });
  });
  if (!key) {
    throw new DatabaseOpenError('keyMissing');
  }
  return key;
}

async function readRecords(
  driver: SqlDriver,
  cipher: Cipher,
  tables: readonly TableName[],
): Promise<OutdatedRecord[]> {
  const records: OutdatedRecord[] = [];
  for (const table of tables) {
    const rows = await withTimeout(selectTableRows(driver, table));
    try {
      rows.forEach(row => records.push(decryptRow(cipher, table, row)));
    } catch (cause) {
      throw new DatabaseOpenError('undecryptable', { cause });
    }
  }
  return records;
}

/** Creates or upgrades the database and reads every record. No failure deletes anything. */
export async function loadDatabase(services: StorageServices): Promise<LoadedDatabase> {
  const { sql: driver, random } = services;
  const schema = await withTimeout(readSchema(driver));
  if (schema.version > RECORD_VERSION) {
    throw new DatabaseOpenError('newerVersion');
  }
  // The key is stored before the first table exists, so no crash leaves tables without a key.
  const cipher = createCipher(await obtainKey(services, schema.version === 0), random);

  const storedRecords = await readRecords(driver, cipher, schema.tables);
  const context = createUpgradeContext(storedRecords);
  const records = storedRecords.map(record => upgradeRecord(record, schema.version, context));
  if (schema.version < RECORD_VERSION) {
    // One transaction holds the rows and the version number, so an interrupted upgrade runs again.
    const statements = [
      ...listMigrationStatements(schema, () => createId(random)),
      ...(await createUpsertStatements(cipher, records)),
    ];
    await withTimeout(driver.executeTransaction(statements), UPGRADE_TIMEOUT_MS);
  }

  const [device] = await withTimeout(driver.selectRows('SELECT id FROM device'));
  return { cipher, deviceId: String(device?.id), recordsByKey: indexByKey(records) };
}
