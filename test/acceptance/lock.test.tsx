import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { updateDeviceSettings } from '../../src/features/settings/settingsThunks';
import type { LifecycleState } from '../../src/services/LifecycleService';
import { createTestDevice } from '../createTestDevice';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

beforeEach(async () => {
  const device = await createTestDevice();
  services = device.services;
  await device.dispatch(addSampleMedication({ name: 'Atorvastatin' }));
  await device.dispatch(updateDeviceSettings({ isLockEnabled: true }));
});

function setLifecycleState(state: LifecycleState): Promise<void> {
  return act(async () => services.lifecycle.setState(state));
}

/** Returns after 60 s in the background, and cancels the system prompt. */
async function resumeLocked(): Promise<void> {
  services.biometrics.result = 'cancelled';
  await setLifecycleState('background');
  services.clock.advanceTime(60_000);
  await setLifecycleState('active');
}

async function unlockWithButton(): Promise<void> {
  services.biometrics.result = 'success';
  await pressButton('Unlock');
}

describe('lock', () => {
  it('opens Home after a successful prompt at launch', async () => {
    await renderApp(services);

    expect(await screen.findByText(/^Atorvastatin/)).toBeVisible();
  });

  it('keeps content invisible while the prompt is open', async () => {
    jest.spyOn(services.biometrics, 'authenticateUser').mockReturnValue(new Promise(() => {}));

    await renderApp(services);

    expect(screen.getByText('Daysworth is locked')).toBeVisible();
    expect(screen.getByText(/^Atorvastatin/, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('unlocks from the button when the first prompt never answers', async () => {
    jest.spyOn(services.biometrics, 'authenticateUser').mockReturnValueOnce(new Promise(() => {}));
    await renderApp(services);

    await unlockWithButton();

    expect(screen.getByText(/^Atorvastatin/)).toBeVisible();
  });

  it('offers the passcode after a failure', async () => {
    services.biometrics.result = 'failed';

    await renderApp(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/use your phone’s passcode/);
  });

  it('falls back to the passcode with a message when biometrics are unavailable', async () => {
    services.biometrics.method = 'passcode';
    services.biometrics.result = 'cancelled';

    await renderApp(services);

    expect(screen.getByText(/Face and fingerprint unlock aren’t available/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock with passcode' })).toBeVisible();
  });

  it('exposes only the Unlock button to screen readers while a sheet is open', async () => {
    await renderApp(services);
    await pressButton(/Switch profile/);

    await resumeLocked();

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  it('ignores a touch on hidden content', async () => {
    await renderApp(services);
    const settingsTab = screen.getByRole('tab', { name: 'Settings' });
    await resumeLocked();

    fireEvent.press(settingsTab);
    await unlockWithButton();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens a deep link only after unlocking', async () => {
    await renderApp(services);
    await resumeLocked();

    await act(async () => services.linking.openDeepLink('daysworth://box'));
    expect(screen.queryByRole('tab', { name: 'Box' })).toBeNull();
    await unlockWithButton();

    expect(screen.getByRole('tab', { name: 'Box' })).toBeSelected();
  });

  it('dismisses the keyboard', async () => {
    await renderApp(services);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await resumeLocked();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('consumes the Android back button', async () => {
    await renderApp(services);
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

    await resumeLocked();

    const handleBackPress = addBackListener.mock.lastCall?.[1] as () => boolean;
    expect(handleBackPress()).toBe(true);
  });

  it('keeps a form in progress', async () => {
    await renderApp(services);
    await pressButton(/Switch profile/);
    await pressButton('Manage profiles');
    await pressButton(/^Me/);
    await fillField('Name', 'Margaret');

    await resumeLocked();
    await unlockWithButton();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Margaret');
  });

  it('does not cover the recovery screen', async () => {
    services.biometrics.result = 'cancelled';
    await services.keyStore.deleteKey();

    await renderApp(services);

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeVisible();
  });

  it('turns off from Settings', async () => {
    await renderApp(services);
    await pressControl('tab', 'Settings');

    await pressControl('switch', /^Biometric lock/);

    expect(screen.getByRole('switch', { name: /^Biometric lock/ })).not.toBeChecked();
  });
});
