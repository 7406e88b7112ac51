import { listReminderItems } from './listReminderItems';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { summarizeMedication } from '../medications/summarizeMedication';

/** The snooze ends on day 3. */
function summarizeSnoozed(options: SummaryOptions, owingId: string | null = null) {
  const { records, medication, leadDays } = createSummary(options);
  const snoozes = [{ owingId, lastPickupId: null, resumeDate: getDay(3) }];
  return summarizeMedication(
    { ...records, medication: { ...medication, snoozes } },
    TODAY,
    leadDays,
  );
}

function listItems(options: SummaryOptions, owingId?: string) {
  return listReminderItems([summarizeSnoozed(options, owingId)], TODAY);
}

describe('a snoozed reorder', () => {
  it('has its reminder on resumeDate', () => {
    expect(listItems({ stockUnits: 5 })).toMatchObject([{ date: getDay(3) }]);
  });

  it('announces a run-out before resumeDate', () => {
    expect(listItems({ stockUnits: 2 })).toMatchObject([
      { date: getDay(3) },
      { date: getDay(2), reason: 'runOut' },
    ]);
  });

  it('stays out of stock', () => {
    const { stockStatus, attentionReasons } = summarizeSnoozed({ stockUnits: 0 });

    expect([stockStatus, attentionReasons[0]]).toEqual(['outOfStock', 'unsupplied']);
  });

  it('ends with the next pickup', () => {
    const extraRecords = { stockEvents: [createPickup()] };

    expect(summarizeSnoozed({ extraRecords }).activeSnoozes).toEqual([]);
  });
});

describe('a snoozed owing', () => {
  it('does not defer the reorder', () => {
    const owing = createOwing({ date: getDay(-5) });

    expect(listItems({ stockUnits: 8, extraRecords: { owings: [owing] } }, owing.id)).toMatchObject(
      [
        { type: 'reorder', date: getDay(1) },
        { type: 'owing', date: getDay(3) },
      ],
    );
  });
});
