import { useImperativeHandle } from 'react';

import type {
  CameraPermission,
  CameraService,
  ViewfinderProps,
} from '../src/services/CameraService';

function FakeViewfinder({ ref }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => '/photos/scan.jpg' }));
  return null;
}

export class FakeCameraService implements CameraService {
  permission: CameraPermission = 'undetermined';
  Viewfinder = FakeViewfinder;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = 'granted';
    return this.permission;
  }
}
