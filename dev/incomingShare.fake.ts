import { Emitter } from './Emitter';
import type { IncomingShareService } from '../src/services/IncomingShareService';

export class FakeIncomingShareService implements IncomingShareService {
  private readonly inbox: string[] = [];
  private readonly shares = new Emitter();

  async takeSharedTexts() {
    return this.inbox.splice(0);
  }

  subscribeToShares(listener: () => void) {
    return this.shares.addListener(listener);
  }

  shareText(text: string) {
    this.inbox.push(text);
    this.shares.emitEvent();
  }
}
