import { damageRows, getChecksByName } from './damageRows';
import { addSampleMedication, setEntitlement } from '../../dev/samples/sampleThunks';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { selectDamageReports } from '../../src/features/damage/damageSelectors';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import {
  archiveMedication,
  deleteMedication,
} from '../../src/features/medications/medicationThunks';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { recoverFromBackup } from '../../src/features/restore/recoveryThunks';
import { exportBackupText, restoreBackupText } from '../backups';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { listMedicationFigures, readFrozenFormat } from '../formats/frozenFormat';
import { NEW_MUM } from '../households';
import {
  createSyncedPair,
  enableTestSync,
  joinTestSync,
  listSyncedRecords,
  syncInOrder,
} from '../sync/syncDevices';

const TABLES_WITH_ROWS = [
  'profiles',
  'medications',
  'schedules',
  'scripts',
  'stockEvents',
] as const;

const listReports = ({ getState }: TestDevice) => selectDamageReports(getState());

const listUserRecords = (device: TestDevice) =>
  listSyncedRecords(device).filter(record => record.table !== 'damageReports');

async function addRecords({ dispatch }: TestDevice): Promise<string> {
  await dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Margaret' }));
  return dispatch(addSampleMedication({ script: {} }));
}

describe('sync', () => {
  async function createFilledPair() {
    const { phone, tablet } = await createSyncedPair();
    const medicationId = await addRecords(tablet);
    await syncInOrder(tablet, phone);
    return { phone, tablet, medicationId, records: listUserRecords(phone) };
  }

  it.each(TABLES_WITH_ROWS)(
    'repairs damaged %s and changes nothing on the other device',
    async table => {
      const { phone, tablet, records } = await createFilledPair();
      const restarted = await damageRows(phone.services, table);

      await syncInOrder(restarted, tablet);

      expect([restarted, tablet].map(listUserRecords)).toEqual([records, records]);
    },
  );

  it('ends the checks when it repairs the record', async () => {
    const restarted = await damageRows((await createFilledPair()).phone.services, 'scripts');

    await syncInOrder(restarted);

    expect(listReports(restarted)).toEqual([]);
  });

  it('does not upload a row that has lost its payload as a deletion', async () => {
    const { phone, tablet, records } = await createFilledPair();
    const restarted = await damageRows(phone.services, 'medications', {
      assignment:
        "payload = NULL, is_deleted = 1, causal_lengths = replace(causal_lengths, ':1', ':2')",
    });

    await syncInOrder(restarted, tablet);

    expect(listUserRecords(tablet)).toEqual(records);
  });

  it('deletes the placeholder of a medication that the other device deleted', async () => {
    const { phone, tablet, medicationId } = await createFilledPair();
    await tablet.dispatch(deleteMedication(medicationId));
    const restarted = await damageRows(phone.services, 'medications');

    await syncInOrder(tablet, restarted);

    expect(selectAllSummaries(restarted.getState())).toEqual([]);
  });

  describe('with one device', () => {
    async function damageSyncedDevice() {
      const device = await createTestDevice();
      await addRecords(device);
      await enableTestSync(device);
      return {
        records: listUserRecords(device),
        restarted: await damageRows(device.services, 'scripts'),
      };
    }

    it('repairs the record from the own file', async () => {
      const { records, restarted } = await damageSyncedDevice();

      await syncInOrder(restarted);

      expect(listUserRecords(restarted)).toEqual(records);
    });

    it('does not overwrite an own file that it could not read', async () => {
      const { records, restarted } = await damageSyncedDevice();
      jest.spyOn(restarted.services.sync, 'readFile').mockRejectedValueOnce(new Error('offline'));

      await syncInOrder(restarted, restarted);

      expect(listUserRecords(restarted)).toEqual(records);
    });
  });
});

describe('a restore', () => {
  it.each(TABLES_WITH_ROWS)('repairs damaged %s', async table => {
    const device = await createTestDevice();
    await addRecords(device);
    const backupText = await exportBackupText(device);
    const restarted = await damageRows(device.services, table);

    await restoreBackupText(restarted, backupText);

    expect(listUserRecords(await createTestDevice(device.services))).toEqual(
      listUserRecords(device),
    );
    expect(listReports(restarted)).toEqual([]);
  });

  it('keeps the checks when the backup holds an older version of the record', async () => {
    const device = await createTestDevice();
    const medicationId = await addRecords(device);
    const backupText = await exportBackupText(device);
    await device.dispatch(archiveMedication(medicationId));
    const restarted = await damageRows(device.services, 'medications');

    await restoreBackupText(restarted, backupText);

    expect(listReports(restarted)).toHaveLength(1);
  });
});

describe.each([
  ['schedules', { Metformin: ['dose', 'count', 'code'] }],
  ['stockEvents', { Metformin: ['count', 'code'] }],
] as const)('a medication that has lost its %s', (table, expectedChecks) => {
  let oldPhone: TestDevice;
  let newPhone: TestDevice;
  let medicationId: string;

  beforeEach(async () => {
    const device = await createTestDevice();
    medicationId = await addRecords(device);
    oldPhone = await damageRows(device.services, table);
    newPhone = await createTestDevice();
  });

  it('needs attention on the phone that restores it, also after a restart', async () => {
    await restoreBackupText(newPhone, await exportBackupText(oldPhone));

    const restarted = await createTestDevice(newPhone.services);

    expect(restarted.getSummary(medicationId).attentionReasons).toContain('damage');
  });

  it('asks for its checks after a recovery', async () => {
    await newPhone.dispatch(recoverFromBackup(parseBackup(await exportBackupText(oldPhone))));

    expect(getChecksByName(newPhone)).toEqual(expectedChecks);
  });

  it('asks for its checks on a phone that joins sync', async () => {
    await enableTestSync(oldPhone);

    await joinTestSync(newPhone, oldPhone);

    expect(getChecksByName(newPhone)).toEqual(expectedChecks);
  });

  it("asks for its checks on a carer's phone that restores it", async () => {
    await newPhone.dispatch(addSampleMedication({ name: 'Warfarin' }));
    await newPhone.dispatch(setEntitlement(newPhone.services, 'subscribed'));

    await restoreBackupText(newPhone, await exportBackupText(oldPhone), NEW_MUM);

    expect(getChecksByName(newPhone)).toEqual(expectedChecks);
  });

  it('is not reported again by a second restore', async () => {
    const backupText = await exportBackupText(oldPhone);
    await restoreBackupText(newPhone, backupText);
    newPhone.services.clock.advanceTime(1000);

    await restoreBackupText(newPhone, backupText);

    expect(listReports(newPhone)).toHaveLength(1);
  });
});

describe('a backup that was edited to lack a schedule', () => {
  it('asks for the checks of that medication', async () => {
    const device = await createTestDevice();
    await addRecords(device);
    const backup = parseBackup(await exportBackupText(device));
    const records = backup.records.filter(record => record.table !== 'schedules');
    const newPhone = await createTestDevice();

    await restoreBackupText(newPhone, JSON.stringify({ ...backup, records }));

    expect(getChecksByName(newPhone)).toEqual({ Metformin: ['dose', 'count', 'code'] });
  });
});

describe('a damaged row of a table that does not sync', () => {
  it('is reported only on its own device', async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.dispatch(setEntitlement(phone.services, 'subscribed'));
    const restarted = await damageRows(phone.services, 'deviceSettings');

    await syncInOrder(restarted, tablet);

    expect([restarted, tablet].map(device => listReports(device).length)).toEqual([1, 0]);
  });
});

describe.each([
  "payload = x'00'",
  'payload = NULL, is_deleted = 1',
  "causal_lengths = '['",
  "updated_at = 'text'",
  "device_id = ''",
])('a version 1 script with %s', assignment => {
  const { manifest, createServices } = readFrozenFormat(1);
  const condition = 'rowid = (SELECT min(rowid) FROM scripts WHERE NOT is_deleted)';
  const upgradeDevice = async () =>
    damageRows(await createServices(), 'scripts', { assignment, condition });

  it('makes every medication ask, because its owner is unknown', async () => {
    const restarted = await createTestDevice((await upgradeDevice()).services);

    expect(Object.keys(getChecksByName(restarted))).toHaveLength(manifest.medications.length);
  });

  it('is repaired from the version 1 sync file', async () => {
    const device = await upgradeDevice();

    await syncInOrder(device);

    expect(listMedicationFigures(device)).toEqual(manifest.medications);
  });
});
