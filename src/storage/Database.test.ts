import { BATCH_RECORD_COUNT } from './batches';
import { KEY_BYTE_COUNT } from './cipher';
import { Database } from './Database';
import { readSchema } from './migrations';
import type { FakeServices } from '../../dev/createFakeServices';
import { createTestServices } from '../../test/createTestDevice';
import { createMedication } from '../../test/factories';
import { deleteRecord, putRecord } from '../domain/records/recordChange';
import { createStoredRecord } from '../domain/records/storedRecord';
import { RECORD_VERSION } from '../domain/upgrade/upgradeRecord';

const VERSION = { updatedAt: 1, deviceId: 'phone' };

const createRecord = (id: string) =>
  createStoredRecord(putRecord('medications', createMedication({ id })), VERSION);

const RECORD = createRecord('medication-1');
const TOMBSTONE = createStoredRecord(deleteRecord('medications', RECORD.id), VERSION, RECORD);

async function loadTestDatabase(services: FakeServices): Promise<Database> {
  const database = new Database(services);
  await database.loadRecords();
  return database;
}

async function createDatabaseWithRecord() {
  const services = await createTestServices();
  const database = await loadTestDatabase(services);
  await database.writeRecords([RECORD]);
  return { services, database };
}

function failNextCommit({ sql: driver }: FakeServices): void {
  driver.onStatement = sql => {
    if (sql === 'COMMIT') {
      driver.onStatement = () => {};
      throw new Error('disk full');
    }
  };
}

describe('writeRecords', () => {
  it('stores a record with its version', async () => {
    const { services } = await createDatabaseWithRecord();

    expect((await loadTestDatabase(services)).listRecords()).toEqual([RECORD]);
  });

  it('leaves no medication name readable in the file', async () => {
    const { services } = await createDatabaseWithRecord();

    expect(Buffer.from(services.sql.exportFile()).includes('Metformin')).toBe(false);
  });

  it('stores a tombstone without a payload', async () => {
    const { services, database } = await createDatabaseWithRecord();

    await database.writeRecords([TOMBSTONE]);

    expect(await services.sql.selectRows('SELECT is_deleted, payload FROM medications')).toEqual([
      { is_deleted: 1, payload: null },
    ]);
  });

  it('keeps a tombstone across a restart', async () => {
    const { services, database } = await createDatabaseWithRecord();

    await database.writeRecords([TOMBSTONE]);

    expect((await loadTestDatabase(services)).listRecords()).toEqual([TOMBSTONE]);
  });

  it('changes neither the cache nor the file when a write of several batches fails', async () => {
    const { services, database } = await createDatabaseWithRecord();
    const records = Array.from({ length: BATCH_RECORD_COUNT + 1 }, (_, index) =>
      createRecord(`new-${index}`),
    );
    failNextCommit(services);

    await expect(database.writeRecords(records)).rejects.toThrow('disk full');

    expect(database.listRecords()).toEqual([RECORD]);
    expect((await loadTestDatabase(services)).listRecords()).toEqual([RECORD]);
  });
});

describe('loadRecords', () => {
  it('rejects with keyMissing when the keychain has no key', async () => {
    const { services } = await createDatabaseWithRecord();
    await services.keyStore.deleteKey();

    await expect(loadTestDatabase(services)).rejects.toMatchObject({ failure: 'keyMissing' });
  });

  it('rejects with undecryptable when the keychain has another key', async () => {
    const { services } = await createDatabaseWithRecord();
    await services.keyStore.writeKey(new Uint8Array(KEY_BYTE_COUNT));

    await expect(loadTestDatabase(services)).rejects.toMatchObject({ failure: 'undecryptable' });
  });

  it('lists a row whose payload was moved to another id as damaged', async () => {
    const { services, database } = await createDatabaseWithRecord();
    await services.sql.executeTransaction([{ sql: "UPDATE medications SET id = 'medication-2'" }]);
    await database.writeRecords([createRecord('medication-3')]);

    expect((await loadTestDatabase(services)).listDamagedRecords()).toMatchObject([
      { recordId: 'medication-2' },
    ]);
  });

  it('keeps the key when the version number has been zeroed', async () => {
    const { services } = await createDatabaseWithRecord();
    const key = await services.keyStore.readKey();
    await services.sql.executeTransaction([{ sql: 'PRAGMA user_version = 0' }]);

    await expect(loadTestDatabase(services)).rejects.toThrow('user_version');

    expect(await services.keyStore.readKey()).toEqual(key);
  });

  it('succeeds on a retry after keychainUnavailable', async () => {
    const { services } = await createDatabaseWithRecord();
    jest.spyOn(services.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain is locked'));

    await expect(loadTestDatabase(services)).rejects.toMatchObject({
      failure: 'keychainUnavailable',
    });

    expect((await loadTestDatabase(services)).listRecords()).toEqual([RECORD]);
  });

  it('leaves the file of a newer schema version unchanged', async () => {
    const { services } = await createDatabaseWithRecord();
    await services.sql.executeTransaction([{ sql: `PRAGMA user_version = ${RECORD_VERSION + 1}` }]);
    const originalFile = Buffer.from(services.sql.exportFile());

    await expect(loadTestDatabase(services)).rejects.toMatchObject({ failure: 'newerVersion' });

    expect(originalFile.equals(services.sql.exportFile())).toBe(true);
  });

  it('creates no table when the key cannot be stored', async () => {
    const services = await createTestServices();
    jest.spyOn(services.keyStore, 'writeKey').mockRejectedValue(new Error('keychain is locked'));

    await expect(loadTestDatabase(services)).rejects.toMatchObject({
      failure: 'keychainUnavailable',
    });

    expect(await services.sql.selectRows('SELECT name FROM sqlite_master')).toEqual([]);
  });

  it('completes a migration that was interrupted', async () => {
    const services = await createTestServices();
    failNextCommit(services);
    await expect(loadTestDatabase(services)).rejects.toThrow('disk full');

    await loadTestDatabase(services);

    expect((await readSchema(services.sql)).version).toBe(RECORD_VERSION);
  });
});

describe('getDeviceId', () => {
  it('is the same after a restart', async () => {
    const { services, database } = await createDatabaseWithRecord();

    expect((await loadTestDatabase(services)).getDeviceId()).toBe(database.getDeviceId());
  });

  it('is replaced for good when its row is damaged', async () => {
    const { services } = await createDatabaseWithRecord();
    await services.sql.executeTransaction([{ sql: "UPDATE device SET id = '#'" }]);

    const deviceId = (await loadTestDatabase(services)).getDeviceId();

    expect(deviceId).toMatch(/^[0-9a-f]{20}$/);
    expect((await loadTestDatabase(services)).getDeviceId()).toBe(deviceId);
  });

  it('differs after the database is deleted', async () => {
    const { services, database } = await createDatabaseWithRecord();
    const originalId = database.getDeviceId();

    await database.deleteFileAndKey();

    expect((await loadTestDatabase(services)).getDeviceId()).not.toBe(originalId);
  });
});
