import {
  reauthorizeCloudCopyRemoval,
  removePickedCloudCopy,
  retryCloudCopyRemoval,
} from './cloudCopyThunks';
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

describe('removePickedCloudCopy', () => {
  beforeEach(async () => {
    const previousInstall = await createTestDevice();
    await enableTestSync(previousInstall);
    device = await createTestDevice();
    device.services.sync.drive = previousInstall.services.sync.drive;
  });

  it('removes a copy that the database has no record of, and no other file', async () => {
    device.services.sync.drive.writeFile('notes.txt', new Uint8Array(1));

    await device.dispatch(removePickedCloudCopy());

    expect(device.services.sync.drive.listFileNames()).toEqual(['notes.txt']);
  });

  it('does not report a removal in a directory without sync files', async () => {
    jest.spyOn(device.services.sync, 'listFileNames').mockResolvedValue(['notes.txt']);

    await device.dispatch(removePickedCloudCopy());

    expect(device.getState().toast?.message).toContain('nothing was deleted');
  });

  it('deletes nothing when the picker is cancelled', async () => {
    device.services.sync.pickOutcome = 'cancelled';

    await device.dispatch(removePickedCloudCopy());

    expect(device.services.sync.drive.listFileNames()).toHaveLength(1);
  });

  it('releases the directory when the drive fails', async () => {
    const releaseDirectory = jest.spyOn(device.services.sync, 'releaseDirectory');
    device.services.sync.driveState = 'unavailable';

    await expect(device.dispatch(removePickedCloudCopy())).rejects.toThrow();

    expect(releaseDirectory).toHaveBeenCalledWith(FAKE_SYNC_DIRECTORY);
  });
});

describe('removePickedCloudCopy with a recorded copy', () => {
  const PICKED_DIRECTORY = { ...FAKE_SYNC_DIRECTORY, handle: 'other' };

  beforeEach(() => {
    device.services.sync.driveState = 'available';
    jest.spyOn(device.services.sync, 'pickDirectory').mockResolvedValue(PICKED_DIRECTORY);
  });

  it('forgets the copy that it removed through another handle', async () => {
    await device.dispatch(removePickedCloudCopy());

    expect(getCloudCopy()).toBeNull();
  });

  it('keeps the copy in another directory of the same name', async () => {
    const { sync } = device.services;
    jest
      .spyOn(sync, 'listFileNames')
      .mockResolvedValueOnce([])
      .mockResolvedValue(sync.drive.listFileNames());

    await device.dispatch(removePickedCloudCopy());

    expect(getCloudCopy()).toMatchObject({ directory: FAKE_SYNC_DIRECTORY });
  });
});
