import fc from 'fast-check';

import { PAPER_REPEAT_CODE } from '../dev/samples/sampleScans';
import type { Scan } from '../src/domain/importing/scan';

const SCRIPT_TEXTS = [
  'LIPITOR TABLETS 40MG BLISTER (ATORVASTATIN) **Qty 30**',
  'Dr Alex Sample',
  '2 Repeats Left',
  'Valid to 10/09/2027',
];
const MISREAD_NAME_LABEL = 'Pat1ent ';
const LABEL_TEXTS = ["Patient's name", 'Address', 'Medicare no.', 'Prescriber', 'Rpt No', 'Date'];

// Some names and suburbs are also dose forms, which is what could pass for a medication.
const personArbitrary = fc.record({
  title: fc.constantFrom('', 'MR ', 'Mrs ', 'Ms. ', 'MISS ', 'MASTER ', 'Dr '),
  givenName: fc.constantFrom('Margaret', 'John', 'Zoë', 'Thi Mai', 'Pen', 'Tab'),
  familyName: fc.constantFrom('Citizen', 'Nguyen', "O'Brien", 'Patch', 'Cream-Jones'),
  nameLabel: fc.constantFrom('', 'Name: ', "Patient's name ", MISREAD_NAME_LABEL),
  street: fc.constantFrom('12 Ocean Dr', 'Unit 3/12 Gel Street', '5G Wattle Rd', 'PO Box 40'),
  suburb: fc.constantFrom('Bondi Beach NSW 2026', 'The Patch VIC 3792', 'The Patch', 'Dubbo'),
  addressSeparator: fc.constantFrom(' ', ', ', '\n'),
  medicareLabel: fc.constantFrom('', 'M/C ', 'MIC', 'N/C: ', 'Medicare no. '),
  medicareNumber: fc.stringMatching(/^[2-6]\d{9,10}$/),
  digitSeparators: fc.array(fc.constantFrom('', '', ' ', '-', ' - ', '  ', '/'), {
    minLength: 11,
    maxLength: 11,
  }),
  isUpperCase: fc.boolean(),
});

/** Doubles some lines, reads 0 as O in some, and shuffles them all. */
function addRecognitionErrors(texts: string[]): fc.Arbitrary<string[]> {
  const misreadTexts = texts.map(text => fc.constantFrom(text, text.replace(/0/g, 'O')));
  return fc
    .tuple(fc.tuple(...misreadTexts), fc.subarray(texts), fc.subarray(LABEL_TEXTS))
    .chain(groups => {
      const allTexts = groups.flat();
      return fc.shuffledSubarray(allTexts, { minLength: allTexts.length });
    });
}

/** Scans of one paper repeat for Lipitor 40 mg, each with another patient and other recognition errors. */
function createScanArbitrary(patientArbitrary: typeof personArbitrary): fc.Arbitrary<Scan> {
  return patientArbitrary
    .chain(person => {
      const digits = [...person.medicareNumber].map(
        (digit, index) => digit + person.digitSeparators[index],
      );
      const personalTexts = [
        `${person.nameLabel}${person.title}${person.givenName} ${person.familyName}`,
        ...`${person.street}${person.addressSeparator}${person.suburb}`.split('\n'),
        person.medicareLabel + digits.join(''),
        '8003 6012 3456 7890',
        'NX901667',
        '02/03/1948',
      ].map(text => (person.isUpperCase ? text.toUpperCase() : text));
      return addRecognitionErrors([...personalTexts, ...SCRIPT_TEXTS]);
    })
    .map(texts => ({ lines: texts.map(text => ({ text })), barcodes: [PAPER_REPEAT_CODE] }));
}

export const scanArbitrary = createScanArbitrary(personArbitrary);

/** The patient has a title that no prescriber has, and no misread label precedes it. */
export const titledPatientScanArbitrary = createScanArbitrary(
  personArbitrary.filter(
    ({ title, nameLabel }) => title !== '' && title !== 'Dr ' && nameLabel !== MISREAD_NAME_LABEL,
  ),
);
