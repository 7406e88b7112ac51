import { SAMPLE_SCANS, type SampleScanName } from './samples/sampleScans';
import type { Scan } from '../src/domain/importing/scan';
import type { RecognitionService } from '../src/services/RecognitionService';

export class FakeRecognitionService implements RecognitionService {
  sampleName: SampleScanName = 'paperRepeat';
  /** Overrides `sampleName`. */
  scan: Scan | null = null;

  async recognizePhoto() {
    return this.scan ?? SAMPLE_SCANS[this.sampleName];
  }
}
