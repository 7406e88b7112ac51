import { SAMPLE_TEXTS, type SampleTextName } from './samples/sampleLinks';
import type { ClipboardService } from '../src/services/ClipboardService';

export class FakeClipboardService implements ClipboardService {
  sampleName: SampleTextName = 'repeatMessage';
  /** Overrides `sampleName` unless it is empty. */
  text = '';

  async readText() {
    return this.text || SAMPLE_TEXTS[this.sampleName];
  }
}
