import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPause,
  createPickup,
  createRecount,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { createTrip } from '../../../test/tripFactories';
import { toEpochDay } from '../calendar/calendarDate';
import { compareByAttention } from '../medications/attention';
import { listPharmacyRunItems, planPharmacyRun } from '../pharmacyRun/planPharmacyRun';
import { toQuantity } from '../quantity/quantity';
import { listReminderItems } from '../reminders/listReminderItems';
import { getDoseAmount } from '../schedules/doseTimeline';
import { listDailyProjections } from '../systemWidgets/listDailyProjections';
import { planTrip } from '../trip/planTrip';
import { assessRenewal } from '../visit/assessRenewal';
import { prepareVisit } from '../visit/prepareVisit';

const everyNDays = (dayCount: number, firstDate = TODAY) =>
  createDoses({ morning: 1 }, { kind: 'interval', everyNDays: dayCount, firstDate });
const TUESDAYS = createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [2] });

describe.each<[string, SummaryOptions, number]>([
  ['one pen every 14 days', { stockUnits: 1, doses: everyNDays(14) }, 14],
  ['a six-monthly injection', { stockUnits: 0, doses: everyNDays(182, getDay(30)) }, 30],
  ['a weekly tablet', { stockUnits: 1, doses: TUESDAYS }, 8],
])('the day after %s could not be supplied', (_description, options, dueDay) => {
  const today = getDay(dueDay + 1);
  const summary = createSummary({ ...options, date: today });

  it('has 0 days left, and keeps the due date as its run-out', () => {
    expect(summary).toMatchObject({
      stockStatus: 'doseOverdue',
      forecast: { daysLeft: 0, runOutDate: getDay(dueDay) },
    });
  });

  it('sorts before a medication that runs out today', () => {
    const other = createSummary({ name: 'A', stockUnits: dueDay + 1, date: today });

    expect([other, summary].sort(compareByAttention)[0]).toBe(summary);
  });

  it('is in the pharmacy run', () => {
    expect(planPharmacyRun(listPharmacyRunItems([summary]), today).dueItems).toHaveLength(1);
  });

  it('keeps its reorder reminder', () => {
    expect(listReminderItems([summary], today)).toMatchObject([
      { type: 'reorder', date: getDay(dueDay - 7) },
    ]);
  });

  it('is short for a trip that has no scheduled dose', () => {
    const [item] = planTrip([summary], {
      startDate: today,
      endDate: getDay(dueDay + 3),
      spareDays: 0,
    });

    expect(item?.shortQuantity).toBe(toQuantity(1));
  });

  it('is not resolved by a recount of zero', () => {
    const stockEvents = [createRecount({ id: 'recount-2', date: today, quantity: 0 })];

    expect(
      createSummary({ ...options, date: today, extraRecords: { stockEvents } }).stockStatus,
    ).toBe('doseOverdue');
  });
});

describe('a daily medication that ran out', () => {
  const options: SummaryOptions = { stockUnits: 10, date: getDay(24) };

  it('keeps its run-out date', () => {
    expect(createSummary(options)).toMatchObject({
      stockStatus: 'ranOut',
      missedDose: null,
      forecast: { daysLeft: 0, runOutDate: getDay(10) },
    });
  });

  it.each([createPickup, createRecount])('is on track after %p', createEvent => {
    const stockEvents = [createEvent({ id: 'event-2', date: getDay(24) })];

    expect(createSummary({ ...options, extraRecords: { stockEvents } }).attentionReasons).toEqual(
      [],
    );
  });

  it('dates a second run-out from the end of the stock that followed the first', () => {
    const stockEvents = [createPickup({ date: getDay(15), quantity: toQuantity(5) })];

    expect(createSummary({ ...options, extraRecords: { stockEvents } }).runOutDate).toBe(
      getDay(20),
    );
  });

  it('needs nothing once its course has ended', () => {
    expect(createSummary({ ...options, endDate: getDay(13) }).attentionReasons).toEqual([]);
  });
});

describe('an as-needed medication at zero with no lowStockLevel', () => {
  const summary = createSummary({ doses: [], stockUnits: 0 });

  it('is out of stock and due today', () => {
    expect(summary).toMatchObject({ stockStatus: 'outOfStock', runOutDate: TODAY, dueDate: TODAY });
  });

  it('sorts before an overdue reorder', () => {
    const other = createSummary({ name: 'A', stockUnits: 1 });

    expect([other, summary].sort(compareByAttention)[0]).toBe(summary);
  });

  it('is the next run-out on the widgets', () => {
    expect(listDailyProjections([summary], TODAY, 1)[0]?.runOuts).toMatchObject([{ date: TODAY }]);
  });

  it('is short for a trip', () => {
    expect(planTrip([summary], createTrip(5, 9))[0]?.steps).toHaveLength(1);
  });
});

describe('a pause with no end from day 20', () => {
  const extraRecords = { pauses: [createPause({ startDate: getDay(20) })] };

  it('leaves the usual forecast until it begins', () => {
    expect(createSummary({ stockUnits: 21, extraRecords })).toMatchObject({
      pendingPauseDate: getDay(20),
      forecast: { daysLeft: 21, reorderDate: getDay(14) },
    });
  });

  it('removes the forecast once it begins', () => {
    expect(createSummary({ stockUnits: 21, extraRecords, date: getDay(20) }).forecast).toEqual({
      kind: 'pausedIndefinitely',
    });
  });

  it('has no doses on the timeline that the box is filled from', () => {
    const { timeline } = createSummary({ extraRecords });

    expect(getDoseAmount(timeline, toEpochDay(getDay(20)), 'morning')).toBe(0);
  });

  it('cancels a reorder reminder that falls inside it', () => {
    expect(listReminderItems([createSummary({ stockUnits: 60, extraRecords })], TODAY)).toEqual([]);
  });
});

describe('a repeat with no quantity', () => {
  const options: SummaryOptions = { stockUnits: 10, script: { repeatsLeft: 1, quantity: null } };
  const withPackSize = createSummary({ ...options, unitsPerPack: toQuantity(30) });

  it('supplies one pack', () => {
    expect(withPackSize.coveredUntilDate).toBe(getDay(40));
  });

  it('is used by a later visit', () => {
    expect(assessRenewal(withPackSize, getDay(20))).toMatchObject({
      reason: { kind: 'lastRepeat' },
      bookByDate: getDay(33),
    });
  });

  it('leaves the medication unassessed when there is no pack size either', () => {
    const summary = createSummary(options);

    expect(prepareVisit([summary], getDay(20), TODAY).unassessedSummaries).toEqual([summary]);
  });
});
