import { scanPhoto } from './scanPhoto';
import { SAMPLE_PHOTO_PATH } from '../../../dev/camera.fake';
import { applyFakeOption } from '../../../dev/preview/fakeOptions';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';

let device: TestDevice;

async function scanUntilSettled(): Promise<void> {
  await Promise.allSettled([
    device.dispatch(scanPhoto(device.services.camera)),
    jest.advanceTimersByTimeAsync(2 * SERVICE_TIMEOUT_MS),
  ]);
}

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('scanPhoto', () => {
  it('deletes the photo after reading it', async () => {
    await scanUntilSettled();

    expect(device.services.files.deletedPaths).toEqual([SAMPLE_PHOTO_PATH]);
  });

  it.each(['reject', 'hang'])('deletes the photo after a %s of recognition', async fault => {
    applyFakeOption(device.services, 'recognition.recognizePhoto', fault);

    await scanUntilSettled();

    expect(device.services.files.deletedPaths).toEqual([SAMPLE_PHOTO_PATH]);
  });

  it('deletes a photo that arrives after the timeout', async () => {
    device.services.camera.capturePhoto = () =>
      new Promise(resolve => setTimeout(() => resolve(SAMPLE_PHOTO_PATH), SERVICE_TIMEOUT_MS + 1));

    await scanUntilSettled();

    expect(device.services.files.deletedPaths).toEqual([SAMPLE_PHOTO_PATH]);
  });

  it.each(['reject', 'hang'])('tells the user after a %s of the deletion', async fault => {
    applyFakeOption(device.services, 'files.deleteFile', fault);

    await scanUntilSettled();

    expect(device.getState().toast?.message).toMatch(/^Couldn’t delete the photo/);
  });
});
