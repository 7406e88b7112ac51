import { act, screen } from '@testing-library/react-native';

import { damageRows } from './damageRows';
import type { FakeServices } from '../../dev/createFakeServices';
import { applyFakeOption } from '../../dev/preview/fakeOptions';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { type FakeSyncService } from '../../dev/sync.fake';
import type { TableName } from '../../src/domain/records/tables';
import { disableSync } from '../../src/features/sync/syncConfigurationThunks';
import { DRIVE_TIMEOUT_MS } from '../../src/storage/sync/SyncDirectoryClient';
import { createTestDevice } from '../createTestDevice';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';
import { enableTestSync } from '../sync/syncDevices';

const code = createSampleCode(1);

function launchWithDamage(table: TableName) {
  return launchMedicationDetail({ script: { code } }, device => damageRows(device.services, table));
}

describe('a medication with a damaged record', () => {
  it('shows its code only after a confirmation', async () => {
    await launchWithDamage('stockEvents');

    await pressButton('Show code');
    expect(screen.queryByText(code)).toBeNull();
    await pressButton('Show the code anyway');

    expect(screen.getByText(code)).toBeVisible();
  });

  it('does not read "As needed" without its schedule', async () => {
    await launchWithDamage('schedules');

    expect(screen.getAllByText(/Dose not known/)).not.toEqual([]);
    expect(screen.queryByText(/As needed/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Show Code', () => {
  async function showCodeWithDrive(driveState: FakeSyncService['driveState']) {
    await launchMedicationDetail({ script: { code } }, async device => {
      await enableTestSync(device);
      device.services.sync.driveState = driveState;
    });
    await pressButton('Show code');
  }

  it('warns beside the code when sync has been failing', async () => {
    await showCodeWithDrive('unavailable');

    expect(screen.getByText('Sync has been failing')).toBeVisible();
    expect(screen.getByText(code)).toBeVisible();
  });

  it('does not warn when sync works', async () => {
    await showCodeWithDrive('available');

    expect(screen.queryByText(/Another device may have used/)).toBeNull();
  });
});

describe('Delete all', () => {
  async function confirmDeletion(injectFault: (services: FakeServices) => void) {
    const device = await createTestDevice();
    await device.dispatch(addSampleMedication());
    await enableTestSync(device);
    await device.dispatch(disableSync());
    await renderApp(device.services);
    injectFault(device.services);
    await pressControl('tab', 'Settings');
    await pressButton(/^Delete all/);
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    return device.services;
  }

  it('leaves a retry on Home when the drive is unavailable', async () => {
    const { sync } = await confirmDeletion(services => (services.sync.driveState = 'unavailable'));
    sync.driveState = 'available';

    await pressButton('The cloud copy is still there');
    await pressButton('Try again');

    expect(sync.drive.listFileNames()).toEqual([]);
  });

  it('can be cancelled while the drive hangs', async () => {
    await confirmDeletion(services => applyFakeOption(services, 'sync.listFileNames', 'hang'));

    await pressButton('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(DRIVE_TIMEOUT_MS));

    await pressControl('tab', 'Home');
    expect(screen.getByRole('button', { name: /^Metformin/ })).toBeVisible();
  });

  it('does not say that nothing was deleted when no new database can be created', async () => {
    await confirmDeletion(services => (services.sql.isDiskFull = true));

    expect(await screen.findByText('Your phone is full')).toBeVisible();
    expect(screen.queryByText('Nothing has been deleted.')).toBeNull();
  });
});
