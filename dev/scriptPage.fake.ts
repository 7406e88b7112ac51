import type { ClockService } from '../src/services/ClockService';
import type { ScriptPageService } from '../src/services/ScriptPageService';

export class FakeScriptPageService implements ScriptPageService {
  constructor(readonly clock: ClockService) {}

  async fetchPage() {
    return '';
  }
}
