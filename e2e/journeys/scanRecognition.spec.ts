import { expect, type Page, test } from '@playwright/test';
import { omit } from 'es-toolkit/object';
import type { Worker } from 'tesseract.js';

import { parseScannedScript } from '../../src/domain/importing/parseScannedScript';
import { type Distortion, drawPhoto } from '../recognition/drawPhoto';
import { createRecognitionWorker, recognizeLines } from '../recognition/recognizeLines';
import { SAMPLE_REPEATS } from '../recognition/sampleRepeats';

const SLIGHT_DISTORTION = { rotationDegrees: 2, skewDegrees: -3, blurPixels: 0.8 };
/** The other fields depend on single glyphs, which each Chromium version rasterises differently. */
const LEGIBLE_FIELDS = ['name', 'form', 'repeatsLeft', 'prescriber', 'expiryDate'] as const;
const HEAVY_DISTORTIONS = {
  skewed: { rotationDegrees: -6, skewDegrees: 4, blurPixels: 1.4 },
  blurred: { rotationDegrees: 1, skewDegrees: 0, blurPixels: 2.2 },
};

// One process runs every test, so Tesseract starts once.
test.describe.configure({ mode: 'default' });

let worker: Worker;

test.beforeAll(async () => {
  worker = await createRecognitionWorker();
});

test.afterAll(() => worker.terminate());

async function scanRows(page: Page, rows: string[][], distortion: Distortion) {
  const lines = await recognizeLines(worker, await drawPhoto(page, rows, distortion));
  await test.info().attach('recognised text', { body: lines.map(line => line.text).join('') });
  return parseScannedScript({ lines, barcodes: [] });
}

for (const { title, rows, patientPattern, expectedFields } of SAMPLE_REPEATS) {
  test.describe(`recognition of a repeat with ${title}`, () => {
    test('a clear photo gives its fields and no patient detail', async ({ page }) => {
      const fields = await scanRows(page, rows, SLIGHT_DISTORTION);

      expect(JSON.stringify(fields)).not.toMatch(patientPattern);
      expect({ ...omit(expectedFields, LEGIBLE_FIELDS), ...fields }).toEqual(expectedFields);
    });

    for (const [adjective, distortion] of Object.entries(HEAVY_DISTORTIONS)) {
      test(`a ${adjective} photo gives no wrong field or patient detail`, async ({ page }) => {
        const fields = await scanRows(page, rows, distortion);

        expect(fields).not.toEqual({});
        expect(JSON.stringify(fields)).not.toMatch(patientPattern);
        expect({ ...expectedFields, ...fields }).toEqual(expectedFields);
      });
    }
  });
}
