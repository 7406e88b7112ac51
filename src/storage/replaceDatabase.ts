import { createCipher } from './cipher';
import { obtainStagedKey, promoteStagedKey } from './databaseKeys';
import type { LoadedDatabase, StorageServices } from './loadDatabase';
import { EMPTY_SCHEMA, listMigrationStatements } from './migrations';
import { createUpsertStatements } from './recordRepository';
import { indexByKey, type StoredRecord } from '../domain/records/storedRecord';

/**
 * Replaces the database with one that holds `records`, under a new key. The old file and key are
 * untouched until the new file has committed, so a failure or a kill leaves one of the two whole.
 */
export async function replaceDatabase(
  services: StorageServices,
  deviceId: string,
  records: readonly StoredRecord[],
): Promise<LoadedDatabase> {
  const key = await obtainStagedKey(services);
  const cipher = createCipher(key, services);
  await services.sql.replaceDatabase([
    ...listMigrationStatements(EMPTY_SCHEMA, deviceId),
    ...(await createUpsertStatements(services.scheduler, cipher, records)),
  ]);
  await promoteStagedKey(services, key);
  return { cipher, deviceId, recordsByKey: indexByKey(records), damagedRecords: [] };
}
