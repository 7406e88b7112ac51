import { act } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from './createTestDevice';
import { pressButton, pressControl, renderApp } from './renderApp';
import { addAtorvastatin } from './repeatItems';
import { SAMPLE_TEXTS } from '../dev/samples/sampleLinks';
import { addSampleMedication, setEntitlement } from '../dev/samples/sampleThunks';

/** A tab's name, or a pattern for a button's. */
export type Step = string | RegExp;

/** Atorvastatin, which the shared repeat matches, and Metformin. Both are due. */
export async function createShareDevice() {
  const device = await createTestDevice();
  device.services.camera.permission = 'granted';
  device.services.sync.otherDeviceFile = 'valid';
  const atorvastatinId = await addAtorvastatin(device, { stockUnits: 18 });
  await device.dispatch(addSampleMedication({ stockUnits: 5, script: {} }));
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  return { device, atorvastatinId };
}

export async function launchAndPress({ services }: TestDevice, steps: Step[]): Promise<void> {
  await renderApp(services);
  for (const step of steps) {
    await pressControl(typeof step === 'string' ? 'tab' : 'button', step);
  }
}

export async function shareRepeat({ services }: TestDevice): Promise<void> {
  await act(async () => services.incomingShares.shareText(SAMPLE_TEXTS.repeatMessage));
}

export async function saveSharedRepeat(device: TestDevice): Promise<void> {
  await shareRepeat(device);
  // Long enough for a sheet that was closed to unmount.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressButton('Read script');
  await pressButton('Save repeat');
}
