import { type Cipher, createCipher, KEY_BYTE_COUNT } from './cipher';
import { DatabaseOpenError } from './DatabaseOpenError';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from './migrations';
import { decryptRow, selectTableRows } from './recordRepository';
import { getRecordKey, type StoredRecord } from '../domain/records/storedRecord';
import { TABLE_NAMES } from '../domain/records/tables';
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

async function readRecords(driver: SqlDriver, cipher: Cipher): Promise<Map<string, StoredRecord>> {
  const recordsByKey = new Map<string, StoredRecord>();
  for (const table of TABLE_NAMES) {
    const rows = await withTimeout(selectTableRows(driver, table));
    try {
      for (const row of rows) {
        const record = decryptRow(cipher, table, row);
        recordsByKey.set(getRecordKey(record), record);
      }
    } catch (cause) {
      throw new DatabaseOpenError('undecryptable', { cause });
    }
  }
  return recordsByKey;
}

/** Creates or migrates the database and reads every record. No failure deletes anything. */
export async function loadDatabase(services: StorageServices): Promise<LoadedDatabase> {
  const { sql: driver, random } = services;
  const version = await withTimeout(readSchemaVersion(driver));
  if (version > SCHEMA_VERSION) {
    throw new DatabaseOpenError('newerVersion');
  }
  // The key is stored before the first table exists, so no crash leaves tables without a key.
  const cipher = createCipher(await obtainKey(services, version === 0), random);
  await withTimeout(migrateSchema({ driver, createId: () => createId(random) }, version));

  const [device] = await withTimeout(driver.selectRows('SELECT id FROM device'));
  return { cipher, deviceId: String(device?.id), recordsByKey: await readRecords(driver, cipher) };
}
