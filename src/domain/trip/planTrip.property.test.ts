import fc from 'fast-check';

import { planTrip } from './planTrip';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createOwing, createPickup, createRecount, createSummary } from '../../../test/factories';
import { isDoseDue, recurrenceArbitrary } from '../../../test/recurrenceModel';
import { createTrip } from '../../../test/tripFactories';
import { countDaysBetween } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { toQuantity, toUnits } from '../quantity/quantity';
import type { Recurrence } from '../schedules/schedule';

const PARAMETERS = { seed: 20270412, numRuns: 1000 };

const createRange = (min: number, max: number) => fc.integer({ min, max });
const createOptionalRange = (min: number, max: number) =>
  fc.option(createRange(min, max), { freq: 2 });

/** Quantities are whole units, and days are offsets from `TODAY`. */
const caseArbitrary = fc.record({
  recurrence: fc.oneof(fc.constant<Recurrence>({ kind: 'daily' }), recurrenceArbitrary),
  doseUnits: createRange(1, 3),
  stockUnits: createRange(0, 90),
  useByDay: createOptionalRange(0, 100),
  owedUnits: createOptionalRange(1, 30),
  packUnits: createOptionalRange(1, 60),
  lastPickupDay: createOptionalRange(-30, -1),
  leadDays: createRange(1, 30),
  isPrescription: fc.constantFrom(true, true, true, false),
  script: fc.option(
    fc.record({
      repeatsLeft: createRange(0, 5),
      units: fc.option(createRange(1, 60)),
      expiryDay: createRange(-5, 200),
      intervalDays: createOptionalRange(1, 30),
    }),
  ),
  startDay: createRange(0, 120),
  lengthDays: createRange(1, 60),
  spareDays: createRange(0, 10),
});

type TripCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function planCase(tripCase: TripCase) {
  const { script, startDay, spareDays, useByDay, lastPickupDay, owedUnits, packUnits } = tripCase;
  const trip = createTrip(startDay, startDay + tripCase.lengthDays - 1, { spareDays });
  const recount = createRecount({
    id: 'recount-2',
    recordedAt: 2,
    quantity: toQuantity(tripCase.stockUnits),
    useByDate: useByDay === null ? null : getDay(useByDay),
  });
  const summary = createSummary({
    doses: createDoses({ morning: tripCase.doseUnits }, tripCase.recurrence),
    leadDays: tripCase.leadDays,
    isPrescription: tripCase.isPrescription,
    unitsPerPack: packUnits && toQuantity(packUnits),
    script: script
      ? {
          repeatsLeft: script.repeatsLeft,
          quantity: script.units && toQuantity(script.units),
          expiryDate: getDay(script.expiryDay),
          supplyIntervalDays: script.intervalDays,
        }
      : undefined,
    extraRecords: {
      trips: [trip],
      stockEvents: lastPickupDay
        ? [createPickup({ date: getDay(lastPickupDay) }), recount]
        : [recount],
      owings: owedUnits ? [createOwing({ quantity: toQuantity(owedUnits) })] : [],
    },
  });
  const steps = planTrip([summary], trip)[0]!.steps.map(step => ({
    ...step,
    day: countDaysBetween(TODAY, step.date),
  }));
  return { summary, steps };
}

type DatedStep = ReturnType<typeof planCase>['steps'][number];

/** A day-by-day model in which each of `steps` is collected on its last day. */
function hasUnsuppliedDose(tripCase: TripCase, steps: readonly DatedStep[]): boolean {
  const { recurrence, doseUnits, useByDay, startDay, lengthDays, spareDays } = tripCase;
  let countedUnits = tripCase.stockUnits;
  let collectedUnits = 0;
  for (let day = 0; day < startDay + lengthDays + spareDays; day++) {
    if (useByDay !== null && day > useByDay) {
      countedUnits = 0;
    }
    collectedUnits += sumBy(steps, step => (step.day === day ? toUnits(step.quantity) : 0));
    const dueUnits = isDoseDue(recurrence, getDay(day)) ? doseUnits : 0;
    collectedUnits -= Math.max(0, dueUnits - countedUnits);
    countedUnits = Math.max(0, countedUnits - dueUnits);
    if (collectedUnits < 0) {
      return true;
    }
  }
  return false;
}

function assertForEveryCase(
  assertCase: (tripCase: TripCase, plan: ReturnType<typeof planCase>) => void,
) {
  fc.assert(
    fc.property(caseArbitrary, tripCase => assertCase(tripCase, planCase(tripCase))),
    PARAMETERS,
  );
}

/** Returns the day of each supply of the saved script. */
function listSupplyDays(steps: readonly DatedStep[]): number[] {
  return steps
    .filter(({ source }) => source === 'script' || source === 'unknownQuantity')
    .flatMap(({ supplyCount, day }) => new Array<number>(supplyCount ?? 1).fill(day));
}

describe('the plan of any trip', () => {
  it('is sampled with every source of supply', () => {
    const steps = fc
      .sample(caseArbitrary, PARAMETERS)
      .flatMap(tripCase => planCase(tripCase).steps);

    expect(new Set(steps.map(step => step.source))).toEqual(
      new Set([
        'owing',
        'script',
        'purchase',
        'newScript',
        'earlySupply',
        'unknownScript',
        'unknownQuantity',
      ]),
    );
  });

  it('leaves no dose unsupplied until the spare days end', () => {
    assertForEveryCase((tripCase, { steps }) => {
      expect(hasUnsuppliedDose(tripCase, steps)).toBe(false);
    });
  });

  it('has steps only if a dose would go unsupplied without them', () => {
    assertForEveryCase((tripCase, { steps }) => {
      expect(steps.length > 0).toBe(hasUnsuppliedDose(tripCase, []));
    });
  });

  it('asks for a new script only if the other steps are not enough', () => {
    assertForEveryCase((tripCase, { steps }) => {
      const otherSteps = steps.filter(step => step.source !== 'newScript');

      expect(otherSteps.length < steps.length).toBe(hasUnsuppliedDose(tripCase, otherSteps));
    });
  });

  it('dates every step from today to the day before departure', () => {
    assertForEveryCase(({ startDay }, { steps }) => {
      expect(steps.filter(({ day }) => day < 0 || day > Math.max(0, startDay - 1))).toEqual([]);
    });
  });

  it('uses at most repeatsLeft supplies', () => {
    assertForEveryCase(({ script }, { steps }) => {
      expect(listSupplyDays(steps).length).toBeLessThanOrEqual(script?.repeatsLeft ?? 0);
    });
  });

  it('uses no supply after expiryDate', () => {
    assertForEveryCase(({ script }, { steps }) => {
      expect(listSupplyDays(steps).filter(day => day > script!.expiryDay)).toEqual([]);
    });
  });

  it('keeps supplyIntervalDays between supplies', () => {
    assertForEveryCase(({ script, lastPickupDay }, { steps }) => {
      const days = [lastPickupDay ?? -Infinity, ...listSupplyDays(steps)];
      const gaps = days.slice(1).map((day, index) => day - days[index]!);

      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(script?.intervalDays ?? 0);
    });
  });

  it('is due in the summary by the date of its first pickup', () => {
    assertForEveryCase((_tripCase, { summary, steps }) => {
      const [firstDay = Infinity] = listSupplyDays(steps);
      const dueDay = summary.dueDate ? countDaysBetween(TODAY, summary.dueDate) : Infinity;

      expect(dueDay).toBeLessThanOrEqual(firstDay);
    });
  });
});
