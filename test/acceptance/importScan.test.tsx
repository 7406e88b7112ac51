import { act, screen } from '@testing-library/react-native';

import { applyFakeOption } from '../../dev/preview/fakeOptions';
import { PAPER_REPEAT_CODE } from '../../dev/samples/sampleScans';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { fillField, pressButton, renderApp } from '../renderApp';

const PATIENT_DETAILS_PATTERN = /margaret|citizen|exampleton|2123.?45670/i;

let device: TestDevice;

async function requestCamera(): Promise<void> {
  await renderApp(device.services);
  await pressButton(/^Scan a paper repeat/);
  await pressButton('Continue');
}

async function scanRepeat(): Promise<void> {
  await requestCamera();
  await pressButton('Take photo');
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a repeat with a printed name and Medicare number', () => {
  it('shows neither in Review', async () => {
    await scanRepeat();

    await screen.findByDisplayValue('Perindopril');

    expect(screen.queryAllByDisplayValue(PATIENT_DETAILS_PATTERN)).toEqual([]);
    expect(screen.queryAllByText(PATIENT_DETAILS_PATTERN)).toEqual([]);
  });

  it('stores neither', async () => {
    await scanRepeat();
    await fillField('Morning', '1');
    await fillField('Current stock', '10');

    await pressButton('Save');

    const storedText = JSON.stringify((await createTestDevice(device.services)).getState().records);
    expect(storedText).toContain(PAPER_REPEAT_CODE);
    expect(storedText).not.toMatch(PATIENT_DETAILS_PATTERN);
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    device.services.camera.promptAnswer = 'denied';
    await requestCamera();
  });

  it('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(device.services.linking.appSettingsOpenCount).toBe(1);
  });

  it('opens the camera when the user returns with the permission granted', async () => {
    await act(async () => device.services.lifecycle.setState('background'));
    device.services.camera.permission = 'granted';

    await act(async () => device.services.lifecycle.setState('active'));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('a service that hangs', () => {
  it('gives a message for the permission check', async () => {
    applyFakeOption(device.services, 'camera.getPermission', 'hang');
    await renderApp(device.services);
    await pressButton(/^Scan a paper repeat/);

    await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });

  it('gives a message for Open Settings', async () => {
    device.services.camera.promptAnswer = 'denied';
    applyFakeOption(device.services, 'linking.openAppSettings', 'hang');
    await requestCamera();
    await pressButton('Open Settings');

    await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

    expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
  });
});

describe('the Scan screen', () => {
  it('offers typing when the device has no camera', async () => {
    device.services.camera.hasCamera = false;
    await requestCamera();
    await screen.findByText('The camera isn’t available');

    await pressButton('Type it in instead');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('says when the photo has no script', async () => {
    device.services.recognition.sampleName = 'shoppingList';

    await scanRepeat();

    expect(await screen.findByText(/^No script found/)).toBeOnTheScreen();
  });

  it('asks for another photo when recognition rejects', async () => {
    applyFakeOption(device.services, 'recognition.recognizePhoto', 'reject');

    await scanRepeat();

    expect(await screen.findByText(/^Couldn’t read that photo/)).toBeOnTheScreen();
  });

  it('says when the repeat is already saved', async () => {
    await device.dispatch(addSampleMedication({ script: { code: PAPER_REPEAT_CODE } }));
    device.services.camera.permission = 'granted';
    await renderApp(device.services);
    await pressButton('Add medicine');
    await pressButton(/^Scan a paper repeat/);

    await pressButton('Take photo');

    expect(await screen.findByText('Already saved')).toBeOnTheScreen();
  });
});
