import type { BrightnessService } from '../src/services/BrightnessService';

export class FakeBrightnessService implements BrightnessService {
  isMaximized = false;

  async maximizeBrightness() {
    this.isMaximized = true;
  }

  async restoreBrightness() {
    this.isMaximized = false;
  }
}
