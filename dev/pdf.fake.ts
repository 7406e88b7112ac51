import { type FakeFileService, IS_BROWSER } from './file.fake';
import type { PdfService } from '../src/services/PdfService';

/** Stores the HTML unrendered. In a browser it downloads as a page that prints to the same A4 layout. */
export class FakePdfService implements PdfService {
  constructor(private readonly files: FakeFileService) {}

  createPdf(html: string, fileName: string) {
    return this.files.writeExportFile(IS_BROWSER ? `${fileName}.html` : fileName, html);
  }
}
