import { deleteAll } from './deleteThunks';
import { addSampleMedication, setEntitlement } from '../../../dev/samples/sampleThunks';
import { FAKE_SYNC_DIRECTORY } from '../../../dev/sync.fake';
import { readDatabaseRecords } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enableTestSync, getConfiguration, syncInOrder } from '../../../test/sync/syncDevices';
import { getRecordKey } from '../../domain/records/tables';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';
import { exportAll } from '../backup/exportAll';
import { loadErrorLog, logError } from '../errorLog/errorLogThunks';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectEntitlement } from '../settings/settingsSelectors';
import { disableSync } from '../sync/syncConfigurationThunks';
import { reauthorizeDirectory } from '../sync/syncSetupThunks';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(addSampleMedication());
});

afterEach(() => jest.useRealTimers());

describe('deleteAll', () => {
  it('leaves no record or tombstone except a new primary profile', async () => {
    await device.dispatch(deleteAll());

    expect((await readDatabaseRecords(device)).map(getRecordKey)).toEqual(['profiles/primary']);
  });

  it('replaces the database key', async () => {
    const previousKey = await device.services.keyStore.readKey();

    await device.dispatch(deleteAll());

    expect(await device.services.keyStore.readKey()).not.toEqual(previousKey);
  });

  it('deletes the exported files', async () => {
    await device.dispatch(exportAll());

    await device.dispatch(deleteAll());

    expect(device.services.files.exportedFiles.size).toBe(0);
  });

  it('empties the share inbox', async () => {
    device.services.incomingShares.shareText('A script link');

    await device.dispatch(deleteAll());

    expect(await device.services.incomingShares.takeSharedTexts()).toEqual([]);
  });

  it('removes the cloud copy', async () => {
    await enableTestSync(device);

    await device.dispatch(deleteAll());

    expect(await device.services.sync.listFileNames()).toEqual([]);
  });

  it('removes a cloud copy that was kept when sync was turned off', async () => {
    await enableTestSync(device);
    await device.dispatch(disableSync());

    await (await createTestDevice(device.services)).dispatch(deleteAll());

    expect(await device.services.sync.listFileNames()).toEqual([]);
  });

  it('empties a directory that sync left for another', async () => {
    const { sync } = device.services;
    await enableTestSync(device);
    jest.spyOn(sync, 'pickDirectory').mockResolvedValue({ handle: 'other', name: 'Health' });
    await device.dispatch(reauthorizeDirectory(getConfiguration(device)));
    const listFileNames = jest.spyOn(sync, 'listFileNames');

    await device.dispatch(deleteAll());

    expect(listFileNames).toHaveBeenCalledWith(FAKE_SYNC_DIRECTORY);
  });

  it('releases the directory of a kept cloud copy only after emptying it', async () => {
    const releaseDirectory = jest.spyOn(device.services.sync, 'releaseDirectory');
    await enableTestSync(device);

    await device.dispatch(disableSync());
    expect(releaseDirectory).not.toHaveBeenCalled();
    await device.dispatch(deleteAll());

    expect(releaseDirectory).toHaveBeenCalledTimes(1);
  });

  it('deletes nothing when it is cancelled during the wait for the drive', async () => {
    await enableTestSync(device);
    const abortController = new AbortController();

    const deletion = device.dispatch(deleteAll(abortController.signal));
    abortController.abort();

    expect(await deletion).toBe('cancelled');
    await syncInOrder(device);
    expect(await device.services.sync.listFileNames()).toHaveLength(1);
    expect(selectAllSummaries(device.getState())).toHaveLength(1);
  });

  it('keeps the last known entitlement', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));

    await device.dispatch(deleteAll());

    expect(selectEntitlement((await createTestDevice(device.services)).getState())).toBe(
      'subscribed',
    );
  });

  it('deletes the error log', async () => {
    device.dispatch(logError('sync', new Error('failed')));

    await device.dispatch(deleteAll());

    expect(await (await createTestDevice(device.services)).dispatch(loadErrorLog())).toEqual([]);
  });

  it('reports a cloud copy that cannot be removed, and still deletes the database', async () => {
    await enableTestSync(device);
    jest.spyOn(device.services.sync, 'deleteFile').mockRejectedValue(new Error('drive is offline'));

    expect(await device.dispatch(deleteAll())).toEqual(['cloudCopyRemains']);
    expect(selectAllSummaries(device.getState())).toEqual([]);
  });

  it('reports a database that cannot be deleted, and reopens it', async () => {
    jest
      .spyOn(device.services.sql, 'deleteDatabase')
      .mockRejectedValue(new Error('file is locked'));

    expect(await device.dispatch(deleteAll())).toEqual(['deviceDataRemains']);
    expect(selectAllSummaries(device.getState())).toHaveLength(1);
  });

  it('reports a service that hangs, and still deletes the database', async () => {
    jest.useFakeTimers();
    jest.spyOn(device.services.reminders, 'cancelAll').mockReturnValue(new Promise(() => {}));

    const failuresPromise = device.dispatch(deleteAll());
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(await failuresPromise).toEqual(['deviceDataRemains']);
    expect(selectAllSummaries(device.getState())).toEqual([]);
  });
});
