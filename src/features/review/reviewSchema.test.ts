import { createReviewSchema, type ReviewContext } from './reviewSchema';
import { createReviewValues, type ReviewValues } from './reviewValues';
import { createScriptValues } from './scriptValues';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary, type SummaryOptions } from '../../../test/factories';
import type { ImportedFields } from '../../domain/importing/importedScript';
import { toQuantity } from '../../domain/quantity/quantity';
import { getDefaultExpiryDate } from '../../domain/scripts/script';

function createEditContext(
  options: SummaryOptions = { script: { code: createSampleCode(1) } },
): ReviewContext {
  const summary = createSummary(options);
  return {
    mode: 'edit',
    summary,
    imported: null,
    editedScript: summary.currentScript,
    isScriptExpected: false,
    newMedicationId: 'new',
    profileId: summary.medication.profileId,
    today: options.date ?? TODAY,
    allSummaries: [summary],
  };
}

function createImportContext(fields: ImportedFields): ReviewContext {
  return {
    ...createEditContext(),
    mode: 'add',
    imported: { source: 'scan', fields, hasParseFailed: false },
    editedScript: null,
    isScriptExpected: true,
  };
}

function submitForm(context: ReviewContext, edits: Partial<ReviewValues> = {}) {
  const values = { ...createReviewValues(context), ...edits };
  return createReviewSchema(values, context).safeParse(values);
}

describe('editing a medication', () => {
  it('writes no script when only the note changes', () => {
    expect(submitForm(createEditContext(), { note: 'White oval' }).data?.script).toBeNull();
  });

  it('gives the script a changed prescriber', () => {
    const { data } = submitForm(createEditContext(), { prescriber: 'Dr Sample' });

    expect(data?.script?.details.prescriber).toBe('Dr Sample');
  });

  it('requires the repeats when every script field is cleared', () => {
    const { error } = submitForm(createEditContext(), { script: createScriptValues({}) });

    expect(error?.issues).toMatchObject([{ path: ['script', 'repeatsLeft'] }]);
  });

  it('removes a cleared code', () => {
    const { data } = submitForm(createEditContext(), {
      script: createScriptValues({ repeatsLeft: 0 }),
    });

    expect(data?.script?.details).toMatchObject({ code: null, repeatsLeft: 0 });
  });
});

describe('a typed script with blank repeats', () => {
  const context = createEditContext({});

  it.each([
    { scriptDate: getDay(-5) },
    { quantity: toQuantity(30) },
    { isFirstSupplyPending: true },
    { code: createSampleCode(1) },
  ])('is rejected with only %j', fields => {
    const { error } = submitForm(context, { script: createScriptValues(fields) });

    expect(error?.issues).toMatchObject([{ path: ['script', 'repeatsLeft'] }]);
  });
});

describe('editing a finished course', () => {
  const context = createEditContext({ endDate: getDay(5), date: getDay(30) });

  it('accepts the past end date while the dose is unchanged', () => {
    expect(submitForm(context, { note: 'White oval' }).success).toBe(true);
  });

  it('rejects the past end date for a new dose', () => {
    const { dose } = createReviewValues(context);
    dose.groups[0]!.amounts.evening = '1';

    expect(submitForm(context, { dose }).error?.issues).toMatchObject([
      { path: ['dose', 'endDate'] },
    ]);
  });
});

describe('typing the name of a saved medication', () => {
  const context: ReviewContext = { ...createEditContext(), mode: 'add', editedScript: null };

  it('leaves its script unchanged', () => {
    expect(submitForm(context).data?.script).toBeNull();
  });

  it('gives a typed code the expiry date and remaining repeats of its script', () => {
    const script = { ...createReviewValues(context).script, code: createSampleCode(2) };

    expect(submitForm(context, { script }).data?.script?.details).toMatchObject({
      expiryDate: getDay(300),
      repeatsLeft: 4,
    });
  });
});

describe('an imported script without an expiry date', () => {
  it('keeps the expiry date of the medication’s script when it has the same script date', () => {
    const { data } = submitForm(createImportContext({ scriptDate: getDay(-65) }));

    expect(data?.script?.details).toMatchObject({ expiryDate: getDay(300), repeatsLeft: 4 });
  });

  it('does not take the expiry date of a script with another script date', () => {
    const { data } = submitForm(createImportContext({ scriptDate: getDay(-200), repeatsLeft: 2 }));

    expect(data?.script?.details.expiryDate).toBe(getDefaultExpiryDate(getDay(-200)));
  });

  it('requires its own repeats if it has another script date', () => {
    const { error } = submitForm(
      createImportContext({ code: createSampleCode(2), scriptDate: getDay(-200) }),
    );

    expect(error?.issues).toMatchObject([{ path: ['script', 'repeatsLeft'] }]);
  });
});

describe('a liquid that was first entered as an inhaler', () => {
  it('does not count bottles by the inhaler’s size', () => {
    const context = createEditContext({});
    const { error } = submitForm(context, {
      dosageForm: { form: 'liquid', unit: 'mL' },
      usesPerUnit: '200',
      count: { ...createReviewValues(context).count, total: '2 bottles' },
    });

    expect(error?.issues).toMatchObject([{ path: ['count', 'total'] }]);
  });
});
