import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { VERSION_1_BACKUP } from '../backups';
import { createTestDevice } from '../createTestDevice';
import { pressButton, renderApp } from '../renderApp';

let services: FakeServices;

beforeEach(async () => {
  const device = await createTestDevice();
  await device.dispatch(addSampleMedication({ name: 'Warfarin' }));
  services = device.services;
});

describe('recovery from a missing key', () => {
  beforeEach(async () => {
    await services.keyStore.deleteKey();
    await renderApp(services);
  });

  async function chooseFile(text: string) {
    services.files.fileToPick = { name: 'backup.json', text };
    await pressButton('Restore from a backup');
    await pressButton('Choose file');
  }

  it('restores a backup', async () => {
    await chooseFile(VERSION_1_BACKUP);
    await pressButton('Restore backup');

    expect(await screen.findByText(/^Atorvastatin/)).toBeOnTheScreen();
  });

  it('erases nothing when the backup is invalid', async () => {
    const replaceDatabase = jest.spyOn(services.sql, 'replaceDatabase');

    await chooseFile('Shopping list');

    expect(screen.getByText(/isn’t a Daysworth backup/)).toBeOnTheScreen();
    expect(replaceDatabase).not.toHaveBeenCalled();
  });

  it('starts again only after a confirmation', async () => {
    const replaceDatabase = jest.spyOn(services.sql, 'replaceDatabase');

    await pressButton('Start again');
    expect(replaceDatabase).not.toHaveBeenCalled();
    await pressButton('Erase and start again');

    expect(await screen.findByText('Add your first medicine')).toBeOnTheScreen();
  });
});

describe('recovery from a keychain error', () => {
  it('opens the data on a retry', async () => {
    jest.spyOn(services.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain is locked'));
    await renderApp(services);

    await pressButton('Try again');

    expect(await screen.findByText(/^Warfarin/)).toBeOnTheScreen();
  });

  it('still has the data after Start again has failed', async () => {
    const spies = (['readKey', 'writeKey'] as const).map(methodName =>
      jest.spyOn(services.keyStore, methodName).mockRejectedValue(new Error('keychain is locked')),
    );
    await renderApp(services);
    await pressButton('Still not opening?');
    await pressButton('Start again');
    await pressButton('Erase and start again');
    await pressButton('Cancel');
    spies.forEach(spy => spy.mockRestore());

    await pressButton('Try again');

    expect(await screen.findByText(/^Warfarin/)).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  it('asks for an update and offers only a retry', async () => {
    await services.sql.executeTransaction([{ sql: 'PRAGMA user_version = 99' }]);

    await renderApp(services);

    expect(await screen.findByText('Update Daysworth')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveTextContent('Try again');
  });
});
