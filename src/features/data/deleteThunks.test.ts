import { deleteAll } from './deleteThunks';
import { exportAll } from './exportAll';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { readDatabaseRecords } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enableTestSync } from '../../../test/sync/syncDevices';
import { getRecordKey } from '../../domain/records/tables';
import { SERVICE_TIMEOUT_MS } from '../../services/withTimeout';
import { selectAllSummaries } from '../medications/medicationSelectors';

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
