import { toCalendarDate } from '../../src/domain/calendar/calendarDate';
import type { ImportedFields } from '../../src/domain/importing/importedScript';
import { toQuantity } from '../../src/domain/quantity/quantity';

// Every person, address, number and code here is made up.

export type SampleRepeat = {
  title: string;
  /** The printed texts, row by row. */
  rows: string[][];
  /** Matches each word and number that identifies the patient. */
  patientPattern: RegExp;
  expectedFields: ImportedFields;
};

const CODE = '1TEST0QRTVWXY12344';

const SCRIPT_FIELDS = {
  repeatsTotal: 5,
  repeatsLeft: 2,
  isFirstSupplyPending: false,
  prescriber: 'Dr Alex Sample',
  scriptDate: toCalendarDate('2026-09-14'),
  expiryDate: toCalendarDate('2027-09-14'),
  code: CODE,
  isPaperRepeat: true,
};

function createRows(patientRow: string[], itemRow: string[]): string[][] {
  return [
    ['PBS/RPBS Repeat Authorisation'],
    ['M/C 2123-45670-1 1'],
    patientRow,
    ['88 WATTLE DR EXAMPLETON NSW 2999'],
    itemRow,
    ['Use as directed by your doctor'],
    ['Dr Alex Sample', '2 Repeats Left', 'Rpt No 481516'],
    ['Original prescription details 14/09/2026', 'Valid to 14/09/2027'],
    ['No. of repeats authorised 5'],
    [`eRx: ${CODE}`],
  ];
}

function createPatientPattern(...nameWords: string[]): RegExp {
  return new RegExp([...nameWords, '2123', '45670', 'wattle', 'exampleton', '2999'].join('|'), 'i');
}

export const SAMPLE_REPEATS: SampleRepeat[] = [
  {
    title: 'an initial and a family name before the item',
    rows: createRows(['MRS MARGARET CITIZEN'], ['M CITIZEN', 'PERINDOPRIL TABLETS 5MG **Qty 30**']),
    patientPattern: createPatientPattern('margaret', 'citizen'),
    expectedFields: {
      ...SCRIPT_FIELDS,
      name: 'Perindopril',
      strength: '5 mg',
      form: 'tablet',
      quantity: toQuantity(30),
    },
  },
  {
    title: 'a family name in brackets after the item',
    rows: createRows(["MR SEAN O'BRIEN"], ['BICOR TABLETS 2.5MG (OBRIEN) **Qty 28**']),
    patientPattern: createPatientPattern('sean', 'brien'),
    expectedFields: {
      ...SCRIPT_FIELDS,
      name: 'Bicor',
      strength: '2.5 mg',
      form: 'tablet',
      quantity: toQuantity(28),
    },
  },
  {
    title: 'a labelled name, with the given name before the item',
    rows: createRows(
      ["Patient's name", 'KOWALSKI, Zoë'],
      ['ZOE', 'LATANOPROST EYE DROPS 0.005% **Qty 1**'],
    ),
    patientPattern: createPatientPattern('zo[eë]', 'kowalski'),
    expectedFields: { ...SCRIPT_FIELDS, name: 'Latanoprost', strength: '0.005%', form: 'drops' },
  },
  {
    title: 'a name with no title or label',
    rows: createRows(['MINH NGUYEN'], ['Salbutamol inhaler 100mcg, 200 actuations **Qty 2**']),
    patientPattern: createPatientPattern('minh', 'nguyen'),
    expectedFields: {
      ...SCRIPT_FIELDS,
      name: 'Salbutamol',
      strength: '100 mcg',
      form: 'inhaler',
      quantity: toQuantity(400),
      usesPerUnit: toQuantity(200),
    },
  },
];
