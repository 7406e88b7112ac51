import { act, screen } from '@testing-library/react-native';

import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { selectActiveProfileId } from '../../src/features/profiles/profileSelectors';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { updateDeviceSettings } from '../../src/features/settings/settingsThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { fillField, pressButton, renderApp } from '../renderApp';

let device: TestDevice;
let profileId: string;
let medicationId: string;

const openLink = (url: string) => act(async () => device.services.linking.openDeepLink(url));

async function readActiveProfileId(): Promise<string> {
  return selectActiveProfileId((await createTestDevice(device.services)).getState());
}

async function openLinkOverEditedForm(): Promise<void> {
  await renderApp(device.services);
  await pressButton(/^Type it in/);
  await fillField('Name', 'Aspirin');
  await openLink(`daysworth://box/${profileId}`);
}

beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  profileId = await device.dispatch(addSampleProfile('Mum'));
  medicationId = await device.dispatch(addSampleMedication({ name: 'Apixaban' }));
  await device.dispatch(switchProfile(PRIMARY_PROFILE_ID));
});

describe('a notification tap', () => {
  beforeEach(async () => {
    await renderApp(device.services);
    await pressButton(/pharmacy run/);
    await act(async () =>
      device.services.reminders.tapNotification({ url: `daysworth://box/${profileId}` }),
    );
  });

  it('closes the open screen and selects the tab', () => {
    expect(screen.getByRole('tab', { name: 'Box' })).toBeSelected();
  });

  it('switches to the profile', async () => {
    expect(await readActiveProfileId()).toBe(profileId);
  });
});

describe('a system widget link', () => {
  it('opens the pharmacy run', async () => {
    await renderApp(device.services);
    await openLink('daysworth://pharmacy-run');

    expect(screen.getByRole('heading', { name: 'Pharmacy run' })).toBeVisible();
  });

  it('opens a medication of another profile', async () => {
    await renderApp(device.services);
    await openLink(`daysworth://medication/${medicationId}`);

    expect(screen.getByRole('heading', { name: /^Apixaban/ })).toBeVisible();
  });

  it.each(['daysworth://unknown', 'daysworth://box/deleted', 'daysworth://medication/deleted'])(
    'is ignored when it is %s',
    async url => {
      await renderApp(device.services);
      await pressButton(/pharmacy run/);
      await openLink(url);

      expect(screen.getByRole('heading', { name: 'Pharmacy run' })).toBeVisible();
    },
  );

  it('does not switch the profile beneath a form that stays open', async () => {
    await openLinkOverEditedForm();
    await pressButton('Keep editing');

    expect(await readActiveProfileId()).toBe(PRIMARY_PROFILE_ID);
  });

  it('is followed once the edits are discarded', async () => {
    await openLinkOverEditedForm();
    await pressButton('Discard');

    expect(await readActiveProfileId()).toBe(profileId);
  });
});

describe('a link that arrives while the app is locked', () => {
  beforeEach(async () => {
    await device.dispatch(updateDeviceSettings({ isLockEnabled: true }));
    device.services.biometrics.result = 'cancelled';
    await renderApp(device.services);
    await openLink(`daysworth://box/${profileId}`);
  });

  it('changes nothing before the user unlocks', async () => {
    expect(await readActiveProfileId()).toBe(PRIMARY_PROFILE_ID);
  });

  it('is followed after the user unlocks', async () => {
    device.services.biometrics.result = 'success';
    await pressButton(/^Unlock/);

    expect(screen.getByRole('tab', { name: 'Box' })).toBeSelected();
  });
});
