import { useEffect, useImperativeHandle } from 'react';

import { SampleRepeatImage } from './samples/SampleRepeatImage';
import type {
  CameraPermission,
  CameraService,
  ViewfinderProps,
} from '../src/services/CameraService';

export const SAMPLE_PHOTO_PATH = '/photos/scan.jpg';

type FakeViewfinderProps = ViewfinderProps & { camera: FakeCameraService };

function FakeViewfinder({ camera, ref, isActive, isTorchOn, onUnavailable }: FakeViewfinderProps) {
  useImperativeHandle(ref, () => camera, [camera]);
  useEffect(() => {
    if (!camera.hasCamera) {
      onUnavailable();
    }
  }, [camera, onUnavailable]);
  return isActive ? <SampleRepeatImage isLit={isTorchOn} /> : null;
}

export class FakeCameraService implements CameraService {
  permission: CameraPermission = 'undetermined';
  /** The user's answer to the system's permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  hasCamera = true;

  Viewfinder = (props: ViewfinderProps) => <FakeViewfinder {...props} camera={this} />;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async capturePhoto() {
    return SAMPLE_PHOTO_PATH;
  }
}
