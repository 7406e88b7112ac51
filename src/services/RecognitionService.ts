import type { Scan } from '../domain/importing/scan';

export interface RecognitionService {
  /** Reads the text and barcodes of a photo on the device. */
  recognizePhoto(photoPath: string): Promise<Scan>;
}
