import { parseScannedScript } from './parseScannedScript';
import {
  PAPER_REPEAT_CODE,
  PRINTED_TOKEN_CODE,
  SAMPLE_SCANS,
} from '../../../dev/samples/sampleScans';
import { toQuantity } from '../quantity/quantity';

function parseLines(texts: string[], barcodes: string[] = []) {
  return parseScannedScript({ lines: texts.map(text => ({ text })), barcodes });
}

describe('parseScannedScript', () => {
  it('reads a paper repeat', () => {
    expect(parseScannedScript(SAMPLE_SCANS.paperRepeat)).toStrictEqual({
      name: 'Perindopril',
      strength: '5 mg',
      form: 'tablet',
      quantity: toQuantity(30),
      repeatsTotal: 5,
      repeatsLeft: 2,
      isFirstSupplyPending: false,
      prescriber: 'Dr Alex Sample',
      scriptDate: '2026-09-14',
      expiryDate: '2027-09-14',
      code: PAPER_REPEAT_CODE,
      isPaperRepeat: true,
    });
  });

  it('reads a computer-printed prescription as an original', () => {
    expect(parseScannedScript(SAMPLE_SCANS.prescription)).toMatchObject({
      name: 'Amlodipine',
      quantity: toQuantity(30),
      repeatsLeft: 5,
      isFirstSupplyPending: true,
      prescriber: 'Dr Alex Sample',
      scriptDate: '2027-01-04',
    });
  });

  it('reads a printed token as a code that needs no paper', () => {
    expect(parseScannedScript(SAMPLE_SCANS.printedToken)).toMatchObject({
      code: PRINTED_TOKEN_CODE,
      isPaperRepeat: false,
    });
  });

  it('finds nothing in a photo of something else', () => {
    expect(parseScannedScript(SAMPLE_SCANS.shoppingList)).toStrictEqual({});
  });

  it('reads a deferred supply as not collected yet', () => {
    const fields = parseLines(['* DEFERRED Supply*', 'No. of repeats authorised 5']);

    expect(fields).toMatchObject({ isFirstSupplyPending: true, repeatsLeft: 5 });
  });

  it('does not take the authorised repeats for those left when that line is unread', () => {
    expect(parseLines(['No. of repeats authorised 5']).repeatsLeft).toBeUndefined();
  });

  it('splits a row that holds the prescriber and the repeats', () => {
    const fields = parseLines(['Dr Alex Sample 2 Repeats Left Rpt No 48']);

    expect(fields).toMatchObject({ prescriber: 'Dr Alex Sample', repeatsLeft: 2 });
  });

  it('reads the letter O in numbers as 0', () => {
    const fields = parseLines([
      'ZOLOFT TAB 1OOMG **Qty 3O**',
      'O Repeats Left',
      'Valid to O3/1O/2O27',
    ]);

    expect(fields).toMatchObject({
      strength: '100 mg',
      quantity: toQuantity(30),
      repeatsLeft: 0,
      expiryDate: '2027-10-03',
    });
  });

  it.each([
    'BICOR TABLETS 2.5MG **Qty 28%*',
    'BICOR TABLETS 2.5MG + +Qty 28+ +',
    'BICOR TABLETS 2.5MG *kQty 28ee',
    'BICOR TABLETS 2.5MG **Q%Y 28%',
    'BICOR TABLE TS 2.5MG **Qty 28**',
    '| BICOR ~~ TABLETS 2.5MG » *Qty 28+»',
  ])('corrects the recognition errors in %j', text => {
    expect(parseLines([text])).toEqual({
      name: 'Bicor',
      strength: '2.5 mg',
      form: 'tablet',
      quantity: toQuantity(28),
    });
  });

  it.each([
    ['LEVLEN ED TABLETS **Qty 84**', 84],
    ['REDIPRED ORAL LIQUID 5MG/ML **Qty 30mL**', 30],
  ])('reads the quantity of %j', (text, units) => {
    expect(parseLines([text]).quantity).toBe(toQuantity(units));
  });

  it.each([
    ['2 Repeats Let', { repeatsLeft: 2, isFirstSupplyPending: false }],
    ['Vaid t0 14/09/2027', { expiryDate: '2027-09-14' }],
  ])('corrects the label in %j', (text, expectedFields) => {
    expect(parseLines([text])).toMatchObject(expectedFields);
  });

  it("reads an inhaler's actuations apart from the quantity", () => {
    const fields = parseLines(['Salbutamol inhaler 100mcg, 200 actuations **Qty 2**']);

    expect(fields).toMatchObject({ usesPerUnit: toQuantity(200), quantity: toQuantity(400) });
  });

  it('reads two copies that were recognised as one line', () => {
    const fields = parseLines(['Mr John Citizen', 'Dr Alex Sample Dr Alex Sample']);

    expect(fields.prescriber).toBe('Dr Alex Sample');
  });

  it.each([
    ['a qualification follows it', ['Dr Wei Tan MBBS'], 'Dr Wei Tan'],
    ['the patient is identified', ['MR JOHN CITIZEN', 'Dr Wei Ming Tan'], 'Dr Wei Ming Tan'],
  ])('reads an unlabelled prescriber when %s', (_condition, texts, prescriber) => {
    expect(parseLines(texts).prescriber).toBe(prescriber);
  });

  it('reads the titled name on the row of the repeats as the prescriber', () => {
    const lines = [
      { text: 'Dr Margaret Citizen', frame: { left: 10, top: 50, width: 120, height: 10 } },
      { text: 'Dr Alex Sample', frame: { left: 10, top: 150, width: 80, height: 10 } },
      { text: '2 Repeats Left', frame: { left: 110, top: 152, width: 80, height: 10 } },
    ];

    expect(parseScannedScript({ lines, barcodes: [] }).prescriber).toBe('Dr Alex Sample');
  });

  it.each([
    [['MR JOHN CITIZEN', 'SAMPLE CHEMIST SERTRALINE TAB 50MG'], 'Sample Chemist Sertraline'],
    [['GLICLAZIDE MR SAMPLE TABLETS 30MG'], 'Gliclazide MR Sample'],
    [['EXAMPLEX TABLETS 5MG (EXAMPLAZOLE)'], 'Examplex (examplazole)'],
    [['EXAMPLEX TABLETS 40MG (ATORVASTATIN)'], 'Examplex (atorvastatin)'],
    [['examplazole 5 mg + metformin 500 mg tablet'], 'Examplazole + metformin'],
    [['PANADOL OSTEO TABLETS 665MG'], 'Panadol Osteo'],
    [['Fosamax Once Weekly 70mg tablet'], 'Fosamax Once Weekly'],
    [['Prednisolone 5mg tablet', 'then reduce by 5mg'], 'Prednisolone'],
  ])('reads the name in %j as %j', (texts, name) => {
    expect(parseLines(texts).name).toBe(name);
  });

  it.each([
    ['MS CONTIN TABLETS 10MG', 'MS Contin'],
    ['ESTRADERM MX PATCHES 50MCG', 'Estraderm MX'],
    ['DIAMICRON MR TABLETS 60MG', 'Diamicron MR'],
  ])('does not mistake %j for a name with a title', (text, name) => {
    expect(parseLines([text]).name).toBe(name);
  });

  describe('code', () => {
    it('prefers the barcode to the printed token', () => {
      expect(parseLines(['eRx: 1TEST0QRTVWXY12344'], [PAPER_REPEAT_CODE]).code).toBe(
        PAPER_REPEAT_CODE,
      );
    });

    it('falls back to the printed token', () => {
      expect(parseLines(['eRx: 1TESTOQRTVWXY12344'], ['481516;12345X']).code).toBe(
        '1TEST0QRTVWXY12344',
      );
    });

    it('is absent when the printed token fails its check', () => {
      expect(parseLines(['eRx: 1TEST0QRTVWXY12844']).code).toBeUndefined();
    });

    it('is absent when two scripts are in the photo', () => {
      expect(parseLines([], [PAPER_REPEAT_CODE, PRINTED_TOKEN_CODE]).code).toBeUndefined();
    });
  });

  it.each([
    ['strength', 'its decimal point is unread', ['BICOR TABLETS 2 5MG **Qty 28**']],
    ['strength', 'its decimal point is read as a hyphen', ['BICOR TABLETS 2-5MG **Qty 28**']],
    ['strength', 'its first digit is read as a letter', ['ZOLOFT TABLETS I50MG **Qty 30**']],
    ['strength', 'the two copies differ', ['Zoloft 50 mg tablet', 'Zoloft 60 mg tablet']],
    ['quantity', 'its digits are split', ['DIABEX TABLETS 500MG **Qty 12 0**']],
    ['quantity', 'its last digit may be an asterisk', ['DIABEX TABLETS 500MG **Qty 304+']],
    ['quantity', 'the count of packs is unread', ['Asmol inhaler 100mcg, 200 doses **Qty Thx']],
    ['name', 'one letter is misread', ['Saibutamol inhaler 100mcg']],
    ['name', 'its first letter is unread', ['ATANOPROST EYE DROPS 0.005%']],
    ['name', 'there are two items', ['Zoloft 50 mg tablet', 'Lipitor 10 mg tablet']],
    ['repeatsLeft', 'there are two items', ['Zoloft 50 mg tab', 'Lipitor 10 mg tab', '5 repeats']],
    ['name', 'an untitled name precedes it', ['MARGARET CITIZEN LIPITOR TABLETS 40MG']],
    ['name', 'a titled name follows it', ['LIPITOR TABLETS 40MG MR JOHN CITIZEN']],
    ['repeatsLeft', 'there are two quantities', ['Zoloft 50 mg tab', 'Qty 30', 'Qty 2 5 repeats']],
    ['repeatsLeft', 'its digits are split', ['1 1 Repeats Left']],
    ['repeatsLeft', 'the number is a duration', ['Take 1 at onset, may repeat 2 hours later']],
    ['repeatsTotal', 'a lone digit has no label', ['2 Repeats Left', '5', '4']],
    ['scriptDate', 'a repeat labels it only "Date"', ['2 Repeats Left', 'Date 18/12/2026']],
    ['scriptDate', 'a date has no label', ['03/01/2027', 'Valid to 14/09/2027']],
    ['prescriber', 'two doctors have no label', ['Dr Alex Sample MBBS', 'Dr Margaret Citizen']],
    ['prescriber', 'the only doctor is printed like a patient', ['DR MARGARET CITIZEN']],
    ['prescriber', 'the only doctor may be the patient', ['Dr Margaret Citizen', '2 Repeats Left']],
    ['prescriber', 'a label is all that says "patient"', ['Patient Or Agent', 'Dr Jo Citizen']],
    ['prescriber', 'an untitled name follows it', ['Dr Sample Margaret Citizen 2 Repeats Left']],
    ['prescriber', '"Dr" is a street type', ['MR JOHN CITIZEN', '12 Ocean Dr Sample Beach']],
  ])('omits %s when %s', (field, _condition, texts) => {
    expect(parseLines(texts)).not.toHaveProperty(field);
  });

  it('omits a titled name that is printed beside the patient label', () => {
    const lines = [
      { text: 'Patient’s name', frame: { left: 10, top: 50, width: 80, height: 10 } },
      { text: 'Dr Margaret Citizen', frame: { left: 100, top: 49, width: 120, height: 12 } },
    ];

    expect(parseScannedScript({ lines, barcodes: [] })).toEqual({});
  });
});
