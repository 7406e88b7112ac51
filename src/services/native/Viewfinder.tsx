import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { ViewfinderProps } from '../CameraService';

export function Viewfinder({ ref, isActive, isTorchOn, onUnavailable }: ViewfinderProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const reportUnavailable = useEffectEvent(onUnavailable);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      error => reportUnavailable(error),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => (await photoOutput.capturePhotoToFile({}, {})).filePath,
  }));

  function reportStartError(error: unknown) {
    // A running camera also reports harmless errors, such as a superseded torch request.
    if (isActive && !isRunning) {
      onUnavailable(error);
    }
  }

  if (!device) {
    return null;
  }

  // Android rejects every torch request, even `off`, unless the camera is running and has a torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // The accelerometer gives no reliable orientation while the phone is level above a page.
      orientationSource="interface"
      // Android's default SurfaceView ignores the opacity and rounded corners of its ancestors.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={reportStartError}
    />
  );
}
