import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPause,
  createRecount,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

const getForecast = (options: SummaryOptions) => createSummary(options).forecast;

describe('a scheduled medication', () => {
  it('has a run-out date, and a reorder date the lead days before it', () => {
    expect(
      getForecast({ stockUnits: 28, doses: createDoses({ morning: 0.5, evening: 1 }) }),
    ).toEqual({ kind: 'runsOut', daysLeft: 18, runOutDate: getDay(18), reorderDate: getDay(11) });
  });

  it.each<[string, number, SummaryOptions]>([
    ['33 mL at 1.1 a day', 30, { stockUnits: 33, doses: createDoses({ morning: 1.1 }) }],
    [
      '160 puffs at 4 a day',
      40,
      { stockUnits: 160, usesPerUnit: toQuantity(120), doses: createDoses({ morning: 4 }) },
    ],
    [
      '80 tablets at 2 every 3 days',
      120,
      {
        stockUnits: 80,
        doses: createDoses({ morning: 2 }, { kind: 'interval', everyNDays: 3, firstDate: TODAY }),
      },
    ],
    [
      '8 patches on Mondays and Thursdays',
      28,
      { stockUnits: 8, doses: createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [1, 4] }) },
    ],
    [
      '7 tablets at 4 once a week',
      7,
      { stockUnits: 7, doses: createDoses({ morning: 4 }, { kind: 'weekdays', weekdays: [1] }) },
    ],
    [
      '300 units at 8 a day with 2 for priming',
      30,
      { stockUnits: 300, doses: createDoses({ bedtime: 8 }), primingAmount: toQuantity(2) },
    ],
  ])('forecasts %s as %i days', (_description, daysLeft, options) => {
    expect(getForecast(options)).toMatchObject({ daysLeft });
  });

  it('uses its own lead days over the default', () => {
    expect(getForecast({ leadDays: 14 })).toMatchObject({ reorderDate: getDay(16) });
  });

  it('has no run-out date beyond ten years', () => {
    expect(getForecast({ stockUnits: 4000 })).toEqual({ kind: 'beyondHorizon' });
  });
});

describe('an as-needed medication', () => {
  it('keeps its stock over time', () => {
    expect(createSummary({ doses: [], date: getDay(100) }).totalQuantity).toBe(toQuantity(30));
  });

  it.each([
    [11, false],
    [10, true],
  ])('with stock %i and lowStockLevel 10 has isLow %s', (stockUnits, isLow) => {
    expect(getForecast({ doses: [], stockUnits, lowStockLevel: toQuantity(10) })).toEqual({
      kind: 'asNeeded',
      isLow,
    });
  });
});

describe('a taper of 4, 3, 2 and 1 for 5 days each', () => {
  const taper: SummaryOptions = {
    doses: createDoses({ morning: 4 }),
    laterSteps: [3, 2, 1].map((morning, index) => ({
      startDate: getDay(5 * (index + 1)),
      doses: createDoses({ morning }),
    })),
    endDate: getDay(19),
  };

  it('leaves 10 of 60 tablets spare', () => {
    expect(getForecast({ ...taper, stockUnits: 60 })).toEqual({
      kind: 'coversCourse',
      endDate: getDay(19),
      spareQuantity: toQuantity(10),
    });
  });

  it('needs no reorder or renewal when the stock covers it', () => {
    const summary = createSummary({
      ...taper,
      stockUnits: 60,
      script: { repeatsLeft: 0 },
      date: getDay(18),
    });

    expect(summary).toMatchObject({ dueDate: null, renewalScript: null, attentionReasons: [] });
  });

  it('runs out when the stock does not cover it', () => {
    expect(getForecast({ ...taper, stockUnits: 30 })).toMatchObject({ runOutDate: getDay(8) });
  });
});

describe('a pause', () => {
  const tenDayPause = createPause({ startDate: getDay(5), endDate: getDay(14) });

  it('delays the run-out by its length', () => {
    expect(getForecast({ extraRecords: { pauses: [tenDayPause] } })).toMatchObject({
      runOutDate: getDay(40),
    });
  });

  it('has the same effect when it is backdated', () => {
    expect(
      getForecast({ extraRecords: { pauses: [tenDayPause] }, date: getDay(20) }),
    ).toMatchObject({ runOutDate: getDay(40) });
  });

  it('counts a day once when two pauses overlap', () => {
    const pauses = [tenDayPause, createPause({ startDate: getDay(10), endDate: getDay(16) })];

    expect(getForecast({ extraRecords: { pauses } })).toMatchObject({ runOutDate: getDay(42) });
  });

  it('does not affect another medication', () => {
    const pauses = [{ ...tenDayPause, medicationId: 'other' }];

    expect(getForecast({ extraRecords: { pauses } })).toMatchObject({ runOutDate: getDay(30) });
  });

  it('leaves no run-out date while it has no end date', () => {
    expect(getForecast({ extraRecords: { pauses: [createPause()] } })).toEqual({
      kind: 'pausedIndefinitely',
    });
  });
});

describe('discarding 28 days after opening', () => {
  const bottle: SummaryOptions = {
    stockUnits: 50,
    usesPerUnit: toQuantity(50),
    discardAfterDays: 28,
  };

  it('ends a 50-drop bottle at 1 a day after 28 days', () => {
    expect(getForecast(bottle)).toMatchObject({ daysLeft: 28 });
  });

  it('ends five 300-unit pens at 8 a day after 140 days', () => {
    expect(
      getForecast({
        stockUnits: 1500,
        usesPerUnit: toQuantity(300),
        discardAfterDays: 28,
        doses: createDoses({ bedtime: 8 }),
      }),
    ).toMatchObject({ daysLeft: 140 });
  });

  it('counts from the openedDate of a recount', () => {
    const stockEvents = [
      createRecount({ recordedAt: 1, quantity: toQuantity(30), openedDate: getDay(-20) }),
    ];

    expect(getForecast({ ...bottle, extraRecords: { stockEvents } })).toMatchObject({
      daysLeft: 8,
    });
  });

  it('reports the remainder as discarded', () => {
    expect(createSummary({ ...bottle, date: getDay(28) }).balance.level).toMatchObject({
      quantity: 0,
      discardedQuantity: toQuantity(22),
    });
  });
});
