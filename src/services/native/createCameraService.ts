import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../CameraService';
import { Viewfinder } from './Viewfinder';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function createCameraService(): CameraService {
  return {
    getPermission: async () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    Viewfinder,
  };
}
