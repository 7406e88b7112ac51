import { type Cipher, createCipher } from './cipher';
import { createId } from './createId';
import { createKey, findDatabaseKey } from './databaseKeys';
import { DatabaseOpenError } from './DatabaseOpenError';
import { EMPTY_SCHEMA, listMigrationStatements, readDeviceId, readSchema } from './migrations';
import { createCopyStatements, createUpsertStatements, selectAllRows } from './recordRepository';
import { decodeRow, describeDamagedRow, isEncryptedRow, type SelectedRow } from './recordRow';
import type { DamagedRecord } from '../domain/damage/damagedRecord';
import { indexByKey, type StoredRecord } from '../domain/records/storedRecord';
import { createUpgradeContext } from '../domain/upgrade/outdatedRecord';
import { RECORD_VERSION, upgradeRecord } from '../domain/upgrade/upgradeRecord';
import type { Services } from '../services/Services';
import { withTimeout } from '../utils/withTimeout';

export type StorageServices = Pick<
  Services,
  'cipher' | 'clock' | 'keyStore' | 'random' | 'scheduler' | 'sql'
>;

export type LoadedDatabase = {
  cipher: Cipher;
  deviceId: string;
  recordsByKey: Map<string, StoredRecord>;
  damagedRecords: DamagedRecord[];
};

/** For a transaction that writes every row. */
export const REWRITE_TIMEOUT_MS = 120_000;

/** A key is the database's if it decrypts any row. The rows that it does not decrypt are damaged. */
function obtainKey(
  services: StorageServices,
  version: number,
  rows: readonly SelectedRow[],
): Promise<Uint8Array> {
  if (version === 0) {
    // The key is stored before the first table exists, so no crash leaves tables without a key.
    return createKey(services, 'current');
  }
  const encryptedRows = rows.filter(isEncryptedRow);
  return findDatabaseKey(services, key => {
    const cipher = createCipher(key, services);
    return encryptedRows.length === 0 || encryptedRows.some(row => decodeRow(cipher, row, version));
  });
}

function decodeRows(cipher: Cipher, version: number, rows: readonly SelectedRow[]) {
  const results = rows.map(row => decodeRow(cipher, row, version));
  const storedRecords = results.filter(record => record !== null);
  const context = createUpgradeContext(storedRecords);
  return {
    records: storedRecords.map(record => upgradeRecord(record, version, context)),
    damagedRows: rows.filter((_row, index) => results[index] === null),
  };
}

/** Creates or upgrades the database and reads every record. A damaged row stays in its table. */
export async function loadDatabase(services: StorageServices): Promise<LoadedDatabase> {
  const { sql: driver, random, scheduler } = services;
  const schema = await withTimeout(readSchema(driver));
  if (schema.version > RECORD_VERSION) {
    throw new DatabaseOpenError('newerVersion');
  }
  const { rows, isMalformed } = await selectAllRows(driver, schema.tables);
  const cipher = createCipher(await obtainKey(services, schema.version, rows), services);
  const { records, damagedRows } = decodeRows(cipher, schema.version, rows);
  const storedDeviceId = schema.version === 0 ? null : await withTimeout(readDeviceId(driver));
  const deviceId = storedDeviceId ?? createId(random);

  if (isMalformed) {
    const statements = [
      ...listMigrationStatements(EMPTY_SCHEMA, deviceId),
      ...damagedRows.flatMap(createCopyStatements),
      ...(await createUpsertStatements(scheduler, cipher, records)),
    ];
    await withTimeout(driver.replaceDatabase(statements), REWRITE_TIMEOUT_MS);
  } else if (schema.version < RECORD_VERSION || deviceId !== storedDeviceId) {
    // One transaction holds the rows and the version number, so an interrupted upgrade runs again.
    const statements = [
      ...listMigrationStatements(schema, deviceId),
      ...(await createUpsertStatements(scheduler, cipher, records)),
    ];
    await withTimeout(driver.executeTransaction(statements), REWRITE_TIMEOUT_MS);
  }

  const damagedRecords = damagedRows.map(describeDamagedRow);
  return { cipher, deviceId, recordsByKey: indexByKey(records), damagedRecords };
}
