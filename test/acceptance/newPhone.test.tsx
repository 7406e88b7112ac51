import { screen } from '@testing-library/react-native';

import { SAMPLE_SYNC_KEY } from '../../dev/samples/sampleSyncKey';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { selectShouldOfferBackup } from '../../src/features/backup/backupSelectors';
import { selectIsLockEnabled } from '../../src/features/lock/lockSelectors';
import { exportBackupText, VERSION_1_BACKUP } from '../backups';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { getDay } from '../dates';
import { createCarerDevice, createMumDevice, describePeople, MUM, SAM } from '../households';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

const LOCK_OFFER = 'Turn on the lock';

async function restoreFromHome() {
  const services = await createTestServices();
  services.files.fileToPick = { name: 'backup.json', text: VERSION_1_BACKUP };
  await renderApp(services);
  await pressButton(/^Moving from another phone\?/);
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose file');
  await pressButton('Restore backup');
  return services;
}

describe('a new phone', () => {
  it('restores a backup from Home, then turns on the lock', async () => {
    const services = await restoreFromHome();

    await pressButton(/^Turn on the lock/);

    expect(selectIsLockEnabled((await createTestDevice(services)).getState())).toBe(true);
    expect(screen.queryByText(LOCK_OFFER)).toBeNull();
  });

  it('joins another device from Home, then offers the lock', async () => {
    const services = await createTestServices();
    services.sync.otherDeviceFile = 'valid';
    await renderApp(services);

    await pressButton(/^Moving from another phone\?/);
    await pressButton(/^Join my other device/);
    await pressButton('Join my other device');
    await fillField('Sync key', SAMPLE_SYNC_KEY);
    await pressButton('Join');
    await pressButton('Back');

    expect(await screen.findByText(LOCK_OFFER)).toBeOnTheScreen();
  });
});

describe('the backup offer', () => {
  it('does not return once dismissed', async () => {
    const device = await createTestDevice();
    await device.dispatch(addSampleMedication());
    device.setDate(getDay(90));
    await renderApp(device.services);

    await pressButton('Dismiss');

    device.services.clock.setDate(getDay(400));
    expect(selectShouldOfferBackup((await createTestDevice(device.services)).getState())).toBe(
      false,
    );
  });
});

describe('the backup of another person', () => {
  it('is restored to the new profile that the user names', async () => {
    const { services } = await createCarerDevice();
    services.files.fileToPick = {
      name: 'backup.json',
      text: await exportBackupText(await createMumDevice()),
    };
    await renderApp(services);
    await pressControl('tab', 'Settings');
    await pressButton(/^Restore from a backup/);
    await pressButton('Choose file');
    await pressButton('Restore backup');

    await pressControl('radio', /^Someone new/);
    await fillField('Their name', 'Mum');
    await pressButton('Restore backup');

    expect(describePeople(await createTestDevice(services))).toEqual([SAM, MUM]);
  });
});
