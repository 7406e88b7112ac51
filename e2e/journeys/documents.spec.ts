import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';

import { listLongNameSamples } from '../../dev/samples/listLongNameSamples';
import { openPreview, openTab, pressButton, test } from '../preview';

type PrintedDocument = { pageTexts: string[]; pageSizeMm: number[] };

const MM_PER_POINT = 25.4 / 72;
const A4_PORTRAIT_MM = [210, 297];
const A4_LANDSCAPE_MM = [297, 210];

/** A line can wrap at any space or hyphen, so texts are compared without whitespace. */
function removeWhitespace(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Loads Android's font, which the documents name, so that no installed font decides a page break. */
async function loadRoboto(page: Page): Promise<void> {
  for (const weight of ['400', '700']) {
    const path = require.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`);
    const source = `url(data:font/woff2;base64,${await readFile(path, 'base64')})`;
    await page.evaluate(
      async font => {
        document.fonts.add(
          await new FontFace('Roboto', font.source, { weight: font.weight }).load(),
        );
      },
      { source, weight },
    );
  }
}

/** Exports the current view, and prints its HTML as the phone's web view would. */
async function printDocument(page: Page, name: string): Promise<PrintedDocument> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export PDF');
  const html = await readFile(await (await downloadPromise).path(), 'utf8');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await loadRoboto(printPage);
  const path = test.info().outputPath(`${name}.pdf`);
  const bytes = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    pageTexts: (await extractText(pdf)).text.map(removeWhitespace),
    pageSizeMm: [width, height].map(length => Math.round(length * MM_PER_POINT)),
  };
}

/** Each of `entries` is the texts of one row, which must be consecutive on a single page. */
function expectWholeEntries({ pageTexts }: PrintedDocument, entries: string[][]): void {
  const splitEntries = entries
    .map(texts => removeWhitespace(texts.join('')))
    .filter(entry => !pageTexts.some(pageText => pageText.includes(entry)));
  expect(splitEntries).toEqual([]);
}

function expectFrame(document: PrintedDocument, title: string): void {
  expectWholeEntries(document, [
    [`${title} for Margaret Citizen`],
    ['Born 3 May 1944'],
    ['Allergies: penicillin (rash)'],
    ['this is not medical advice'],
  ]);
}

const CASES = [
  {
    scenario: 'threeLongNames',
    count: 3,
    pageCounts: { list: 1, chart: 2, changes: 1, summary: 1 },
  },
  {
    scenario: 'fortyLongNames',
    count: 40,
    pageCounts: { list: 4, chart: 2, changes: 4, summary: 5 },
  },
] as const;

for (const { scenario, count, pageCounts } of CASES) {
  const samples = listLongNameSamples(count).map((sample, index) => ({
    ...sample,
    title: `${sample.name} 500 mg`,
    amount: index % 2 === 0 ? '1' : '1½',
    dose: index % 2 === 0 ? '1 tablet in the morning' : '1½ tablets in the evening',
    repeats: ['No repeats', '1 repeat', '2 repeats'][index % 3]!,
  }));

  test.describe(`documents with ${count} medications`, () => {
    test.beforeEach(({ page }) => openPreview(page, { scenario }));

    test('prints the list', async ({ page }) => {
      await pressButton(page, 'Medicine list');

      const document = await printDocument(page, 'list');

      expectFrame(document, 'Medicine list');
      expectWholeEntries(
        document,
        samples.map(({ title, dose, directions, purpose }) => [
          title,
          dose,
          directions,
          `For ${purpose}`,
        ]),
      );
      expect(document.pageSizeMm).toEqual(A4_PORTRAIT_MM);
      expect(document.pageTexts.length).toBe(pageCounts.list);
    });

    test('prints a chart of two weeks', async ({ page }) => {
      await pressButton(page, 'Medicine list');
      await openTab(page, 'Week chart');
      await pressButton(page, /^Last day/);
      await page.getByRole('dialog').getByText('23', { exact: true }).click();

      const document = await printDocument(page, 'chart');

      expectFrame(document, 'Week chart');
      expectWholeEntries(
        document,
        samples.map(({ title, directions, amount }) => [
          title,
          directions,
          'tablets',
          amount.repeat(7),
        ]),
      );
      expect(document.pageSizeMm).toEqual(A4_LANDSCAPE_MM);
      expect(document.pageTexts.length).toBe(pageCounts.chart);
    });

    test('prints the changes', async ({ page }) => {
      await pressButton(page, 'Medicine list');
      await openTab(page, 'Changes');

      const document = await printDocument(page, 'changes');

      expectFrame(document, 'Medicine changes');
      expectWholeEntries(
        document,
        samples.map(({ title, dose }) => [title, '10 Jan 2027', 'Started or first recorded', dose]),
      );
      expect(document.pageSizeMm).toEqual(A4_PORTRAIT_MM);
      expect(document.pageTexts.length).toBe(pageCounts.changes);
    });

    test('prints the GP summary', async ({ page }) => {
      await openTab(page, 'Visit Prep');

      const document = await printDocument(page, 'summary');

      expectFrame(document, 'Medicine summary');
      expectWholeEntries(document, [
        ...samples
          .filter(({ repeats }) => repeats === 'No repeats')
          .map(({ title, dose }) => [title, dose, 'No repeats left', 'Book by']),
        ...samples.map(({ title, purpose, dose, directions, repeats }) => [
          title,
          `For ${purpose}`,
          dose,
          directions,
          repeats,
          'Script expires 6 Nov 2027',
        ]),
      ]);
      expect(document.pageSizeMm).toEqual(A4_PORTRAIT_MM);
      expect(document.pageTexts.length).toBe(pageCounts.summary);
    });
  });
}
