import { getRestoreQuestions } from './restoreThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  addSampleScript,
  recordSamplePickup,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import {
  exportBackupText,
  readDatabaseRecords,
  restoreBackupText,
  VERSION_1_BACKUP,
} from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { createPause } from '../../../test/factories';
import { parseBackup } from '../../domain/backup/parseBackup';
import { toQuantity } from '../../domain/quantity/quantity';
import { putRecord } from '../../domain/records/recordChange';
import { indexByKey } from '../../domain/records/storedRecord';
import { findUsableScript } from '../../domain/scripts/scriptQueries';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { deleteMedication } from '../medications/medicationThunks';
import { deleteProfile } from '../profiles/profileThunks';
import { commitChanges } from '../records/commitChanges';
import { undoChanges } from '../records/undoChanges';
import { selectLeadDays } from '../settings/settingsSelectors';
import { updateSettings } from '../settings/settingsThunks';
import { adjustStock } from '../stock/stockThunks';

const CODE = createSampleCode(1);
const NEXT_SUPPLY = { code: createSampleCode(2), repeatsLeft: 4 };

let device: TestDevice;
let medicationId: string;

beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await device.dispatch(addSampleMedication({ script: { code: CODE } }));
});

const getSummary = () => device.getSummary(medicationId);

async function deleteAndRestore(backupText: string) {
  await device.dispatch(deleteMedication(medicationId));
  await restoreBackupText(device, backupText);
}

function restoreVersion1Backup() {
  const { people } = device.dispatch(getRestoreQuestions(parseBackup(VERSION_1_BACKUP)))!;
  return restoreBackupText(
    device,
    VERSION_1_BACKUP,
    people.map(({ profile }) => ({ incomingId: profile.id, kind: 'new', name: profile.id })),
  );
}

describe('restoreBackup', () => {
  it('is not limited by the free tier', async () => {
    await restoreVersion1Backup();

    expect(selectAllSummaries(device.getState())).toHaveLength(5);
  });

  it('writes nothing if the transaction fails', async () => {
    device.services.sql.onStatement = sql => {
      if (sql.includes('INTO owings')) {
        throw new Error('disk is full');
      }
    };

    await expect(restoreVersion1Backup()).rejects.toThrow('disk is full');

    const restartedDevice = await createTestDevice(device.services);
    expect(selectAllSummaries(restartedDevice.getState())).toHaveLength(1);
  });

  it('keeps an edit made after the backup', async () => {
    await device.dispatch(updateSettings({ leadDays: 10 }));
    const backupText = await exportBackupText(device);
    await device.dispatch(updateSettings({ leadDays: 14 }));

    await restoreBackupText(device, backupText);

    expect(selectLeadDays(device.getState())).toBe(14);
  });

  it('replaces a record with the newer version in the backup', async () => {
    const otherDevice = await createTestDevice();
    await device.dispatch(updateSettings({ leadDays: 10 }));
    await restoreBackupText(otherDevice, await exportBackupText(device));
    await device.dispatch(updateSettings({ leadDays: 14 }));

    await restoreBackupText(otherDevice, await exportBackupText(device));

    expect(selectLeadDays(otherDevice.getState())).toBe(14);
  });

  it('keeps a history entry removed', async () => {
    const adjustment = await device.dispatch(adjustStock(medicationId, toQuantity(50)));
    const backupText = await exportBackupText(device);
    await device.dispatch(undoChanges(adjustment));

    await restoreBackupText(device, backupText);

    expect(getSummary().totalQuantity).toBe(toQuantity(30));
  });

  it('restores a pickup that another device recorded after this one undid it', async () => {
    const otherDevice = await createTestDevice();
    await restoreBackupText(otherDevice, await exportBackupText(device));
    await device.dispatch(undoChanges(await device.dispatch(recordSamplePickup(medicationId))));
    otherDevice.setDate(getDay(1));
    await otherDevice.dispatch(recordSamplePickup(medicationId));

    await restoreBackupText(device, await exportBackupText(otherDevice));

    expect(findUsableScript(getSummary().scripts)).toBeNull();
  });

  it('restores a deleted profile with its medications', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    const profileId = await device.dispatch(addSampleProfile('Mum'));
    medicationId = await device.dispatch(addSampleMedication({ script: {} }));
    const expectedRecords = getSummary().records;
    const backupText = await exportBackupText(device);
    await device.dispatch(deleteProfile(profileId));

    await restoreBackupText(device, backupText);

    expect(getSummary().records).toEqual(expectedRecords);
  });
});

describe('restoreBackup of a deleted medication', () => {
  it('restores its records, its pause included', async () => {
    await device.dispatch(
      commitChanges('pauseSaved', () => [putRecord('pauses', createPause({ medicationId }))]),
    );
    const expectedRecords = getSummary().records;

    await deleteAndRestore(await exportBackupText(device));

    expect(getSummary().records).toEqual(expectedRecords);
  });

  it('changes nothing the second time', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(recordSamplePickup(medicationId, { owedQuantity: toQuantity(5) }));
    await deleteAndRestore(backupText);

    expect(await restoreBackupText(device, backupText)).toEqual([]);
  });

  it('omits a history entry that was removed before the deletion', async () => {
    const adjustment = await device.dispatch(adjustStock(medicationId, toQuantity(50)));
    const backupText = await exportBackupText(device);
    await device.dispatch(undoChanges(adjustment));

    await deleteAndRestore(backupText);

    expect(getSummary().totalQuantity).toBe(toQuantity(30));
  });

  it('does not show a code that was dispensed after the backup', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(recordSamplePickup(medicationId));

    await deleteAndRestore(backupText);

    expect(findUsableScript(getSummary().scripts)).toBeNull();
  });

  it('does not show a code that was superseded after the backup', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(addSampleScript(medicationId, NEXT_SUPPLY));

    await deleteAndRestore(backupText);

    expect(findUsableScript(getSummary().scripts)).toBeNull();
  });

  it('shows the next code from a newer backup that is restored second', async () => {
    const olderText = await exportBackupText(device);
    await device.dispatch(addSampleScript(medicationId, NEXT_SUPPLY));
    const newerText = await exportBackupText(device);
    await deleteAndRestore(olderText);

    await restoreBackupText(device, newerText);

    expect(findUsableScript(getSummary().scripts)?.code).toBe(NEXT_SUPPLY.code);
  });

  it('deducts every repeat that was collected after the backup', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(recordSamplePickup(medicationId));
    await device.dispatch(recordSamplePickup(medicationId));

    await deleteAndRestore(backupText);

    expect(getSummary().currentScript?.repeatsLeft).toBe(3);
  });

  it('shows a code whose pickup was undone', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(undoChanges(await device.dispatch(recordSamplePickup(medicationId))));

    await deleteAndRestore(backupText);

    expect(findUsableScript(getSummary().scripts)?.code).toBe(CODE);
  });

  it('completes its history from a newer backup that is restored second', async () => {
    const olderText = await exportBackupText(device);
    await device.dispatch(recordSamplePickup(medicationId));
    await device.dispatch(adjustStock(medicationId, toQuantity(-2)));
    const newerText = await exportBackupText(device);
    await deleteAndRestore(olderText);

    await restoreBackupText(device, newerText);

    expect(getSummary().totalQuantity).toBe(toQuantity(58));
  });

  it('survives a sync with a device that holds its tombstones', async () => {
    const backupText = await exportBackupText(device);
    await device.dispatch(recordSamplePickup(medicationId));
    await device.dispatch(deleteMedication(medicationId));
    const remoteRecords = await readDatabaseRecords(device);

    await restoreBackupText(device, backupText);

    expect(mergeRecords(indexByKey(await readDatabaseRecords(device)), remoteRecords)).toEqual([]);
  });
});
