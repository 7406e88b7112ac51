import type { FakeFileService } from './file.fake';
import type { PdfService } from '../src/services/PdfService';

export class FakePdfService implements PdfService {
  constructor(private readonly files: FakeFileService) {}

  createPdf(_html: string, fileName: string) {
    return this.files.writeExportFile(fileName);
  }
}
