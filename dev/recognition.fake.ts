import type { Scan } from '../src/domain/importing/scan';
import type { RecognitionService } from '../src/services/RecognitionService';

export class FakeRecognitionService implements RecognitionService {
  scan: Scan = { lines: [], barcodes: [] };

  async recognizePhoto() {
    return this.scan;
  }
}
