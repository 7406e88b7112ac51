import { screen } from '@testing-library/react-native';

import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { selectProfiles } from '../../src/features/profiles/profileSelectors';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

let device: TestDevice;

// Mum is the active profile, and her one medication is due for reorder.
beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  await device.dispatch(addSampleMedication({ name: 'Metformin', stockUnits: 60 }));
  await device.dispatch(addSampleProfile('Mum', 'blue'));
  await device.dispatch(addSampleMedication({ name: 'Apixaban', stockUnits: 2 }));
});

async function openSwitcher(): Promise<void> {
  await renderApp(device.services);
  await pressButton(/Switch profile/);
}

async function openProfiles(): Promise<void> {
  await openSwitcher();
  await pressButton('Manage profiles');
}

async function listStoredProfiles() {
  return selectProfiles((await createTestDevice(device.services)).getState());
}

describe('profile switcher', () => {
  it('shows the attention count of each profile', async () => {
    await openSwitcher();

    expect(screen.getByRole('radio', { name: 'Me' })).toHaveTextContent(/All on track/);
    expect(screen.getByRole('radio', { name: 'Mum' })).toHaveTextContent(/1 needs attention/);
  });

  it('shows only the medications of the chosen profile', async () => {
    await openSwitcher();

    await pressControl('radio', 'Me');

    expect(screen.getByText(/^Metformin/)).toBeVisible();
    expect(screen.queryByText(/^Apixaban/)).toBeNull();
  });

  it('signals that another profile needs attention', async () => {
    await openSwitcher();

    await pressControl('radio', 'Me');

    expect(screen.getByRole('button', { name: /Someone else’s medicines need/ })).toBeVisible();
  });
});

describe('Profiles', () => {
  it('adds a profile with an unused hue', async () => {
    await openProfiles();

    await pressButton('Add a profile');
    await fillField('Name', '  Uncle   Jo ');
    await pressButton('Save');

    expect((await listStoredProfiles())[2]).toMatchObject({ name: 'Uncle Jo', hue: 'orange' });
  });

  it('blocks a sixth profile with a message', async () => {
    for (const name of ['Dad', 'Nan', 'Pop']) {
      await device.dispatch(addSampleProfile(name));
    }
    await openProfiles();

    await pressButton('Add a profile');

    expect(screen.getByText(/You can have up to 5 profiles/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('saves a new name and hue', async () => {
    await openProfiles();

    await pressButton('Mum');
    await fillField('Name', 'Margaret');
    await pressControl('radio', 'Pink');
    await pressButton('Save');

    expect((await listStoredProfiles())[1]).toMatchObject({ name: 'Margaret', hue: 'pink' });
  });

  it('keeps the form and shows an error when saving fails', async () => {
    await openProfiles();
    await pressButton('Add a profile');
    await fillField('Name', 'Dad');
    jest.spyOn(device.services.sql, 'executeTransaction').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('keeps the profile when its deletion is cancelled', async () => {
    await openProfiles();
    await pressButton('Mum');
    await pressButton('Delete profile');

    await pressButton('Cancel');

    expect(await listStoredProfiles()).toHaveLength(2);
  });

  it('shows the primary profile on Home after the active one is deleted', async () => {
    await openProfiles();
    await pressButton('Mum');
    await pressButton('Delete profile');

    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByText(/^Metformin/)).toBeVisible();
  });

  it('offers no deletion for the primary profile', async () => {
    await openProfiles();

    await pressButton('Me');

    expect(screen.getByText(/This is the main profile/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
  });
});

describe('Profiles after a lapse', () => {
  beforeEach(() => device.dispatch(setEntitlement(device.services, 'free')));

  it('opens the Paywall from the read-only banner', async () => {
    await renderApp(device.services);

    await pressButton(/^This profile is read-only/);

    expect(screen.getByText(/read-only on the free plan/)).toBeVisible();
  });

  it('opens the form for a new profile once the user subscribes', async () => {
    await openProfiles();
    await pressButton('Add a profile');

    await pressButton('Subscribe');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('deletes a read-only profile', async () => {
    await openProfiles();
    await pressButton('Mum');
    await pressButton('Delete profile');

    await pressButton('Delete');

    expect(await listStoredProfiles()).toMatchObject([{ name: 'Me' }]);
  });
});
