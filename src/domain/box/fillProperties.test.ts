import fc from 'fast-check';

import { BOX_LENGTHS } from './box';
import { buildBoxModel } from './boxModel';
import { buildInstructions } from './buildInstructions';
import { planStepConfirmation } from './fillChanges';
import { chooseFill } from './fillOptions';
import { listPendingSteps } from './listFillSteps';
import { createBox } from '../../../test/boxFactories';
import { getDay, TODAY } from '../../../test/dates';
import { createPause, createSummary } from '../../../test/factories';
import { isDoseDue, recurrenceArbitrary } from '../../../test/recurrenceModel';
import { addDays, type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { summarizeMedication } from '../medications/summarizeMedication';
import { isPausedOn } from '../schedules/pause';
import { type Slot, SLOTS } from '../schedules/schedule';

const RUN_OPTIONS = { seed: 4, numRuns: 100 };
const AMPLE_STOCK_UNITS = 5000;

const createDateArbitrary = (min: number, max: number) => fc.integer({ min, max }).map(getDay);

const dosesArbitrary = fc.array(
  fc.record({
    slot: fc.constantFrom(...SLOTS),
    amount: fc.constantFrom(250, 500, 1000, 1500, 4000),
    recurrence: recurrenceArbitrary,
  }),
  { minLength: 1, maxLength: 5 },
);

const caseArbitrary = fc.record({
  doses: dosesArbitrary,
  laterSteps: fc.array(
    fc.record({ startDate: createDateArbitrary(1, 30), doses: dosesArbitrary }),
    { maxLength: 1 },
  ),
  endDate: fc.option(createDateArbitrary(0, 60), { freq: 2 }),
  pauses: fc.array(
    fc
      .record({ startDate: createDateArbitrary(0, 10), endDate: createDateArbitrary(10, 14) })
      .map(createPause),
    { maxLength: 1 },
  ),
  box: fc
    .record({
      startDate: createDateArbitrary(-5, 6),
      lengthDays: fc.constantFrom(...BOX_LENGTHS),
      slots: fc.subarray([...SLOTS], { minLength: 1 }),
    })
    .map(createBox),
});

type TestCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The oracle reads the schedule directly instead of using the dose timeline. */
function getExpectedAmount(testCase: TestCase, date: CalendarDate, slot: Slot): number {
  const { laterSteps, endDate, pauses } = testCase;
  if (
    date < TODAY ||
    (endDate && date > endDate) ||
    pauses.some(pause => isPausedOn(pause, date))
  ) {
    return 0;
  }
  const { doses } = laterSteps.find(step => step.startDate <= date) ?? testCase;
  return sumBy(doses, dose =>
    dose.slot === slot && isDoseDue(dose.recurrence, date) ? dose.amount : 0,
  );
}

function toSortedKeys(cells: { date: CalendarDate; slot: Slot; amount: number }[]): string[] {
  return cells
    .filter(cell => cell.amount > 0)
    .map(({ date, slot, amount }) => `${date} ${slot} ${amount}`)
    .sort();
}

function listCellKeys(
  { box }: TestCase,
  getAmount: (dayIndex: number, slot: Slot) => number,
): string[] {
  const cells = box.slots.flatMap(slot =>
    Array.from({ length: box.lengthDays }, (_, dayIndex) => ({
      date: addDays(box.startDate, dayIndex),
      slot,
      amount: getAmount(dayIndex, slot),
    })),
  );
  return toSortedKeys(cells);
}

function listExpectedKeys(testCase: TestCase): string[] {
  return listCellKeys(testCase, (dayIndex, slot) =>
    getExpectedAmount(testCase, addDays(testCase.box.startDate, dayIndex), slot),
  );
}

function runFill({ box, pauses, ...regimen }: TestCase, stockUnits: number) {
  const before = createSummary({ ...regimen, stockUnits, extraRecords: { box, pauses } });
  const model = buildBoxModel(box, [], [before], TODAY);
  const draft = chooseFill(model);
  const steps = listPendingSteps(model, draft);
  const fills = steps
    .flatMap(step => planStepConfirmation(model, draft, step, 1))
    .flatMap(change => (change.table === 'fills' && change.value ? change.value : []));
  const after = summarizeMedication({ ...before.records, fills }, TODAY, before.leadDays);
  return { before, after, steps, amounts: fills[0]?.items[before.medication.id]?.amounts };
}

describe('a fill, for any schedule', () => {
  it('stores cells equal to the doses on those dates', () => {
    fc.assert(
      fc.property(caseArbitrary, testCase => {
        const { amounts } = runFill(testCase, AMPLE_STOCK_UNITS);
        const storedKeys = listCellKeys(
          testCase,
          (dayIndex, slot) => amounts?.[slot]?.[dayIndex] ?? 0,
        );

        expect(storedKeys).toEqual(listExpectedKeys(testCase));
      }),
      RUN_OPTIONS,
    );
  });

  it('has instructions that name exactly those cells', () => {
    fc.assert(
      fc.property(caseArbitrary, testCase => {
        const weeks = runFill(testCase, AMPLE_STOCK_UNITS)
          .steps.flatMap(buildInstructions)
          .flatMap(group => group.weekNumbers.map(weekNumber => ({ ...group, weekNumber })));
        const namedCells = weeks.flatMap(({ instructions, startDay, weekNumber }) =>
          instructions.flatMap(({ days, slot, amount }) =>
            days.map(day => ({
              date: addDays(testCase.box.startDate, (weekNumber - 1) * 7 + day - startDay),
              slot,
              amount,
            })),
          ),
        );

        expect(toSortedKeys(namedCells)).toEqual(listExpectedKeys(testCase));
      }),
      RUN_OPTIONS,
    );
  });

  it('never moves the run-out date', () => {
    fc.assert(
      fc.property(caseArbitrary, fc.nat(60), (testCase, stockUnits) => {
        const { before, after } = runFill(testCase, stockUnits);

        expect(after.forecast).toEqual(before.forecast);
      }),
      RUN_OPTIONS,
    );
  });

  it('conserves the stock across the packs and the box', () => {
    fc.assert(
      fc.property(caseArbitrary, fc.nat(60), (testCase, stockUnits) => {
        const { before, after } = runFill(testCase, stockUnits);

        expect(after.packQuantity + after.boxedQuantity).toBe(before.packQuantity);
      }),
      RUN_OPTIONS,
    );
  });

  it('leaves no cell short before the run-out date', () => {
    fc.assert(
      fc.property(caseArbitrary, fc.nat(60), (testCase, stockUnits) => {
        const {
          before: { forecast },
          steps,
        } = runFill(testCase, stockUnits);
        const earlyDates = steps
          .flatMap(step => step.shortCells.map(cell => fromEpochDay(cell.day)))
          .filter(date => forecast.kind !== 'runsOut' || date < forecast.runOutDate);

        expect(earlyDates).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});
