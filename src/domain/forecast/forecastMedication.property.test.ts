import fc from 'fast-check';

import { FORECAST_HORIZON_DAYS, getRunOutDate } from './forecastMedication';
import { getDay } from '../../../test/dates';
import { createPause, createSummary } from '../../../test/factories';
import { isDoseDue, recurrenceArbitrary } from '../../../test/recurrenceModel';
import { sumBy } from '../collections';
import { toUnits } from '../quantity/quantity';
import { type Dose, type Recurrence, SLOTS } from '../schedules/schedule';

const PARAMETERS = { seed: 20270110, numRuns: 300 };

const stockArbitrary = fc.integer({ min: 0, max: 200_000 });
const dayArbitrary = fc.integer({ min: 0, max: 60 });

function createDosesArbitrary(recurrence: fc.Arbitrary<Recurrence>): fc.Arbitrary<Dose[]> {
  const dose = fc.record({
    slot: fc.constantFrom(...SLOTS),
    amount: fc.integer({ min: 100, max: 20_000 }),
    recurrence,
  });
  return fc.array(dose, { minLength: 1, maxLength: 4 });
}

const medicationArbitrary = fc.record({
  stock: stockArbitrary,
  doses: createDosesArbitrary(recurrenceArbitrary),
  laterStep: fc.record({
    startDate: dayArbitrary.map(day => getDay(day + 1)),
    doses: createDosesArbitrary(recurrenceArbitrary),
  }),
  pauses: fc.array(
    fc
      .tuple(dayArbitrary, dayArbitrary)
      .map(([start, length]) =>
        createPause({ startDate: getDay(start - 10), endDate: getDay(start - 10 + length) }),
      ),
    { maxLength: 3 },
  ),
});

type GeneratedMedication =
  typeof medicationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The reference model: subtracts each day's doses until one day cannot be supplied. */
function simulateRunOutDate({ stock, doses, laterStep, pauses }: GeneratedMedication) {
  let quantity = stock;
  for (let day = 0; day < FORECAST_HORIZON_DAYS; day++) {
    const date = getDay(day);
    if (!pauses.some(pause => pause.startDate <= date && date <= pause.endDate!)) {
      const dueDoses = (date >= laterStep.startDate ? laterStep.doses : doses).filter(dose =>
        isDoseDue(dose.recurrence, date),
      );
      quantity -= sumBy(dueDoses, dose => dose.amount);
    }
    if (quantity < 0) {
      return date;
    }
  }
  return null;
}

function toOptions({ stock, doses, laterStep, pauses }: GeneratedMedication) {
  return { stockUnits: toUnits(stock), doses, laterSteps: [laterStep], extraRecords: { pauses } };
}

describe('forecastMedication', () => {
  it('equals floor(stock ÷ daily use) in exact arithmetic for daily doses', () => {
    fc.assert(
      fc.property(
        stockArbitrary,
        createDosesArbitrary(fc.constant({ kind: 'daily' })),
        (stock, doses) => {
          const dailyUse = doses.reduce((total, dose) => total + BigInt(dose.amount), 0n);

          expect(createSummary({ stockUnits: toUnits(stock), doses }).forecast).toMatchObject({
            daysLeft: Number(BigInt(stock) / dailyUse),
          });
        },
      ),
      PARAMETERS,
    );
  });

  it('equals a day-by-day simulation for any recurrences, steps and pauses', () => {
    fc.assert(
      fc.property(medicationArbitrary, medication => {
        expect(getRunOutDate(createSummary(toOptions(medication)).forecast)).toBe(
          simulateRunOutDate(medication),
        );
      }),
      PARAMETERS,
    );
  });

  it('keeps the run-out date of an untouched medication as days pass, with or without discards', () => {
    const containerArbitrary = fc.record({
      usesPerUnit: fc.integer({ min: 1000, max: 60_000 }),
      discardAfterDays: fc.option(fc.integer({ min: 1, max: 30 })),
    });
    fc.assert(
      fc.property(
        medicationArbitrary,
        containerArbitrary,
        dayArbitrary.map(getDay),
        (medication, container, date) => {
          const options = { ...toOptions(medication), ...container };
          const { runOutDate, nextMissedDoseDate } = createSummary(options);
          fc.pre(nextMissedDoseDate === null || date < nextMissedDoseDate);
          fc.pre(runOutDate !== null && date <= runOutDate);

          expect(getRunOutDate(createSummary({ ...options, date }).forecast)).toBe(runOutDate);
        },
      ),
      PARAMETERS,
    );
  });
});
