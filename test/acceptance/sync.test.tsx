import { screen } from '@testing-library/react-native';

import { SAMPLE_SYNC_KEY } from '../../dev/samples/sampleSyncKey';
import { formatSyncKey } from '../../src/domain/sync/syncKey';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';
import { createSyncedPair, getConfiguration, getOwnFileName } from '../sync/syncDevices';

async function openSyncScreen({ services }: TestDevice): Promise<void> {
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressButton(/^Cloud sync/);
}

async function openJoinStep(): Promise<TestDevice> {
  const device = await createTestDevice();
  device.services.sync.otherDeviceFile = 'valid';
  device.services.camera.permission = 'granted';
  await openSyncScreen(device);
  await pressButton('Join my other device');
  return device;
}

async function submitKey(text: string): Promise<void> {
  await fillField('Sync key', text);
  await pressButton('Join');
}

describe('turning sync on', () => {
  it('shows the new key as a QR code and as text', async () => {
    const device = await createTestDevice();
    await openSyncScreen(device);

    await pressButton('Choose a folder');

    const { syncKey } = getConfiguration(await createTestDevice(device.services));
    expect(screen.getByLabelText('QR code of the sync key')).toBeOnTheScreen();
    expect(screen.getByText(formatSyncKey(syncKey))).toBeOnTheScreen();
  });

  it('writes nothing when the picker is cancelled', async () => {
    const device = await createTestDevice();
    device.services.sync.pickOutcome = 'cancelled';
    await openSyncScreen(device);

    await pressButton('Choose a folder');

    expect(device.services.sync.drive.listFileNames()).toEqual([]);
  });

  it('reports a picker that fails', async () => {
    const device = await createTestDevice();
    jest.spyOn(device.services.sync, 'pickDirectory').mockRejectedValue(new Error('no provider'));
    await openSyncScreen(device);

    await pressButton('Choose a folder');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t reach the sync folder/);
  });

  it('reports a full drive', async () => {
    const device = await createTestDevice();
    device.services.sync.driveState = 'driveFull';
    await openSyncScreen(device);

    await pressButton('Choose a folder');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your cloud drive is full/);
  });

  it('asks for the key when the directory is already in use', async () => {
    const device = await createTestDevice();
    device.services.sync.otherDeviceFile = 'valid';
    await openSyncScreen(device);

    await pressButton('Choose a folder');

    expect(screen.getByText('Enter the key')).toBeOnTheScreen();
  });
});

describe('joining another device', () => {
  it('receives its medications with a typed key', async () => {
    const { services } = await openJoinStep();

    await submitKey(SAMPLE_SYNC_KEY.toLowerCase().replace('00', '-oo '));

    const summaries = selectAllSummaries((await createTestDevice(services)).getState());
    expect(summaries).toMatchObject([{ medication: { name: 'Rosuvastatin' } }]);
  });

  it('accepts a scanned key', async () => {
    const { services } = await openJoinStep();
    services.recognition.scan = { lines: [], barcodes: ['9300000000000', SAMPLE_SYNC_KEY] };

    await pressButton('Scan the key');
    await pressButton('Take photo');

    expect(await screen.findByText('1 other device')).toBeOnTheScreen();
  });

  it('reports a typo as a typo', async () => {
    await openJoinStep();

    await submitKey(SAMPLE_SYNC_KEY.replace('E', 'F'));

    expect(screen.getByText(/There is a typing mistake in this key/)).toBeOnTheScreen();
  });

  it('reports a valid key of another directory', async () => {
    const { phone } = await createSyncedPair();
    await openJoinStep();

    await submitKey(getConfiguration(phone).syncKey);

    expect(screen.getByText(/This key is for a different folder/)).toBeOnTheScreen();
  });

  it('reports a directory with no sync file', async () => {
    await openSyncScreen(await createTestDevice());

    await pressButton('Join my other device');

    expect(screen.getByRole('alert')).toHaveTextContent(/no Daysworth files yet/);
  });

  it('can replace a cloud copy whose key is lost', async () => {
    const device = await openJoinStep();

    await pressButton('I no longer have the key');
    await pressButton('Delete it and start again');

    expect(device.services.sync.drive.listFileNames()).toEqual([getOwnFileName(device)]);
  });
});

describe('with sync on', () => {
  it('shows the last sync and the device count in Settings', async () => {
    const { phone } = await createSyncedPair();
    phone.services.clock.setDate(TODAY, '14:30');
    await renderApp(phone.services);

    await pressControl('tab', 'Settings');

    expect(screen.getByText('Last synced today at 2:30 pm · 1 other device')).toBeOnTheScreen();
  });

  it('shows no banner on Home while the drive is offline', async () => {
    const { phone } = await createSyncedPair();
    phone.services.sync.driveState = 'unavailable';

    await renderApp(phone.services);

    expect(screen.queryByText('Sync needs your attention')).toBeNull();
  });

  it('recovers from revoked access through the banner on Home', async () => {
    const { phone } = await createSyncedPair();
    phone.services.sync.driveState = 'accessRevoked';
    await renderApp(phone.services);

    await pressButton(/^Sync needs your attention/);
    await pressButton('Choose the folder again');

    expect(screen.getByText('Sync is on')).toBeOnTheScreen();
  });

  it('recovers from an unreadable file when the user removes it', async () => {
    const { phone } = await createSyncedPair();
    phone.services.sync.drive.writeFile('daysworth-01.sync', new Uint8Array());
    await openSyncScreen(phone);

    await pressButton('Remove that file');
    await pressButton('Remove file');

    expect(screen.getByText('Sync is on')).toBeOnTheScreen();
  });
});

describe('turning sync off', () => {
  it.each([
    [/^Keep the cloud copy/, 2],
    [/^Remove the cloud copy/, 0],
  ])('with %s leaves %i files', async (choice, expectedFileCount) => {
    const { phone } = await createSyncedPair();
    await openSyncScreen(phone);

    await pressButton('Turn off sync');
    await pressButton(choice);

    expect(screen.getByRole('button', { name: 'Choose a folder' })).toBeOnTheScreen();
    expect(phone.services.sync.drive.listFileNames()).toHaveLength(expectedFileCount);
  });

  it('reports a cloud copy that could not be removed', async () => {
    const { phone } = await createSyncedPair();
    await openSyncScreen(phone);
    phone.services.sync.driveState = 'unavailable';

    await pressButton('Turn off sync');
    await pressButton(/^Remove the cloud copy/);

    expect(await screen.findByText('Couldn’t remove the cloud copy')).toBeOnTheScreen();
  });
});
