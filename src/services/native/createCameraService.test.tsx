import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { ViewfinderHandle } from '../CameraService';
import { createCameraService } from './createCameraService';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
  VisionCamera: {},
}));

const { Camera, getDefaultCameraDevice, VisionCamera } = jest.requireMock(
  'react-native-vision-camera',
);
const camera = createCameraService();

const getCameraProps = () => Camera.mock.lastCall[0];

async function renderViewfinder(device: { hasTorch: boolean } | undefined) {
  getDefaultCameraDevice.mockResolvedValue(device);
  const props = { ref: createRef<ViewfinderHandle>(), onUnavailable: jest.fn() };
  render(<camera.Viewfinder {...props} isActive isTorchOn />);
  await act(async () => {});
  return props;
}

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  await expect(camera.getPermission()).resolves.toBe(expected);
});

it('reports a refused request as denied, although Android could ask again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = async () => false;

  await expect(camera.requestPermission()).resolves.toBe('denied');
});

describe('Viewfinder', () => {
  it('resolves capturePhoto with the file path', async () => {
    const { ref } = await renderViewfinder({ hasTorch: true });

    await expect(ref.current?.capturePhoto()).resolves.toBe('/cache/photo.jpg');
  });

  it('calls onUnavailable when there is no back camera', async () => {
    const { onUnavailable } = await renderViewfinder(undefined);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('calls onUnavailable when the camera fails to start', async () => {
    const { onUnavailable } = await renderViewfinder({ hasTorch: true });

    getCameraProps().onError(new Error('camera is in use'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('ignores an error from a running camera', async () => {
    const { onUnavailable } = await renderViewfinder({ hasTorch: true });
    act(() => getCameraProps().onStarted());

    getCameraProps().onError(new Error('torch request was superseded'));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('sets torchMode only after the camera has started', async () => {
    await renderViewfinder({ hasTorch: true });
    expect(getCameraProps().torchMode).toBeUndefined();

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe('on');
  });

  it('sets no torchMode on a camera without a torch', async () => {
    await renderViewfinder({ hasTorch: false });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});
