import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type ViewfinderHandle = {
  /** Resolves with the path of a temporary photo. The caller deletes it. */
  capturePhoto(): Promise<string>;
};

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** The device has no back camera, or the camera failed to start with `error`. */
  onUnavailable: (error?: unknown) => void;
};

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the live camera image. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
