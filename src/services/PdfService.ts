export type PageOrientation = 'portrait' | 'landscape';

export interface PdfService {
  /** Renders `html` to A4 pages in the export directory and resolves with the file's path. */
  createPdf(html: string, fileName: string, orientation: PageOrientation): Promise<string>;
}
