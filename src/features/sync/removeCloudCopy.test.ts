import { removeCloudCopy } from './removeCloudCopy';
import { runFullSync, runSync } from './runSync';
import { selectSyncFailure } from './syncSelectors';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import type { FakeSyncService } from '../../../dev/sync.fake';
import { createTestDevice } from '../../../test/createTestDevice';
import { createSyncedPair, getOwnFileName, syncInOrder } from '../../../test/sync/syncDevices';
import { DRIVE_TIMEOUT_MS } from '../../storage/sync/SyncDirectoryClient';
import { selectAllSummaries } from '../medications/medicationSelectors';

/** Delays the effect of the next call of one method. It needs fake timers. */
function delayNextCall(
  service: FakeSyncService,
  methodName: 'listFileNames' | 'readFile' | 'writeFile',
  delayMs: number,
): void {
  const method = service[methodName];
  Reflect.set(service, methodName, async (...parameters: unknown[]) => {
    Reflect.set(service, methodName, method);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return Reflect.apply(method, service, parameters);
  });
}

afterEach(() => jest.useRealTimers());

describe('removeCloudCopy', () => {
  it('resolves syncOff when sync is off', async () => {
    const device = await createTestDevice();

    expect(await device.dispatch(removeCloudCopy())).toBe('syncOff');
  });

  it('deletes every sync file and conflict copy, and no other file', async () => {
    const { phone } = await createSyncedPair();
    const { drive } = phone.services.sync;
    drive.writeFile(getOwnFileName(phone).replace('.sync', ' (1).sync'), new Uint8Array());
    drive.writeFile('daysworth-backup.json', new Uint8Array());

    expect(await phone.dispatch(removeCloudCopy())).toBe('removed');
    expect(drive.listFileNames()).toEqual(['daysworth-backup.json']);
  });

  it.each(['listFileNames', 'readFile', 'writeFile'] as const)(
    'leaves no file when one sync is waiting for %s and another is queued',
    async methodName => {
      const { phone } = await createSyncedPair();
      await phone.dispatch(addSampleMedication());
      jest.useFakeTimers();
      delayNextCall(phone.services.sync, methodName, 1_000);
      const syncs = [phone.dispatch(runSync()), phone.dispatch(runSync())];
      await jest.advanceTimersByTimeAsync(1);

      await Promise.all([...syncs, phone.dispatch(removeCloudCopy()), jest.runAllTimersAsync()]);

      expect(phone.services.sync.drive.listFileNames()).toEqual([]);
    },
  );

  it('keeps a running sync from merging records, even when the removal fails', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet);
    jest.spyOn(phone.services.sync, 'deleteFile').mockRejectedValue(new Error('provider crashed'));
    jest.useFakeTimers();
    delayNextCall(phone.services.sync, 'readFile', 1_000);
    const sync = phone.dispatch(runSync());
    await jest.advanceTimersByTimeAsync(1);

    await Promise.all([sync, phone.dispatch(removeCloudCopy()), jest.runAllTimersAsync()]);

    expect(selectAllSummaries(phone.getState())).toEqual([]);
  });

  it('resolves failed while a write that has timed out can still complete', async () => {
    const { phone } = await createSyncedPair();
    await phone.dispatch(addSampleMedication());
    jest.useFakeTimers();
    delayNextCall(phone.services.sync, 'writeFile', 3 * DRIVE_TIMEOUT_MS);
    void phone.dispatch(runSync());
    await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS);

    const removal = phone.dispatch(removeCloudCopy());
    await jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS);

    expect(await removal).toBe('failed');
  });

  it('can be repeated after a failure', async () => {
    const { phone } = await createSyncedPair();
    jest
      .spyOn(phone.services.sync, 'deleteFile')
      .mockRejectedValueOnce(new Error('provider crashed'));

    expect(await phone.dispatch(removeCloudCopy())).toBe('failed');
    expect(await phone.dispatch(removeCloudCopy())).toBe('removed');
  });

  it('makes another device stop without uploading, also after a restart', async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.dispatch(removeCloudCopy());
    await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet);

    const restartedTablet = await createTestDevice(tablet.services);
    await restartedTablet.dispatch(runFullSync());

    expect(selectSyncFailure(restartedTablet.getState())).toEqual({ problem: 'cloudCopyMissing' });
    expect(tablet.services.sync.drive.listFileNames()).toEqual([]);
  });

  it('makes another device stop in the middle of its sync', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.dispatch(addSampleMedication());
    jest.useFakeTimers();
    delayNextCall(tablet.services.sync, 'readFile', 1_000);
    const sync = tablet.dispatch(runSync());
    await jest.advanceTimersByTimeAsync(1);

    await phone.dispatch(removeCloudCopy());
    await Promise.all([sync, jest.runAllTimersAsync()]);

    expect(tablet.services.sync.drive.listFileNames()).toEqual([]);
  });
});
