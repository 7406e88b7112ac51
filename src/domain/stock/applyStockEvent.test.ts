import type { Pickup, Recount, StockEvent } from './stockEvent';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPickup,
  createRecount,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toCalendarDate } from '../calendar/calendarDate';
import { toQuantity } from '../quantity/quantity';
import { planTrip } from '../trip/planTrip';
import { assessRenewal } from '../visit/assessRenewal';

const createCount = (units: number, overrides: Partial<Recount> = {}) =>
  createRecount({
    id: `count-${overrides.date}`,
    recordedAt: 1,
    quantity: toQuantity(units),
    ...overrides,
  });
const pickUp = (units: number, overrides: Partial<Pickup> = {}) =>
  createPickup({ recordedAt: 2, quantity: toQuantity(units), ...overrides });

function summarizeEvents(stockEvents: StockEvent[], options: SummaryOptions = {}) {
  return createSummary({
    stockUnits: 0,
    ...options,
    extraRecords: { ...options.extraRecords, stockEvents },
  });
}

describe('a recount of 28 after the morning dose of ½', () => {
  const events = [createCount(28, { takenSlots: ['morning'] })];
  const doses = createDoses({ morning: 0.5, evening: 1 });

  it('shows 28 that day', () => {
    expect(summarizeEvents(events, { doses }).packQuantity).toBe(toQuantity(28));
  });

  it('loses only the evening dose by the next day', () => {
    expect(summarizeEvents(events, { doses, date: getDay(1) }).packQuantity).toBe(toQuantity(27));
  });

  it('lasts 19 days', () => {
    expect(summarizeEvents(events, { doses }).forecast).toMatchObject({ daysLeft: 19 });
  });

  it('is unaffected by a change of the morning dose later that day', () => {
    const changedDoses = createDoses({ morning: 2, evening: 1 });

    expect(summarizeEvents(events, { doses: changedDoses, date: getDay(1) }).packQuantity).toBe(
      toQuantity(27),
    );
  });

  it('does not deduct the priming of that dose', () => {
    const options = { doses, primingAmount: toQuantity(2), date: getDay(1) };

    expect(summarizeEvents(events, options).packQuantity).toBe(toQuantity(25));
  });
});

describe('2 as-needed injectors to be used by 31 May', () => {
  const [may25, may31, june1, nextMay31, nextJune1] = [
    '2027-05-25',
    '2027-05-31',
    '2027-06-01',
    '2028-05-31',
    '2028-06-01',
  ].map(toCalendarDate);
  const firstCount = createCount(2, { useByDate: may31 });
  const laterPickup = pickUp(2, { date: may25, useByDate: nextMay31 });

  it('run out on 1 June, with a reorder on 25 May', () => {
    expect(summarizeEvents([firstCount], { doses: [] })).toMatchObject({
      runOutDate: june1,
      dueDate: may25,
    });
  });

  it('are out of stock on 1 June', () => {
    expect(summarizeEvents([firstCount], { doses: [], date: june1 }).stockStatus).toBe(
      'outOfStock',
    );
  });

  it('leave the 2 of a later pickup on 1 June', () => {
    expect(summarizeEvents([firstCount, laterPickup], { doses: [], date: june1 })).toMatchObject({
      totalQuantity: toQuantity(2),
      runOutDate: nextJune1,
    });
  });

  it.each([null, may31])('keep both dates through a recount with useByDate %s', useByDate => {
    const events = [firstCount, laterPickup, createCount(3, { date: may31, useByDate })];

    expect(summarizeEvents(events, { doses: [], date: june1 })).toMatchObject({
      totalQuantity: toQuantity(2),
      runOutDate: nextJune1,
    });
  });

  it('are due for reorder before an expiry that leaves the stock low', () => {
    const options = { doses: [], lowStockLevel: toQuantity(1) };

    expect(summarizeEvents([firstCount, pickUp(1)], options).dueDate).toBe(may25);
  });

  it.each([
    [may31, false],
    [june1, true],
  ])('for a trip that ends on %s are short: %s', (endDate, expected) => {
    const summary = summarizeEvents([firstCount], { doses: [] });

    expect(
      planTrip([summary], { startDate: may25!, endDate: endDate!, spareDays: 0 })[0]!.steps.length >
        0,
    ).toBe(expected);
  });

  it('need a new script if theirs expires before they do', () => {
    const summary = summarizeEvents([firstCount], {
      doses: [],
      script: { expiryDate: getDay(100) },
    });

    expect(assessRenewal(summary, TODAY)?.reason?.kind).toBe('expiring');
  });
});

describe('scheduled stock with use-by dates', () => {
  it('runs out the day after its use-by date', () => {
    expect(summarizeEvents([createCount(30, { useByDate: getDay(9) })]).runOutDate).toBe(
      getDay(10),
    );
  });

  it('uses the earliest date first, whenever it was collected', () => {
    const events = [
      createCount(30, { useByDate: getDay(99) }),
      pickUp(10, { useByDate: getDay(9) }),
    ];

    expect(summarizeEvents(events).runOutDate).toBe(getDay(40));
  });

  it('takes the new date of a recount', () => {
    const events = [
      createCount(30, { useByDate: getDay(9) }),
      createCount(30, { date: getDay(1), useByDate: getDay(19) }),
    ];

    expect(summarizeEvents(events).runOutDate).toBe(getDay(20));
  });
});

describe('an opened container', () => {
  it('keeps its discard date after a pickup that would fill it', () => {
    const events = [createCount(20, { openedDate: getDay(-20) }), pickUp(80)];
    const options = { usesPerUnit: toQuantity(50), discardAfterDays: 28, date: getDay(8) };

    expect(summarizeEvents(events, options).totalQuantity).toBe(toQuantity(80));
  });
});
