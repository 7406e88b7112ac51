import { createCounterDraft, isDraftRecorded, planCounterDraft } from './counterDraft';
import { getDay, TODAY } from '../../../test/dates';
import { createOwing, createPickup, createSummary } from '../../../test/factories';
import { previewChanges } from '../medications/previewChanges';
import { toQuantity } from '../quantity/quantity';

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
  const context = { today: TODAY, timestamp: 1, createId: () => 'id' };

  it.each([
    [0, null, 40],
    [0, true, 30],
    [-1, null, 30],
    [-1, false, 40],
  ])(
    'with a pickup of 10 on day %i and isInRecount %s turns a recount of 30 into %i',
    (dayOffset, isInRecount, expectedUnits) => {
      const draft = { ...pickupDraft, receivedQuantity: toQuantity(10), isInRecount };
      const changes = planCounterDraft(summary, draft, getDay(dayOffset), context);

      expect(
        previewChanges(summary.records, () => changes, TODAY, summary.leadDays)?.totalQuantity,
      ).toBe(toQuantity(expectedUnits));
    },
  );

  it('rejects an owing that is no longer open', () => {
    expect(() => planCounterDraft(createSummary(), owingDraft, TODAY, context)).toThrow(
      'no open owing has id owing-1',
    );
  });
});
