import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { createPdfService } from './createPdfService';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/PDF_1.pdf' })),
}));

it('renders white A4 pages, without the directory option', async () => {
  await createPdfService().createPdf('<p>Summary</p>', 'summary.pdf', 'portrait');

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Summary</p>',
    width: 595,
    height: 842,
    padding: 40,
    bgColor: '#FFFFFF',
  });
});

it('swaps the sides of a landscape page', async () => {
  await createPdfService().createPdf('<p>Chart</p>', 'chart.pdf', 'landscape');

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 842, height: 595 }),
  );
});

it('moves the PDF to the export directory', async () => {
  const path = await createPdfService().createPdf('<p>Summary</p>', 'summary.pdf', 'portrait');

  expect(path).toBe('/cache/exports/summary.pdf');
  expect(moveFile).toHaveBeenCalledWith('/cache/PDF_1.pdf', path);
});
