import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { selectShouldOfferBackup } from '../../src/features/backup/backupSelectors';
import { describeSyncSupport } from '../../src/widgets/sync/describeSync';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { enableTestSync, getConfiguration, syncInOrder } from '../sync/syncDevices';

let device: TestDevice;

async function openSettings(): Promise<void> {
  await renderApp(device.services);
  await pressControl('tab', 'Settings');
}

async function pickLocalDirectory(buttonLabel = 'Choose a folder'): Promise<void> {
  device.services.sync.isDirectoryLocal = true;
  await openSettings();
  await pressButton(/^Cloud sync/);
  await pressButton(buttonLabel);
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('picking a local directory', () => {
  it('asks before it writes a file', async () => {
    await pickLocalDirectory();

    expect(screen.getByText('That folder is only on this phone')).toBeOnTheScreen();
    expect(device.services.sync.drive.listFileNames()).toEqual([]);
  });

  it('turns sync on in the cloud directory that is picked next', async () => {
    await pickLocalDirectory();
    device.services.sync.isDirectoryLocal = false;

    await pressButton(/^Choose a cloud folder/);

    expect(getConfiguration(await createTestDevice(device.services)).isDirectoryLocal).toBe(false);
  });

  it('turns sync on in the local directory if the user keeps it', async () => {
    await pickLocalDirectory();

    await pressButton(/^Use this folder anyway/);

    expect(getConfiguration(await createTestDevice(device.services)).isDirectoryLocal).toBe(true);
  });

  it('releases the grant when the sheet is closed', async () => {
    const releaseDirectory = jest.spyOn(device.services.sync, 'releaseDirectory');
    await pickLocalDirectory();

    await pressButton('Close');

    expect(releaseDirectory).toHaveBeenCalledTimes(1);
  });

  it('asks a joining device for the cloud directory', async () => {
    await pickLocalDirectory('Join my other device');

    expect(screen.getByRole('alert')).toHaveTextContent(/only on this phone.*iCloud Drive/);
  });
});

describe('a configured directory that a sync finds to be local', () => {
  beforeEach(async () => {
    await enableTestSync(device);
    device.services.sync.isDirectoryLocal = true;
    await syncInOrder(device);
  });

  it('is described as no backup in Settings', async () => {
    await openSettings();

    expect(screen.getByText('Only on this phone, so not a backup')).toBeOnTheScreen();
  });

  it('replaces the status "Sync is on"', async () => {
    await openSettings();

    await pressButton(/^Cloud sync/);

    expect(screen.getByText('This is not a backup')).toBeOnTheScreen();
    expect(screen.queryByText('Sync is on')).toBeNull();
  });

  it('does not suppress the backup offer', async () => {
    await device.dispatch(addSampleMedication());

    device.setDate(getDay(90));

    expect(selectShouldOfferBackup(device.getState())).toBe(true);
  });
});

it('names the drives of Android on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const { drives } = describeSyncSupport();
  platform.restore();

  expect(drives).toBe('Google Drive or Nextcloud');
});
