import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfService } from '../PdfService';
import { prepareExportPath } from './exportDirectory';

/** In points. Only iOS reads `padding` (14 mm) and `bgColor`; Android applies the `@page` rule. */
const A4_PAGE = { width: 595, height: 842, padding: 40, bgColor: '#FFFFFF' };

export function createPdfService(): PdfService {
  return {
    async createPdf(html, fileName) {
      // The `directory` option selects external storage on Android, so the file is moved instead.
      const { filePath } = await generatePDF({ html, ...A4_PAGE });
      const path = await prepareExportPath(fileName);
      await moveFile(filePath, path);
      return path;
    },
  };
}
