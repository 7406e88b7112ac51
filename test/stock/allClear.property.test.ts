import fc from 'fast-check';

import { type ExpectedStock, type ModelEntry, simulateStock } from './simulateStock';
import { applyStockOperation, stockOperationArbitrary } from './stockOperations';
import { createDoses } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { countDaysBetween } from '../../src/domain/calendar/calendarDate';
import {
  type MedicationSummary,
  summarizeMedication,
} from '../../src/domain/medications/summarizeMedication';
import {
  listPharmacyRunItems,
  planPharmacyRun,
} from '../../src/domain/pharmacyRun/planPharmacyRun';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { listReminderItems } from '../../src/domain/reminders/listReminderItems';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { listDailyProjections } from '../../src/domain/systemWidgets/listDailyProjections';
import { planTrip } from '../../src/domain/trip/planTrip';
import { assessRenewal } from '../../src/domain/visit/assessRenewal';
import { createTestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { recurrenceArbitrary } from '../recurrenceModel';

const PARAMETERS = { seed: 20270317, numRuns: 100 };
const LEAD_DAYS = DEFAULT_SETTINGS.leadDays;
const TRIP_DAYS = 30;

const historyArbitrary = fc.record({
  recurrence: recurrenceArbitrary,
  doseUnits: fc.integer({ min: 1, max: 2 }),
  stockUnits: fc.oneof(fc.nat(3), fc.nat(30)),
  operations: fc.array(stockOperationArbitrary, { minLength: 8, maxLength: 20 }),
});

/** The state after one operation. `history` identifies it in a failure. */
type Observation = {
  history: string;
  today: number;
  summary: MedicationSummary;
  expected: ExpectedStock;
};

const observations: Observation[] = [];

beforeAll(async () => {
  for (const { operations, ...medication } of fc.sample(historyArbitrary, PARAMETERS)) {
    const { recurrence, doseUnits, stockUnits } = medication;
    const device = await createTestDevice();
    const doses = createDoses({ morning: doseUnits }, recurrence);
    const medicationId = await device.dispatch(addSampleMedication({ doses, stockUnits }));
    const entries: ModelEntry[] = [
      {
        id: '',
        kind: 'recount',
        day: 0,
        units: stockUnits,
        useByDay: Infinity,
        isDoseTaken: false,
      },
    ];
    const model = { recurrence, doseUnits, entries, pauses: [], answers: [] };
    const world = { device, medicationId, model, today: 0 };

    for (const [index, operation] of operations.entries()) {
      await applyStockOperation(world, operation);
      observations.push({
        history: JSON.stringify([medication, ...operations.slice(0, index + 1)]),
        today: world.today,
        summary: device.getSummary(medicationId),
        expected: simulateStock(model, world.today),
      });
    }
  }
}, 240_000);

/** Compares the two values that `getPair` gives for each state whose run-out the model reaches. */
function expectAgreement(
  getPair: (observation: Observation, runOutDay: number) => [unknown, unknown],
): void {
  for (const observation of observations) {
    const { history, expected } = observation;
    if (expected.runOutDay !== null) {
      const [actualValue, expectedValue] = getPair(observation, expected.runOutDay);
      expect({ history, value: actualValue }).toEqual({ history, value: expectedValue });
    }
  }
}

describe('after any counts, pickups, pauses, answers, wrong clocks and corrections', () => {
  it('has reached every status of a scheduled medication', () => {
    expect(new Set(observations.map(({ summary }) => summary.stockStatus))).toEqual(
      new Set(['doseOverdue', 'ranOut', 'outOfStock', 'shortToday', 'reorderDue', 'sufficient']),
    );
  });

  it('has the stock of a day-by-day model', () => {
    expectAgreement(({ summary, expected }) => [summary.totalQuantity, toQuantity(expected.units)]);
  });

  it('has the run-out date of that model', () => {
    expectAgreement(({ summary }, runOutDay) => [summary.runOutDate, getDay(runOutDay)]);
  });

  it('asks about the dose that the model missed', () => {
    expectAgreement(({ summary, expected: { missedDay } }) => [
      summary.missedDose?.dueDate,
      missedDay === null ? undefined : getDay(missedDay),
    ]);
  });

  it('is on track only if every due dose was supplied and the lead days are covered', () => {
    for (const { history, today, summary, expected } of observations) {
      const isOnTrack =
        expected.missedDay === null && (expected.runOutDay ?? Infinity) > today + LEAD_DAYS;

      expect({ history, isOnTrack: summary.attentionReasons.length === 0 }).toEqual({
        history,
        isOnTrack,
      });
    }
  });

  it('is in the pharmacy run from a week before its reorder date', () => {
    expectAgreement(({ summary, today }, runOutDay) => [
      planPharmacyRun(listPharmacyRunItems([summary]), getDay(today)).dueItems.length > 0,
      runOutDay - LEAD_DAYS <= today + 7,
    ]);
  });

  it('has a due reminder exactly when it needs attention', () => {
    expectAgreement(({ summary, today }) => [
      listReminderItems([summary], getDay(today)).some(item => item.date <= getDay(today)),
      summary.attentionReasons.length > 0,
    ]);
  });

  it('gives the widgets the days left that Home shows on each later day', () => {
    const dayOffsets = [0, 1, 7, 20];
    expectAgreement(({ summary, today }) => {
      const projections = listDailyProjections([summary], getDay(today), 21);
      const widgetDaysLeft = dayOffsets.map(offset => {
        const { date, runOuts } = projections[offset]!;
        return Math.max(0, countDaysBetween(date, runOuts[0]!.date));
      });
      const homeDaysLeft = dayOffsets.map(offset => {
        const { forecast } = summarizeMedication(
          summary.records,
          getDay(today + offset),
          LEAD_DAYS,
        );
        return forecast.kind === 'runsOut' && forecast.daysLeft;
      });
      return [widgetDaysLeft, homeDaysLeft];
    });
  });

  it('is short for a trip with doses exactly when it runs out by the last day', () => {
    expectAgreement(({ summary, today, expected }, runOutDay) => {
      const [item] = planTrip([summary], {
        startDate: getDay(today),
        endDate: getDay(today + TRIP_DAYS),
        spareDays: 0,
      });
      const hasDoses = item!.packQuantity > 0 || expected.missedDay !== null;
      return [item!.steps.length > 0, hasDoses && runOutDay <= today + TRIP_DAYS];
    });
  });

  it('has a book-by date in Visit Prep the lead days before it runs out', () => {
    expectAgreement(({ summary, today }, runOutDay) => [
      assessRenewal(summary, getDay(today))?.bookByDate,
      getDay(runOutDay - LEAD_DAYS),
    ]);
  });
});
