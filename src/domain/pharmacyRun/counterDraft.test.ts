import { createCounterDraft, isDraftRecorded, planCounterDraft } from './counterDraft';
import { TODAY } from '../../../test/dates';
import { createOwing, createPickup, createSummary } from '../../../test/factories';

const owing = createOwing();
const summary = createSummary({ extraRecords: { owings: [owing] } });
const pickupDraft = createCounterDraft(
  { id: summary.medication.id, summary, owing: null, dueDate: TODAY },
  true,
);
const owingDraft = createCounterDraft({ id: owing.id, summary, owing, dueDate: TODAY }, true);

describe('isDraftRecorded', () => {
  it('is false while the medication is unchanged', () => {
    expect([pickupDraft, owingDraft].map(draft => isDraftRecorded(draft, summary))).toEqual([
      false,
      false,
    ]);
  });

  it('is true for a pickup that another device recorded', () => {
    expect(
      isDraftRecorded(
        pickupDraft,
        createSummary({ extraRecords: { stockEvents: [createPickup()] } }),
      ),
    ).toBe(true);
  });

  it('is true for an owing that is no longer open', () => {
    expect(isDraftRecorded(owingDraft, createSummary())).toBe(true);
  });
});

describe('planCounterDraft', () => {
  it('rejects an owing that is no longer open', () => {
    const context = { today: TODAY, timestamp: 1, createId: () => 'id' };

    expect(() => planCounterDraft(createSummary(), owingDraft, context)).toThrow(
      'no open owing has id owing-1',
    );
  });
});
