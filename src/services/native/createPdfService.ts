import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfService } from '../PdfService';
import { prepareExportPath } from './exportDirectory';

/** In points. */
const A4_SIZES = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

/** Only iOS reads `padding` (14 mm) and `bgColor`; Android applies the `@page` rule. */
const PAGE_STYLE = { padding: 40, bgColor: '#FFFFFF' };

export function createPdfService(): PdfService {
  return {
    async createPdf(html, fileName, orientation) {
      // The `directory` option selects external storage on Android, so the file is moved instead.
      const { filePath } = await generatePDF({ html, ...A4_SIZES[orientation], ...PAGE_STYLE });
      const path = await prepareExportPath(fileName);
      await moveFile(filePath, path);
      return path;
    },
  };
}
