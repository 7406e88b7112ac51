import { dirname } from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { ScannedLine } from '../../src/domain/importing/scan';

export function createRecognitionWorker(): Promise<Worker> {
  // By default, tesseract.js downloads its data and caches it in the working directory.
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
    cacheMethod: 'none',
  });
}

/** Reads `image` with Tesseract, and returns its lines as the phone's recognition service does. */
export async function recognizeLines(worker: Worker, image: Buffer): Promise<ScannedLine[]> {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    }));
}
