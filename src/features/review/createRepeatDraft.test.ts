import { createRepeatDraft } from './createRepeatDraft';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { TODAY } from '../../../test/dates';
import { createSummary } from '../../../test/factories';

const NEXT_CODE = createSampleCode(2);
const SUMMARY = createSummary({ name: 'Diabex', script: { code: createSampleCode(1) } });

function createDraft(name: string, summary = SUMMARY) {
  const fields = { name, strength: '500 mg', code: NEXT_CODE };
  return createRepeatDraft(
    summary,
    { source: 'link', fields, hasParseFailed: false },
    { today: TODAY, allSummaries: [summary] },
  );
}

describe('createRepeatDraft', () => {
  it('replaces the script', () => {
    expect(createDraft('Diabex')?.script).toMatchObject({
      mode: 'replace',
      details: { code: NEXT_CODE, repeatsLeft: 4 },
    });
  });

  it('keeps the name, regimen and count', () => {
    expect(createDraft('Samplex')).toMatchObject({
      details: { name: 'Diabex' },
      regimen: { doses: SUMMARY.regimen.doses },
      count: null,
    });
  });

  it('fills in the ingredient', () => {
    expect(createDraft('Diabex (metformin)')?.details.ingredient).toBe('metformin');
  });

  it('takes no ingredient from a script with another name', () => {
    expect(createDraft('Noten (atenolol)')?.details.ingredient).toBe('');
  });

  it('returns null for an archived medication, which needs a count', () => {
    const medication = { ...SUMMARY.medication, archivedDate: TODAY };

    expect(createDraft('Diabex', { ...SUMMARY, medication })).toBeNull();
  });
});
