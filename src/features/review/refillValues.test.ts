import { refillValues } from './refillValues';
import { createReviewValues, type ReviewSources } from './reviewValues';
import { createSummary } from '../../../test/factories';
import { ScriptHarness } from '../../../test/ScriptHarness';

describe('refillValues', () => {
  it('gives a script without a name that of the medication that is chosen last', () => {
    const sources: ReviewSources = {
      mode: 'add',
      summary: createSummary({ id: 'first', name: 'Sertraline' }),
      imported: { source: 'link', fields: {}, hasParseFailed: true },
      editedScript: null,
      isScriptExpected: true,
    };
    const nextSources = { ...sources, summary: createSummary({ id: 'last', name: 'Atenolol' }) };

    const values = refillValues(createReviewValues(sources), sources, nextSources, {});

    expect(values.name).toBe('Atenolol');
  });

  it('keeps a code that was saved while another field of its script was edited', () => {
    const harness = new ScriptHarness();
    const createSources = (): ReviewSources => ({
      mode: 'edit',
      summary: harness.summary,
      imported: null,
      editedScript: harness.summary.currentScript,
      isScriptExpected: false,
    });
    harness.saveScript({ code: null });
    const sources = createSources();
    const typedValues = createReviewValues(sources);
    typedValues.script.quantity = '60';
    harness.saveNextCode('SHARED');

    const values = refillValues(typedValues, sources, createSources(), {});

    expect(values.script).toMatchObject({ code: 'SHARED', quantity: '60' });
  });
});
