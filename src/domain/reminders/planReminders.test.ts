import fc from 'fast-check';

import { listReminderRecords } from './planReminderRecords';
import { planReminders, type ReminderPlan } from './planReminders';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPickup,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { countDaysBetween, toCalendarDate, toLocalInstant } from '../calendar/calendarDate';
import { toQuantity } from '../quantity/quantity';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';

type PlanOptions = Partial<Settings> & {
  dayOffset?: number;
  time?: string;
  previousPlan?: ReminderPlan;
};

/** Plans at `time` on `dayOffset`, for medications entered on `TODAY`. */
function createPlan(medications: SummaryOptions[], options: PlanOptions = {}): ReminderPlan {
  const { dayOffset = 0, time = '09:00', previousPlan, ...settings } = options;
  const date = getDay(dayOffset);
  return planReminders({
    summaries: medications.map((medication, index) =>
      createSummary({ ...medication, id: `medication-${index}`, date }),
    ),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    scheduledReminders: previousPlan ? listReminderRecords(previousPlan) : [],
    now: toLocalInstant(date, time),
  });
}

function listDayOffsets(plan: ReminderPlan, count?: number): number[] {
  return plan.reminders.slice(0, count).map(reminder => countDaysBetween(TODAY, reminder.date));
}

const DUE_ON_DAY_11 = [{ stockUnits: 18 }];
const OVERDUE = [{ stockUnits: 3 }];

describe('a first plan', () => {
  it('notifies 18 tablets on day 11 and then every 4 days', () => {
    expect(listDayOffsets(createPlan(DUE_ON_DAY_11), 4)).toEqual([11, 15, 19, 23]);
  });

  it('follows up an owing', () => {
    const plan = createPlan([{ stockUnits: 90, extraRecords: { owings: [createOwing()] } }]);

    expect(listDayOffsets(plan, 3)).toEqual([3, 7, 11]);
  });

  it('does not follow up an expiry', () => {
    expect(listDayOffsets(createPlan([{ doses: [], script: { expiryDate: getDay(60) } }]))).toEqual(
      [30, 53],
    );
  });

  it('counts the follow-up interval from the latest notification', () => {
    expect(listDayOffsets(createPlan([{ stockUnits: 18 }, { stockUnits: 20 }]), 3)).toEqual([
      11, 13, 17,
    ]);
  });

  it('combines the items of one date', () => {
    expect(
      createPlan([{ stockUnits: 18 }, { stockUnits: 18 }]).reminders[0]?.dueItems,
    ).toHaveLength(2);
  });

  it.each([
    ['07:59', 0],
    ['07:59:59', 1],
    ['08:01', 1],
  ])('made at %s notifies an overdue item on day %i', (time, expectedOffset) => {
    expect(listDayOffsets(createPlan(OVERDUE, { time }), 1)).toEqual([expectedOffset]);
  });

  it('omits a disabled type and its follow-ups', () => {
    expect(createPlan(DUE_ON_DAY_11, { disabledReminderTypes: ['reorder'] }).reminders).toEqual([]);
  });

  it('keeps the soonest 48 dates of 75 medications', () => {
    const medications = Array.from({ length: 75 }, (_, index) => ({ stockUnits: 82 - index }));

    expect(listDayOffsets(createPlan(medications))).toEqual(
      Array.from({ length: 48 }, (_, index) => index + 1),
    );
  });
});

describe('a rebuilt plan', () => {
  it('does not announce a notified item again', () => {
    const plan = createPlan(DUE_ON_DAY_11, {
      dayOffset: 12,
      previousPlan: createPlan(DUE_ON_DAY_11),
    });

    expect(listDayOffsets(plan, 2)).toEqual([15, 19]);
  });

  it('does not announce a low as-needed medication daily', () => {
    const medications = [{ doses: [], stockUnits: 5, lowStockLevel: toQuantity(10) }];
    const plan = createPlan(medications, {
      dayOffset: 2,
      time: '07:00',
      previousPlan: createPlan(medications),
    });

    expect(listDayOffsets(plan, 1)).toEqual([5]);
  });

  it('drops the follow-ups after a pickup and announces the next reorder', () => {
    const extraRecords = { stockEvents: [createPickup({ date: getDay(12) })] };
    const plan = createPlan([{ stockUnits: 18, extraRecords }], {
      dayOffset: 12,
      previousPlan: createPlan(DUE_ON_DAY_11),
    });

    expect(listDayOffsets(plan, 1)).toEqual([41]);
  });

  it('adds no second notification to a date when reminderTime moves later', () => {
    const plan = createPlan([...DUE_ON_DAY_11, ...OVERDUE], {
      dayOffset: 11,
      reminderTime: '18:00',
      previousPlan: createPlan(DUE_ON_DAY_11),
    });

    expect(listDayOffsets(plan, 1)).toEqual([12]);
  });

  it('resumes at the next reminder time after every notification has fired', () => {
    const plan = createPlan(DUE_ON_DAY_11, {
      dayOffset: 300,
      previousPlan: createPlan(DUE_ON_DAY_11),
    });

    expect(listDayOffsets(plan, 2)).toEqual([301, 305]);
  });

  it('keeps its dates however often the app is opened without an edit', () => {
    const stockArbitrary = fc.array(fc.integer({ min: 0, max: 60 }), {
      minLength: 1,
      maxLength: 4,
    });
    const openingsArbitrary = fc.array(
      fc.record({
        gapDays: fc.integer({ min: 1, max: 9 }),
        time: fc.constantFrom('00:00', '07:00', '08:00', '21:00'),
      }),
      { maxLength: 6 },
    );

    fc.assert(
      fc.property(stockArbitrary, openingsArbitrary, (stocks, openings) => {
        const medications = stocks.map(stockUnits => ({
          stockUnits,
          script: { expiryDate: getDay(45) },
        }));
        const firstPlan = createPlan(medications);
        let plan = firstPlan;
        let dayOffset = 0;
        for (const { gapDays, time } of openings) {
          dayOffset += gapDays;
          plan = createPlan(medications, { dayOffset, time, previousPlan: plan });
          const nowMs = toLocalInstant(getDay(dayOffset), time).getTime();

          expect(plan.reminders[0]?.fireAt).toBe(
            firstPlan.reminders.find(({ fireAt }) => fireAt > nowMs)?.fireAt,
          );
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('fireAt in Sydney', () => {
  it.each([
    ['before daylight saving ends', '2027-04-03', '08:00', '2027-04-03T08:00+11:00'],
    ['after daylight saving ends', '2027-04-04', '08:00', '2027-04-04T08:00+10:00'],
    ['before daylight saving starts', '2027-10-02', '08:00', '2027-10-02T08:00+10:00'],
    ['after daylight saving starts', '2027-10-03', '08:00', '2027-10-03T08:00+11:00'],
    ['in the skipped hour', '2027-10-03', '02:30', '2027-10-03T03:30+11:00'],
    ['in the repeated hour', '2027-04-04', '02:30', '2027-04-04T02:30+11:00'],
  ])('is built from the local date %s', (_period, date, reminderTime, expectedInstant) => {
    const stockUnits = countDaysBetween(TODAY, toCalendarDate(date)) + DEFAULT_SETTINGS.leadDays;

    expect(createPlan([{ stockUnits }], { reminderTime }).reminders[0]?.fireAt).toBe(
      Date.parse(expectedInstant),
    );
  });
});
