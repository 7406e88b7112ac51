import {
  selectLastBackupDate,
  selectShouldOfferBackup,
  selectShouldOfferLock,
} from './backupSelectors';
import { exportAll, saveBackup } from './exportAll';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { exportBackupText, restoreBackupText, VERSION_1_BACKUP } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { createMumDevice, NEW_MUM } from '../../../test/households';
import { enableTestSync } from '../../../test/sync/syncDevices';
import { parseBackup } from '../../domain/backup/parseBackup';
import { commitChanges } from '../records/commitChanges';
import { recoverFromBackup } from '../restore/recoveryThunks';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(addSampleMedication());
});

async function exportAndWait(): Promise<void> {
  await device.dispatch(exportAll());
  await new Promise(resolve => setImmediate(resolve));
  await device.dispatch(commitChanges('queueDrained', () => []));
}

function shouldOfferBackupOn(day: number): boolean {
  device.setDate(getDay(day));
  return selectShouldOfferBackup(device.getState());
}

describe('selectLastBackupDate', () => {
  it('is the date of the last export', async () => {
    await exportAndWait();

    expect(selectLastBackupDate(device.getState())).toBe(TODAY);
  });

  it('ignores an export whose share sheet was cancelled', async () => {
    jest.spyOn(device.services.shareSheet, 'shareFiles').mockResolvedValue(false);

    await exportAndWait();

    expect(selectLastBackupDate(device.getState())).toBeNull();
  });

  it('ignores a share whose delivery the platform does not report', async () => {
    device.services.shareSheet.isDeliveryReported = false;

    await exportAndWait();

    expect(selectLastBackupDate(device.getState())).toBeNull();
  });

  it('is the date of the last saved backup', async () => {
    await device.dispatch(saveBackup());

    expect(device.services.files.savedPaths).toEqual([`Daysworth-backup-${TODAY}.json`]);
    expect(selectLastBackupDate(device.getState())).toBe(TODAY);
  });

  it('ignores a save that was cancelled', async () => {
    device.services.files.saveOutcome = 'cancelled';

    await device.dispatch(saveBackup());

    expect(selectLastBackupDate(device.getState())).toBeNull();
  });

  it('ignores a save that failed', async () => {
    jest.spyOn(device.services.files, 'saveJsonFile').mockRejectedValue(new Error('no bytes'));

    await expect(device.dispatch(saveBackup())).rejects.toThrow();

    expect(selectLastBackupDate(device.getState())).toBeNull();
  });

  it('is the date of the backup that a new device restored', async () => {
    device = await createTestDevice();

    await restoreBackupText(device, VERSION_1_BACKUP);

    expect(selectLastBackupDate(device.getState())).toBe(getDay(-4));
  });

  it('ignores the backup of another household', async () => {
    await restoreBackupText(device, await exportBackupText(await createMumDevice()), NEW_MUM);

    expect(selectLastBackupDate(device.getState())).toBeNull();
  });
});

describe('selectShouldOfferBackup', () => {
  it('becomes true 90 days after the first medication', () => {
    expect([89, 90].map(shouldOfferBackupOn)).toEqual([false, true]);
  });

  it('becomes true 90 days after the last backup', async () => {
    device.setDate(getDay(30));
    await exportAndWait();

    expect([119, 120].map(shouldOfferBackupOn)).toEqual([false, true]);
  });

  it('counts from the restore on a new device', async () => {
    const backupText = await exportBackupText(device);
    device = await createTestDevice();
    device.setDate(getDay(200));

    await restoreBackupText(device, backupText);

    expect([289, 290].map(shouldOfferBackupOn)).toEqual([false, true]);
  });

  it('is false while sync is on', async () => {
    await enableTestSync(device);

    expect(shouldOfferBackupOn(90)).toBe(false);
  });
});

describe('selectShouldOfferLock', () => {
  it('is true after a recovery, which turns the lock off', async () => {
    await device.dispatch(recoverFromBackup(parseBackup(VERSION_1_BACKUP)));

    expect(selectShouldOfferLock(device.getState())).toBe(true);
  });

  it('is false after a restore on a device that had medications', async () => {
    await restoreBackupText(device, await exportBackupText(await createMumDevice()), NEW_MUM);

    expect(selectShouldOfferLock(device.getState())).toBe(false);
  });
});
