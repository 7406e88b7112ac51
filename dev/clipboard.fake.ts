import type { ClipboardService } from '../src/services/ClipboardService';

export class FakeClipboardService implements ClipboardService {
  text = '';

  async readText() {
    return this.text;
  }
}
