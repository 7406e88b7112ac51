import { countBy } from 'es-toolkit/array';

import { listMedicationFigures, readFrozenFormat } from './frozenFormat';
import type { FakeDrive } from '../../dev/FakeDrive';
import { FAKE_SYNC_DIRECTORY } from '../../dev/sync.fake';
import { createRecordSchema } from '../../src/domain/records/storedRecord';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { RECORD_VERSION } from '../../src/domain/upgrade/upgradeRecord';
import { selectSettings } from '../../src/features/settings/settingsSelectors';
import { joinSync } from '../../src/features/sync/joinSync';
import { SyncFileCodec } from '../../src/storage/sync/SyncFileCodec';
import { readDatabaseRecords, restoreBackupText } from '../backups';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { listSyncedRecords, syncInOrder } from '../sync/syncDevices';

const RELEASED_VERSIONS = [1, 2];

describe.each(RELEASED_VERSIONS)('version %i', version => {
  const { manifest, backupText, earlierBackupText, createServices } = readFrozenFormat(version);
  const openDevice = async () => createTestDevice(await createServices());

  async function joinDrive(drive: FakeDrive): Promise<TestDevice> {
    const device = await createTestDevice();
    device.services.sync.drive = drive;
    await device.dispatch(joinSync(FAKE_SYNC_DIRECTORY, manifest.syncKey));
    await syncInOrder(device);
    return device;
  }

  describe('database', () => {
    it('gives the figures that its release derived', async () => {
      expect(listMedicationFigures(await openDevice())).toEqual(manifest.medications);
    });

    it('keeps every row', async () => {
      const records = await readDatabaseRecords(await openDevice());

      const liveRecords = records.filter(record => record.value);
      expect(countBy(liveRecords, record => record.table)).toMatchObject(manifest.recordCounts);
    });

    it('has exactly the fields of the current schemas in every row', async () => {
      const records = await readDatabaseRecords(await openDevice());

      const schema = createRecordSchema(TABLE_NAMES);
      expect(records.map(record => schema.parse(record))).toEqual(records);
    });

    it('has a row in every table that its release had', async () => {
      const statement = "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'device'";
      const tables = await (await createServices()).sql.selectRows(statement);

      expect(Object.keys(manifest.recordCounts).sort()).toEqual(
        tables.map(({ name }) => name).sort(),
      );
    });

    it('keeps the reminder type that was off', async () => {
      expect(selectSettings((await openDevice()).getState()).disabledReminderTypes).toEqual([
        'owing',
      ]);
    });

    it.each(['ALTER TABLE scripts', 'INTO stockEvents', 'COMMIT'])(
      'opens whole after an upgrade that was interrupted at %s',
      async failingSql => {
        const services = await createServices();
        services.sql.onStatement = sql => {
          if (sql.includes(failingSql)) {
            throw new Error('process was killed');
          }
        };
        await createTestDevice(services);
        services.sql.onStatement = () => {};

        expect(listMedicationFigures(await createTestDevice(services))).toEqual(
          manifest.medications,
        );
      },
    );

    it('still knows that a deleted medication was dispensed', async () => {
      const device = await openDevice();

      await restoreBackupText(device, earlierBackupText);

      expect(listMedicationFigures(device)).toContainEqual(
        expect.objectContaining({ name: 'Digoxin', repeatsLeft: 4, usableCode: null }),
      );
    });

    it('is unchanged by a restore of its own backup', async () => {
      expect(await restoreBackupText(await openDevice(), backupText)).toEqual([]);
    });
  });

  describe('backup', () => {
    it('gives the figures that its release derived', async () => {
      const device = await createTestDevice();

      await restoreBackupText(device, backupText);

      expect(listMedicationFigures(device)).toEqual(manifest.medications);
    });

    it('restores the live records of its database', async () => {
      const device = await createTestDevice();

      await restoreBackupText(device, backupText);

      expect(listSyncedRecords(device)).toEqual(
        listSyncedRecords(await openDevice()).filter(record => record.value),
      );
    });
  });

  describe('sync file', () => {
    it('delivers the records and tombstones of its database', async () => {
      const device = await joinDrive((await createServices()).sync.drive);

      expect(listSyncedRecords(device)).toEqual(listSyncedRecords(await openDevice()));
    });

    it('is rewritten by its device after the upgrade', async () => {
      const device = await openDevice();

      await syncInOrder(device);

      const { syncFileName, syncKey } = manifest;
      const chunks = new SyncFileCodec(syncKey, device.services).decodeFile(
        syncFileName,
        device.services.sync.drive.readFile(syncFileName),
      );
      expect(new Set(chunks.map(chunk => chunk.recordVersion))).toEqual(new Set([RECORD_VERSION]));
    });
  });
});
