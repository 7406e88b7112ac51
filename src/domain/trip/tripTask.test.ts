import { findDueTripTask, findUrgentTripTask } from './tripTask';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { createTrip } from '../../../test/tripFactories';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { createCounterDraft } from '../pharmacyRun/counterDraft';
import { listPharmacyRunItems, planPharmacyRun } from '../pharmacyRun/planPharmacyRun';
import { toQuantity } from '../quantity/quantity';
import { listReminderItems } from '../reminders/listReminderItems';
import { listDailyProjections } from '../systemWidgets/listDailyProjections';

/** 40 tablets reorder on day 33, and a trip from day 20 to 50 needs one more supply. */
function summarizeOn(day: number, options: SummaryOptions = {}) {
  return createSummary({
    stockUnits: 40,
    script: {},
    date: getDay(day),
    ...options,
    extraRecords: { trips: [createTrip(20, 50)], ...options.extraRecords },
  });
}

function listReorderReminders(summary: MedicationSummary) {
  return listReminderItems([summary], TODAY)
    .filter(item => item.type === 'reorder')
    .map(({ reason = 'reorder', date }) => [reason, date]);
}

describe('a saved trip', () => {
  it('brings dueDate forward to the day before departure', () => {
    expect(summarizeOn(0).dueDate).toBe(getDay(19));
  });

  it('needs attention from the lead days before that', () => {
    expect([11, 12].map(day => summarizeOn(day).attentionReasons)).toEqual([[], ['trip']]);
  });

  it('enters the pharmacy run a week before that', () => {
    const countDueItems = (day: number) =>
      planPharmacyRun(listPharmacyRunItems([summarizeOn(day)]), getDay(day)).dueItems.length;

    expect([11, 12].map(countDueItems)).toEqual([0, 1]);
  });

  it.each([
    [5, 2],
    [1, 1],
  ])(
    'that needs two supplies, with %i repeats, expects %i at the counter',
    (repeatsLeft, supplyCount) => {
      const extraRecords = { trips: [createTrip(20, 80)] };
      const [item] = listPharmacyRunItems([
        summarizeOn(12, { script: { repeatsLeft }, extraRecords }),
      ]);

      expect(createCounterDraft(item!, true)).toMatchObject({
        supplyCount,
        receivedQuantity: toQuantity(30 * supplyCount),
      });
    },
  );

  it('has a reminder on dueDate and an advance notice', () => {
    expect(listReorderReminders(summarizeOn(0))).toEqual([
      ['reorder', getDay(19)],
      ['trip', getDay(12)],
    ]);
  });

  it('is still due on the day of departure', () => {
    expect(summarizeOn(20).dueDate).toBe(getDay(20));
  });

  it('has no effect after the day of departure', () => {
    expect(summarizeOn(21)).toMatchObject({ dueDate: getDay(33), tripTasks: [] });
  });

  it('leaves the run of the system widgets after the day of departure', () => {
    const projections = listDailyProjections([summarizeOn(15)], getDay(15), 7);

    expect(projections.at(-1)!.pharmacyRunItems[0]!.dueDate).toBe(getDay(33));
  });

  it('has no task once the supply is collected', () => {
    const stockEvents = [createPickup({ date: getDay(15) })];

    expect(summarizeOn(15, { extraRecords: { stockEvents } }).tripTasks).toEqual([]);
  });

  it('has no task when a usual pickup covers it', () => {
    expect(summarizeOn(0, { stockUnits: 25 })).toMatchObject({
      dueDate: getDay(18),
      tripTasks: [],
    });
  });

  it('has no task when a usual pickup can wait until an earlier trip ends', () => {
    const trips = [createTrip(30, 35), createTrip(80, 90)];

    expect(summarizeOn(0, { extraRecords: { trips } }).tripTasks).toEqual([]);
  });

  it('collects for two back-to-back trips at once', () => {
    const trips = [createTrip(20, 50), createTrip(51, 80)];

    expect(findDueTripTask(summarizeOn(0, { extraRecords: { trips } }))?.supplyCount).toBe(2);
  });

  it('puts a new script ahead of the last repeat once both need attention', () => {
    const extraRecords = { trips: [createTrip(20, 80)] };
    const { tripTasks } = summarizeOn(12, { script: { repeatsLeft: 1 }, extraRecords });

    expect(findUrgentTripTask(tripTasks, getDay(12))?.source).toBe('newScript');
  });

  it('keeps dueDate when an owing covers it', () => {
    const owings = [createOwing({ quantity: toQuantity(20) })];

    expect(summarizeOn(0, { extraRecords: { owings } }).dueDate).toBe(getDay(33));
  });

  it('needs attention, but no pickup, when the script allows no supply in time', () => {
    const summary = summarizeOn(12, {
      script: { supplyIntervalDays: 28 },
      extraRecords: { stockEvents: [createPickup({ date: getDay(-1) })] },
    });

    expect(summary).toMatchObject({ dueDate: getDay(33), attentionReasons: ['trip'] });
  });
});
