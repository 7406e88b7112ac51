import type { DoseOutcome } from './doseOutcome';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createDoseOutcome,
  createPause,
  createPickup,
  createRecount,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toEpochDay } from '../calendar/calendarDate';
import { toQuantity } from '../quantity/quantity';
import { listReminderItems } from '../reminders/listReminderItems';
import { findNextDoseDay, getDoseAmount } from '../schedules/doseTimeline';

const FORTNIGHTLY = createDoses(
  { morning: 1 },
  { kind: 'interval', everyNDays: 14, firstDate: TODAY },
);
const MONDAYS = createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [1] });

function createOutcome(dueDay: number, takenDay: number | null, recordedDay: number): DoseOutcome {
  return createDoseOutcome({
    dueDate: getDay(dueDay),
    takenDate: takenDay === null ? null : getDay(takenDay),
    recordedDate: getDay(recordedDay),
  });
}

describe('a pickup of 2 on day 17, after the dose of day 14 was missed', () => {
  const summarizeWithOutcomes = (doseOutcomes: DoseOutcome[], day = 17, doses = FORTNIGHTLY) =>
    createSummary({
      stockUnits: doses === MONDAYS ? 2 : 1,
      doses,
      date: getDay(day),
      extraRecords: {
        doseOutcomes,
        stockEvents: [createPickup({ date: getDay(17), quantity: toQuantity(2) })],
      },
    });

  it('needs attention until the user answers', () => {
    expect(summarizeWithOutcomes([], 30)).toMatchObject({
      attentionReasons: ['missedDose'],
      missedDose: { cause: 'noStock', dueDate: getDay(14) },
    });
  });

  it('reserves one dose for the missed one until then', () => {
    expect(summarizeWithOutcomes([])).toMatchObject({
      totalQuantity: toQuantity(2),
      runOutDate: getDay(42),
    });
  });

  it.each([
    ['taken that day', 17, 45],
    ['to be taken on day 19', 19, 47],
    ['skipped', null, 56],
  ])('with the dose %s, runs on from the answer', (_description, takenDay, runOutDay) => {
    expect(summarizeWithOutcomes([createOutcome(14, takenDay, 17)])).toMatchObject({
      attentionReasons: [],
      runOutDate: getDay(runOutDay),
    });
  });

  it('keeps the weekday of a weekly dose that is taken late', () => {
    expect(summarizeWithOutcomes([createOutcome(14, 17, 17)], 17, MONDAYS).runOutDate).toBe(
      getDay(28),
    );
  });

  it('moves a weekly dose again after its planned date was missed', () => {
    const outcomes = [createOutcome(14, 16, 15), createOutcome(16, 17, 17)];

    expect(summarizeWithOutcomes(outcomes, 18, MONDAYS).totalQuantity).toBe(toQuantity(1));
  });

  it('does not double a weekly dose that moves to its next weekday', () => {
    const { timeline } = summarizeWithOutcomes([createOutcome(14, 21, 17)], 17, MONDAYS);

    expect(getDoseAmount(timeline, toEpochDay(getDay(21)), 'morning')).toBe(toQuantity(1));
  });

  it('ignores an answer that was given with the clock a year ahead', () => {
    expect(summarizeWithOutcomes([createOutcome(378, null, 382)]).missedDose?.dueDate).toBe(
      getDay(14),
    );
  });
});

describe('with no stock for the dose of day 14', () => {
  const summarizeWithOutcomes = (doseOutcomes: DoseOutcome[], day: number) =>
    createSummary({
      stockUnits: 1,
      doses: FORTNIGHTLY,
      date: getDay(day),
      extraRecords: { doseOutcomes },
    });

  it('asks about the last of several missed doses', () => {
    expect(summarizeWithOutcomes([], 45).missedDose).toMatchObject({
      firstDueDate: getDay(14),
      dueDate: getDay(42),
    });
  });

  it('accepts that the dose was taken', () => {
    expect(summarizeWithOutcomes([createOutcome(14, 15, 16)], 16)).toMatchObject({
      missedDose: null,
      runOutDate: getDay(29),
    });
  });

  it('misses it again if its planned date passes', () => {
    expect(summarizeWithOutcomes([createOutcome(14, 18, 16)], 19)).toMatchObject({
      stockStatus: 'doseOverdue',
      runOutDate: getDay(18),
    });
  });

  it('dates the next missed dose from after the answer', () => {
    expect(summarizeWithOutcomes([createOutcome(14, 14, 16)], 30).runOutDate).toBe(getDay(28));
  });
});

describe('a pause from day 10 to day 19', () => {
  const summarizeWithOutcomes = (
    day: number,
    records: SummaryOptions['extraRecords'] = {},
    doses = FORTNIGHTLY,
  ) =>
    createSummary({
      stockUnits: 10,
      doses,
      date: getDay(day),
      extraRecords: {
        ...records,
        pauses: [
          createPause({ startDate: getDay(10), endDate: getDay(19) }),
          ...(records.pauses ?? []),
        ],
      },
    });

  it('asks nothing while it lasts', () => {
    expect(summarizeWithOutcomes(19).missedDose).toBeNull();
  });

  it('needs attention for a fortnightly dose once it ends', () => {
    expect(summarizeWithOutcomes(20)).toMatchObject({
      attentionReasons: ['missedDose'],
      missedDose: { cause: 'pause', dueDate: getDay(14) },
    });
  });

  it('has a reminder for the day after it ends', () => {
    expect(listReminderItems([summarizeWithOutcomes(0)], TODAY)).toContainEqual(
      expect.objectContaining({ reason: 'missedDose', date: getDay(20) }),
    );
  });

  it('waits for a longer pause that also covers the dose', () => {
    const pauses = [createPause({ startDate: getDay(12), endDate: getDay(25) })];

    expect(summarizeWithOutcomes(20, { pauses })).toMatchObject({
      missedDose: null,
      nextMissedDoseDate: getDay(26),
    });
  });

  it('asks nothing about a weekly dose', () => {
    expect(summarizeWithOutcomes(20, {}, MONDAYS).missedDose).toBeNull();
  });

  it('runs the interval on from the answer', () => {
    const { timeline } = summarizeWithOutcomes(22, { doseOutcomes: [createOutcome(14, 21, 20)] });

    expect(findNextDoseDay(timeline, toEpochDay(getDay(22)))).toBe(toEpochDay(getDay(35)));
  });

  it.each([
    [25, true],
    [29, false],
  ])('after a recount on day %i, has a missed dose: %s', (day, expected) => {
    const stockEvents = [createRecount({ id: 'recount-2', date: getDay(day) })];

    expect(summarizeWithOutcomes(30, { stockEvents }).missedDose !== null).toBe(expected);
  });
});
