import { readScriptIdentity } from './readScriptIdentity';
import { getBaseScript } from './reviewValues';
import {
  applyPageFields,
  changeCode,
  changeFirstSupply,
  changeScriptDate,
  changeValidity,
} from './scriptEdits';
import { createScriptValues, type ScriptValues } from './scriptValues';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { SAMPLE_SCRIPTS } from '../../../dev/samples/sampleLinks';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary } from '../../../test/factories';
import { toCalendarDate } from '../../domain/calendar/calendarDate';

const ORIGINAL_CODE = SAMPLE_SCRIPTS.sertralineOriginal.code;
const SCRIPT_DATE = toCalendarDate('2026-08-04');

/** The form of a medication whose script has `expiryDate`. */
function createForm(
  mode: 'add' | 'edit',
  expiryDate = '2027-08-04',
  code: string | null = createSampleCode(1),
) {
  const summary = createSummary({
    script: { code, scriptDate: SCRIPT_DATE, expiryDate: toCalendarDate(expiryDate) },
  });
  const editedScript = mode === 'edit' ? summary.currentScript : null;
  const context = {
    mode,
    summary,
    editedScript,
    imported: null,
    isScriptExpected: true,
    today: TODAY,
  };
  return { context, values: createScriptValues(getBaseScript(context)) };
}

const readExpiryDate = (values: ScriptValues) => readScriptIdentity(values, {}, TODAY).expiryDate;

describe('changeScriptDate', () => {
  it.each([
    ['edit', '2027-08-04', '2027-03-01'],
    ['edit', '2027-02-04', '2026-09-01'],
    ['edit', '2027-05-20', '2027-05-20'],
    ['add', '2027-05-20', '2027-03-01'],
  ] as const)('in mode %s turns the expiry date %s into %s', (mode, expiryDate, expectedDate) => {
    const { values, context } = createForm(mode, expiryDate);

    expect(readExpiryDate(changeScriptDate(values, '1/3/2026', context))).toBe(expectedDate);
  });

  it('keeps following through an incomplete date', () => {
    const { values, context } = createForm('edit');

    const incompleteValues = changeScriptDate(values, '1/3/', context);

    expect(readExpiryDate(changeScriptDate(incompleteValues, '1/3/2026', context))).toBe(
      '2027-03-01',
    );
  });
});

describe('changeValidity', () => {
  it('counts from the script date', () => {
    expect(readExpiryDate(changeValidity(createForm('edit').values, 6, TODAY))).toBe('2027-02-04');
  });
});

describe('a new original', () => {
  it.each(['add', 'edit'] as const)(
    'inherits no expiry date when its code is entered in mode %s',
    mode => {
      const { values, context } = createForm(mode);

      expect(readExpiryDate(changeCode(values, ORIGINAL_CODE, context))).toBe(getDay(365));
    },
  );

  it('inherits no expiry date when it has no code', () => {
    const { values, context } = createForm('add');

    expect(readExpiryDate(changeFirstSupply(values, true, context))).toBe(getDay(365));
  });

  it('inherits no expiry date when its page gives only a script date', () => {
    const { values, context } = createForm('add');

    expect(readExpiryDate(applyPageFields(values, { scriptDate: getDay(-1) }, context))).toBe(
      getDay(364),
    );
  });

  it('keeps the expiry date that was saved for it before its code', () => {
    const { values, context } = createForm('edit', '2027-05-20', null);

    expect(readExpiryDate(changeCode(values, ORIGINAL_CODE, context))).toBe('2027-05-20');
  });
});
