import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeVisionIOS } from 'daysworth-native';

import type { Scan } from '../../domain/importing/scan';
import type { RecognitionService } from '../RecognitionService';
import { toFileUrl } from './toFileUrl';

async function recognizeWithMlKit(photoPath: string): Promise<Scan> {
  const photoUrl = toFileUrl(photoPath);
  const [{ blocks }, barcodes] = await Promise.all([
    TextRecognition.recognize(photoUrl),
    BarcodeScanning.scan(photoUrl),
  ]);
  return {
    lines: blocks.flatMap(block => block.lines).map(({ text, frame }) => ({ text, frame })),
    // Despite its type, `value` is null for a barcode that does not hold UTF-8 text.
    barcodes: barcodes.map(barcode => barcode.value).filter(Boolean),
  };
}

export function createRecognitionService(): RecognitionService {
  return {
    recognizePhoto: photoPath =>
      NativeVisionIOS ? NativeVisionIOS.recognizePhoto(photoPath) : recognizeWithMlKit(photoPath),
  };
}
