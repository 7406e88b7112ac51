import { createDoses } from '../../../dev/samples/drafts';
import { getDay } from '../../../test/dates';
import {
  createPickup,
  createRecount,
  createSchedule,
  createSummary,
} from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

describe('derived stock', () => {
  it('falls by the doses of each day before today', () => {
    const summary = createSummary({
      stockUnits: 28,
      doses: createDoses({ morning: 0.5, evening: 1 }),
      date: getDay(10),
    });

    expect(summary).toMatchObject({
      totalQuantity: toQuantity(13),
      forecast: { daysLeft: 8, runOutDate: getDay(18) },
    });
  });

  it('applies a dose change only from its start date', () => {
    const schedules = [
      createSchedule({ startDate: getDay(10), doses: createDoses({ morning: 2 }) }),
    ];

    const summary = createSummary({ extraRecords: { schedules }, date: getDay(10) });

    expect(summary).toMatchObject({ totalQuantity: toQuantity(20), forecast: { daysLeft: 10 } });
  });

  it('applies a pickup on its own date when it is recorded later', () => {
    const stockEvents = [createPickup({ date: getDay(28) })];

    expect(
      createSummary({ extraRecords: { stockEvents }, date: getDay(40) }).forecast,
    ).toMatchObject({ runOutDate: getDay(60) });
  });

  it('ignores a pickup dated before the latest recount', () => {
    const stockEvents = [createPickup({ date: getDay(-1) })];

    expect(createSummary({ extraRecords: { stockEvents } }).totalQuantity).toBe(toQuantity(30));
  });

  it('does not subtract the doses of days without stock from a later pickup', () => {
    const stockEvents = [createPickup({ date: getDay(35) })];

    expect(createSummary({ extraRecords: { stockEvents }, date: getDay(35) }).totalQuantity).toBe(
      toQuantity(30),
    );
  });

  it('applies the events of one date in recorded order', () => {
    const stockEvents = [
      createRecount({ id: 'recount-2', recordedAt: 2, quantity: toQuantity(55) }),
      createPickup({ recordedAt: 1 }),
    ];

    expect(createSummary({ extraRecords: { stockEvents } }).totalQuantity).toBe(toQuantity(55));
  });

  it('ignores a pickup that the recount of the same date included', () => {
    const stockEvents = [createPickup({ isAlreadyCounted: true })];

    expect(createSummary({ extraRecords: { stockEvents } }).totalQuantity).toBe(toQuantity(30));
  });

  it('counts a pickup that a device in a later time zone dated tomorrow', () => {
    const stockEvents = [createPickup({ date: getDay(1) })];

    expect(createSummary({ extraRecords: { stockEvents } }).totalQuantity).toBe(toQuantity(60));
  });
});
