import { removeCloudCopy } from './removeCloudCopy';
import { EDIT_DEBOUNCE_MS } from './startSyncListeners';
import { disableSync } from './syncConfigurationThunks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { createSyncedPair, syncInOrder } from '../../../test/sync/syncDevices';
import { selectAllSummaries } from '../medications/medicationSelectors';

const SERVICE_METHOD_NAMES = [
  'pickDirectory',
  'isLocalDirectory',
  'listFileNames',
  'readFile',
  'writeFile',
  'deleteFile',
  'releaseDirectory',
] as const;

async function launchApp(device: TestDevice): Promise<void> {
  jest.useFakeTimers();
  await device.startListeners();
  await jest.advanceTimersByTimeAsync(0);
}

function spyOnService(device: TestDevice) {
  return SERVICE_METHOD_NAMES.map(name => jest.spyOn(device.services.sync, name));
}

afterEach(() => jest.useRealTimers());

describe('startSyncListeners', () => {
  it('syncs at launch', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet);

    await launchApp(phone);

    expect(selectAllSummaries(phone.getState())).toHaveLength(1);
  });

  it('syncs on foreground', async () => {
    const { phone, tablet } = await createSyncedPair();
    await launchApp(phone);
    await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet);

    phone.services.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(selectAllSummaries(phone.getState())).toHaveLength(1);
  });

  it('uploads consecutive edits in one write', async () => {
    const { phone } = await createSyncedPair();
    await launchApp(phone);
    const writeFile = jest.spyOn(phone.services.sync, 'writeFile');

    await phone.dispatch(addSampleMedication());
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
    await phone.dispatch(addSampleMedication());
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('uploads an edit at once when the app moves to the background', async () => {
    const { phone } = await createSyncedPair();
    await launchApp(phone);
    const writeFile = jest.spyOn(phone.services.sync, 'writeFile');
    await phone.dispatch(addSampleMedication());

    phone.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('does not sync again because of its own writes', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.dispatch(addSampleMedication());
    await syncInOrder(tablet);
    await launchApp(phone);
    const spies = spyOnService(phone);

    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });

  it('never calls the service while sync is off', async () => {
    const device = await createTestDevice();
    const spies = spyOnService(device);

    await launchApp(device);
    await device.dispatch(addSampleMedication());
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
    device.services.lifecycle.setState('active');
    await device.dispatch(removeCloudCopy());
    await jest.advanceTimersByTimeAsync(0);

    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });

  it('does not upload a pending edit after sync is turned off', async () => {
    const { phone } = await createSyncedPair();
    await launchApp(phone);
    await phone.dispatch(addSampleMedication());
    await phone.dispatch(disableSync());
    const spies = spyOnService(phone);

    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });
});
