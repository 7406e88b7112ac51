import { omit } from 'es-toolkit/object';
import fc from 'fast-check';

import { isAllowedLink } from './allowedLinks';
import type { ImportedFields } from './importedScript';
import { parseMedicationDescription } from './parseMedicationDescription';
import { parseScannedScript } from './parseScannedScript';
import { parseScriptLinks } from './parseScriptLinks';
import { parseScriptPage } from './parseScriptPage';
import { PAPER_REPEAT_CODE } from '../../../dev/samples/sampleScans';
import { scanArbitrary, titledPatientScanArbitrary } from '../../../test/scanArbitrary';
import { medicationSchema } from '../medications/medication';
import { toQuantity } from '../quantity/quantity';
import { scriptSchema } from '../scripts/script';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };

const FRAGMENTS = [
  ...['https://', 'erx.com.au', '.other.example', '/scripts/', '2TEST0BCDFGHJKMNP2'],
  ...['<table>', '<tr>', '<th>', '<td>', '<dt>', '<dd>', '<b>', '</b>', '<p>', '<!--', '&amp;'],
  ...['Medicine: ', 'Lipitor ', ' mg', ' tablet', 'Qty ', 'Repeats left', 'Dr ', 'Valid to '],
  ...['0', '5', '30', '999999', '31/12/2027', 'Supplies left: ', 'constructor release'],
  ...' \n:,./@()+*-O',
];

const textArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 12 },
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map(fragments => fragments.join(''));

const frameArbitrary = fc.record({
  left: fc.nat(50),
  top: fc.nat(50),
  width: fc.nat(50),
  height: fc.nat(20),
});

const storableFieldsSchema = medicationSchema.extend(scriptSchema.shape).partial();

function expectStorable(fields: ImportedFields): void {
  expect(storableFieldsSchema.safeParse(fields).error).toBeUndefined();
}

describe('over generated scans', () => {
  it('returns the same fields whoever the patient is', () => {
    fc.assert(
      fc.property(scanArbitrary, scan => {
        expect(omit(parseScannedScript(scan), ['prescriber'])).toEqual({
          name: 'Lipitor (atorvastatin)',
          strength: '40 mg',
          form: 'tablet',
          quantity: toQuantity(30),
          repeatsLeft: 2,
          isFirstSupplyPending: false,
          expiryDate: '2027-09-10',
          code: PAPER_REPEAT_CODE,
          isPaperRepeat: true,
        });
      }),
      RUN_OPTIONS,
    );
  });

  it('returns the prescriber when a title identifies the patient', () => {
    fc.assert(
      fc.property(titledPatientScanArbitrary, scan => {
        expect(parseScannedScript(scan).prescriber).toBe('Dr Alex Sample');
      }),
      RUN_OPTIONS,
    );
  });

  it('never returns another name as the prescriber', () => {
    fc.assert(
      fc.property(scanArbitrary, scan => {
        expect(['Dr Alex Sample', undefined]).toContain(parseScannedScript(scan).prescriber);
      }),
      RUN_OPTIONS,
    );
  });

  it("returns no prescriber when the prescriber's line is unread", () => {
    fc.assert(
      fc.property(scanArbitrary, ({ lines, barcodes }) => {
        const otherLines = lines.filter(({ text }) => text !== 'Dr Alex Sample');

        expect(parseScannedScript({ lines: otherLines, barcodes }).prescriber).toBeUndefined();
      }),
      RUN_OPTIONS,
    );
  });
});

describe('over arbitrary text', () => {
  it('parseScriptLinks returns only allowed links', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(parseScriptLinks(text).filter(({ link }) => link && !isAllowedLink(link))).toEqual(
          [],
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('parseMedicationDescription returns storable fields', () => {
    fc.assert(
      fc.property(textArbitrary, text => expectStorable(parseMedicationDescription(text))),
      RUN_OPTIONS,
    );
  });

  it('parseScriptPage returns storable fields', () => {
    fc.assert(
      fc.property(textArbitrary, html => expectStorable(parseScriptPage(html).fields)),
      RUN_OPTIONS,
    );
  });

  it('parseScannedScript returns storable fields', () => {
    const line = fc.record(
      { text: textArbitrary, frame: frameArbitrary },
      { requiredKeys: ['text'] },
    );
    const scans = fc.record({ lines: fc.array(line), barcodes: fc.array(textArbitrary) });

    fc.assert(
      fc.property(scans, scan => expectStorable(parseScannedScript(scan))),
      RUN_OPTIONS,
    );
  });
});
