import { Emitter } from './Emitter';
import type { LinkingService } from '../src/services/LinkingService';

export class FakeLinkingService implements LinkingService {
  appSettingsOpenCount = 0;
  private readonly deepLinks = new Emitter<string>();

  subscribeToDeepLinks(listener: (url: string) => void) {
    return this.deepLinks.addListener(listener);
  }

  async openAppSettings() {
    this.appSettingsOpenCount++;
  }

  openDeepLink(url: string) {
    this.deepLinks.emitEvent(url);
  }
}
