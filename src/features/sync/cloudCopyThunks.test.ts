import { reauthorizeCloudCopyRemoval, retryCloudCopyRemoval } from './cloudCopyThunks';
import { selectUnremovedCloudCopy } from './syncSelectors';
import { resetSyncDirectory } from './syncSetupThunks';
import { FAKE_SYNC_DIRECTORY } from '../../../dev/sync.fake';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enableTestSync, getOwnFileName } from '../../../test/sync/syncDevices';
import { deleteAll } from '../deletion/deleteThunks';

let device: TestDevice;

const getCloudCopy = () => selectUnremovedCloudCopy(device.getState())!;

beforeEach(async () => {
  const firstLaunch = await createTestDevice();
  await enableTestSync(firstLaunch);
  firstLaunch.services.sync.driveState = 'unavailable';
  await firstLaunch.dispatch(deleteAll());
  device = await createTestDevice(firstLaunch.services);
});

describe('retryCloudCopyRemoval', () => {
  it('removes the files and the notice after a restart', async () => {
    device.services.sync.driveState = 'available';

    await device.dispatch(retryCloudCopyRemoval(getCloudCopy()));

    expect(device.services.sync.drive.listFileNames()).toEqual([]);
    expect(getCloudCopy()).toBeNull();
  });

  it('keeps the notice when it fails', async () => {
    await expect(device.dispatch(retryCloudCopyRemoval(getCloudCopy()))).rejects.toThrow();

    expect(getCloudCopy()).not.toBeNull();
  });

  it('deletes nothing in a directory where sync was turned on again', async () => {
    device.services.sync.driveState = 'available';
    await device.dispatch(resetSyncDirectory(FAKE_SYNC_DIRECTORY));

    await device.dispatch(retryCloudCopyRemoval(getCloudCopy()));

    expect(device.services.sync.drive.listFileNames()).toEqual([getOwnFileName(device)]);
  });
});

describe('reauthorizeCloudCopyRemoval', () => {
  it('removes the files once access is granted again', async () => {
    device.services.sync.driveState = 'accessRevoked';

    await device.dispatch(reauthorizeCloudCopyRemoval(getCloudCopy()));

    expect(device.services.sync.drive.listFileNames()).toEqual([]);
  });

  it('rejects another directory', async () => {
    jest
      .spyOn(device.services.sync, 'pickDirectory')
      .mockResolvedValue({ handle: 'other', name: 'Photos' });

    await expect(
      device.dispatch(reauthorizeCloudCopyRemoval(getCloudCopy())),
    ).rejects.toMatchObject({
      problem: 'accessRevoked',
    });
  });
});
