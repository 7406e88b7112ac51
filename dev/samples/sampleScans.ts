import { createSampleCode } from './createSampleCode';
import type { Scan, ScannedLine } from '../../src/domain/importing/scan';

// Every person, address, number and code here is made up.

const CHARACTER_ASPECT_RATIO = 0.6;

export const PAPER_REPEAT_CODE = createSampleCode(901);
export const PRINTED_TOKEN_CODE = createSampleCode(902);

function createLine(text: string, left: number, top: number, height = 10): Required<ScannedLine> {
  return {
    text,
    frame: { left, top, width: text.length * height * CHARACTER_ASPECT_RATIO, height },
  };
}

/** Positioned on a sheet of 290 × 380. */
export const PAPER_REPEAT_LINES = [
  createLine('PBS/RPBS Repeat Authorisation', 14, 14, 13),
  createLine('M/C 2123-45670-1 1', 18, 52),
  createLine('MRS MARGARET CITIZEN', 18, 67),
  createLine('12 SAMPLE DR EXAMPLETON NSW 2999', 18, 82),
  createLine('PERINDOPRIL TABLETS 5MG **Qty 30**', 18, 116, 12),
  createLine('Take ONE tablet each morning', 18, 134),
  createLine('Dr Alex Sample', 18, 160, 9),
  createLine('2 Repeats Left', 108, 160, 9),
  createLine('Rpt No 481516', 200, 160, 9),
  createLine('Original prescription details', 18, 194, 7),
  createLine('14/09/2026', 18, 206),
  createLine('Valid to 14/09/2027', 156, 206),
  createLine('No. of repeats authorised', 18, 230, 7),
  createLine('5', 62, 242, 12),
  createLine('No. of times already dispensed', 148, 230, 7),
  createLine('4', 206, 242, 12),
  createLine(`eRx: ${PAPER_REPEAT_CODE}`, 18, 336),
  createLine('Exampleton Pharmacy', 18, 352, 9),
];

const PRESCRIPTION_TEXTS = [
  'Dr Alex Sample MBBS FRACGP',
  'Prescriber no. 1234567',
  "Patient's Medicare no. 2123 45670 1",
  "Patient's name Margaret Citizen",
  '12 Sample Dr Exampleton NSW 2999',
  'Date 04/01/2027',
  'Amlodipine 5 mg tablet',
  'Take 1 tablet daily',
  'Quantity: 30 5 repeats',
];

const PRINTED_TOKEN_TEXTS = [
  'Electronic Prescription Token',
  'Margaret Citizen',
  'rosuvastatin 10 mg tablet, 30',
  'Prescriber: Dr Alex Sample',
  'Date prescribed: 02/11/2026',
  'Repeats remaining: 4',
];

const toLines = (texts: string[]) => texts.map(text => ({ text }));

export const SAMPLE_SCANS = {
  paperRepeat: {
    lines: PAPER_REPEAT_LINES,
    barcodes: [PAPER_REPEAT_CODE, PAPER_REPEAT_CODE, '481516;12345X'],
  },
  prescription: { lines: toLines([...PRESCRIPTION_TEXTS, ...PRESCRIPTION_TEXTS]), barcodes: [] },
  printedToken: { lines: toLines(PRINTED_TOKEN_TEXTS), barcodes: [PRINTED_TOKEN_CODE] },
  shoppingList: { lines: toLines(['Milk 2 L', 'Flour 500 g', 'Sour cream']), barcodes: [] },
} satisfies Record<string, Scan>;

export type SampleScanName = keyof typeof SAMPLE_SCANS;
