import { Emitter } from './Emitter';
import type { LinkingService } from '../src/services/LinkingService';

export class FakeLinkingService implements LinkingService {
  appSettingsOpenCount = 0;
  readonly dialedNumbers: string[] = [];
  readonly textMessages: { phoneNumber: string; body: string }[] = [];
  private readonly deepLinks = new Emitter<string>();

  subscribeToDeepLinks(listener: (url: string) => void) {
    return this.deepLinks.addListener(listener);
  }

  async openAppSettings() {
    this.appSettingsOpenCount++;
  }

  async openDialer(phoneNumber: string) {
    this.dialedNumbers.push(phoneNumber);
  }

  async openTextMessage(phoneNumber: string, body: string) {
    this.textMessages.push({ phoneNumber, body });
  }

  openDeepLink(url: string) {
    this.deepLinks.emitEvent(url);
  }
}
