import fc from 'fast-check';

import { parseScannedScript } from './parseScannedScript';
import { parseScriptPage } from './parseScriptPage';
import { toQuantity } from '../quantity/quantity';

const PATIENT_LINE = 'MRS MARGARET CITIZEN';

function parseLines(...texts: string[]) {
  return parseScannedScript({ lines: texts.map(text => ({ text })), barcodes: [] });
}

describe("a detected patient's name", () => {
  it.each([
    'M CITIZEN PERINDOPRIL TABLETS 5MG',
    'M. J. CITIZEN PERINDOPRIL TABLETS 5MG',
    'CITIZEN, M PERINDOPRIL TABLETS 5MG',
    'MARGARET CITIZEN PERINDOPRIL TABLETS 5MG',
    "Margaret's PERINDOPRIL TABLETS 5MG",
    'M PERINDOPRIL TABLETS 5MG',
    'MCITIZEN ~~ PERINDOPRIL TABLETS 5MG',
    'MCITZEN PERINDOPRIL TABLETS 5MG',
    'C1T1ZEN PERINDOPRIL TABLETS 5MG',
    '(CITIZEN) PERINDOPRIL TABLETS 5MG',
    'PERINDOPRIL [MARGARET] TABLETS 5MG',
    'PERINDOPRIL TABLETS 5MG (M CITIZEN)',
    'PERINDOPRIL TABLETS 5MG CITIZEN',
  ])('is removed from %j', item => {
    expect(parseLines(PATIENT_LINE, `${item} **Qty 30**`)).toEqual({
      name: 'Perindopril',
      strength: '5 mg',
      form: 'tablet',
      quantity: toQuantity(30),
    });
  });

  it.each([
    'PERINDOPRIL CITIZEN TABLETS 5MG',
    'CITIZENPERINDOPRIL TABLETS 5MG',
    'CITIZENAMLODIPINE PERINDOPRIL TABLETS 5MG',
    'CITIZEN-PERINDOPRIL TABLETS 5MG',
    'PEGGY CITIZEN PERINDOPRIL TABLETS 5MG',
    'M CITIZEN EXAMPLEX TABLETS 5MG',
    'COVERSYL TABLETS 5MG (PERINDOPRIL CITIZEN)',
    'Medicine: Citizen Perindopril 5 mg tablet',
  ])('empties only the name of %j, where it cannot be separated', item => {
    expect(parseLines(PATIENT_LINE, item)).toEqual({ strength: '5 mg', form: 'tablet' });
  });

  it.each([
    'MRS CITIZEN',
    'Mrs. M. Citizen',
    'MRS MARGARET C1TIZEN',
    'MRS MARGARET SMITH-CITIZEN',
    'Patient: CITIZEN, Margaret',
    'Patient: margaret citizen',
    'Last name: Citizen',
    'M/C 2123-45670-1 MRS CITIZEN',
    'M/C 2123-45670-1 MR J. CITIZEN',
    'Rpt No 48 Patient: Margaret Citizen DOB 02/03/1948',
  ])('is detected in %j', line => {
    expect(parseLines(line, 'EXAMPLEX CITIZEN TABLETS 5MG')).not.toHaveProperty('name');
  });

  it.each([
    ["MR SEAN O'BRIEN", 'OBRIEN'],
    ['Ms Zoë Li', 'Z0E'],
    ['Ms Zoë Li', 'LI'],
    ['Mr Minh Nguyễn', 'NGUYEN'],
  ])('in %j is recognised as %j', (line, word) => {
    expect(parseLines(line, `${word} LIPITOR TABLETS 40MG`).name).toBe('Lipitor');
  });

  it('is not read as a medication when it is alone before a strength', () => {
    expect(parseLines(PATIENT_LINE, 'CITIZEN TABLETS 5MG')).not.toHaveProperty('name');
  });

  it.each(['Prescriber: Dr Alex Sample Citizen', 'Dr Citizen 2 Repeats Left', 'Dr M Citizen MBBS'])(
    'empties the prescriber of %j',
    line => {
      expect(parseLines(PATIENT_LINE, line)).not.toHaveProperty('prescriber');
    },
  );

  it('empties a name that has the same word, instead of shortening it', () => {
    expect(parseLines('MR LUCA FORTE', 'PANADEINE FORTE TABLETS 30MG')).not.toHaveProperty('name');
  });

  it('is not read as a form', () => {
    expect(parseLines('MR JO PATCH', 'XALATAN DROPS 0.005% J PATCH')).not.toHaveProperty('form');
  });

  it.each([
    ['MR WEI TAN', 'CANDESARTAN TABLETS 8MG', 'Candesartan'],
    ['MRS MAI TRAN', 'TRANEXAMIC ACID TABLETS 500MG', 'Tranexamic Acid'],
    ['MR D SMITH', 'VITAMIN D CAPSULES 1000IU', 'Vitamin D'],
    ['MRS M CITIZEN LIPITOR TABLETS 40MG', 'LIPITOR TABLETS 40MG', 'Lipitor'],
  ])('in %j leaves %j intact', (line, item, name) => {
    expect(parseLines(line, item).name).toBe(name);
  });

  it.each(["Patient's or Agent's Signature", "PATIENT'S NAME AND ADDRESS", 'Patient to sign'])(
    'is not taken from the label %j',
    label => {
      expect(parseLines(label, 'Prescriber: Dr Tony Andrew Taylor').prescriber).toBe(
        'Dr Tony Andrew Taylor',
      );
    },
  );

  it('is removed from a page too', () => {
    const html = '<p>Patient: Margaret Citizen</p><p>Medicine: Perindopril 5 mg (Citizen)</p>';

    expect(parseScriptPage(html).fields.name).toBe('Perindopril');
  });

  it('reaches no field from any position in any line', () => {
    const lineArbitrary = fc.constantFrom(
      'LIPITOR TABLETS 40MG BLISTER (ATORVASTATIN) **Qty 30**',
      'Medicine: Examplex 5 mg tablet, 30',
      'Prescriber: Dr Alex Sample',
      'Dr Alex Sample 2 Repeats Left',
    );
    const insertionArbitrary = fc.record({
      word: fc.constantFrom('Margaret', 'CITIZEN', 'Nguyen', 'Wong', 'ZOE', 'Wu'),
      template: fc.constantFrom('#', '# ', 'M # ', 'M.# ', '(#) ', '[#] ', "#'s ", '#, ', '#-'),
      index: fc.nat(7),
    });

    fc.assert(
      fc.property(lineArbitrary, insertionArbitrary, (line, { word, template, index }) => {
        const tokens = line.split(/(?<= )/);
        tokens.splice(index, 0, template.replace('#', word));

        const fields = parseLines(`Ms Mai ${word}`, tokens.join(''));

        expect(Object.values(fields).join(' ')).not.toMatch(new RegExp(word, 'i'));
      }),
      { seed: 20270110, numRuns: 1000 },
    );
  });
});

describe("an undetected patient's name", () => {
  it.each(['CITIZEN PERINDOPRIL TABLETS 5MG', 'PERINDOPRIL TABLETS 5MG (CITIZEN)'])(
    'empties the name of %j',
    item => {
      expect(parseLines('MARGARET CITIZEN', item)).toEqual({ strength: '5 mg', form: 'tablet' });
    },
  );
});
