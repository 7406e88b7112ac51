import { refillValues } from './refillValues';
import { createReviewValues, type ReviewSources } from './reviewValues';
import { createSummary } from '../../../test/factories';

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
});
