import { createDoses } from '../../dev/samples/drafts';
import { getSpacingDays, isInterval } from '../../src/domain/schedules/recurrence';
import type { Recurrence } from '../../src/domain/schedules/schedule';
import { getDay } from '../dates';
import { isDoseDue } from '../recurrenceModel';

// A reference model that holds each unit of stock and visits each day. Days are offsets from `TODAY`.

const SIMULATED_DAYS = 200;

export type ModelEntry = {
  id: string;
  kind: 'recount' | 'pickup' | 'adjust';
  day: number;
  units: number;
  useByDay: number;
  isDoseTaken: boolean;
};

export type StockModel = {
  recurrence: Recurrence;
  doseUnits: number;
  /** Those of one day apply in this order. */
  entries: ModelEntry[];
  pauses: { firstDay: number; lastDay: number }[];
  answers: { dueDay: number; takenDay: number | null; recordedDay: number }[];
};

export type ExpectedStock = {
  units: number;
  /** The dose that the user must be asked about. */
  missedDay: number | null;
  /** Null if it is more than `SIMULATED_DAYS` ahead. */
  runOutDay: number | null;
};

function isDueOn({ recurrence, answers }: StockModel, day: number): boolean {
  let isDue = isDoseDue(recurrence, getDay(day));
  for (const { dueDay, takenDay } of answers.filter(answer => answer.takenDay !== answer.dueDay)) {
    if (isInterval(recurrence) && takenDay !== null && day >= dueDay) {
      isDue = isDoseDue({ ...recurrence, firstDate: getDay(takenDay) }, getDay(day));
    } else {
      isDue = day === takenDay || (isDue && day !== dueDay);
    }
  }
  return isDue;
}

/** `stock` holds the use-by day of each unit, earliest first. */
function applyEntry(stock: number[], { kind, units, useByDay }: ModelEntry): number[] {
  const createUnits = (count: number, day: number) =>
    new Array<number>(Math.max(0, count)).fill(day);
  if (kind === 'pickup') {
    return [...stock, ...createUnits(units, useByDay)].sort((left, right) => left - right);
  }
  if (kind === 'adjust') {
    return stock.slice(units);
  }
  if (useByDay !== Infinity && useByDay !== stock[0]) {
    return createUnits(units, useByDay);
  }
  const allUnits = [...stock, ...createUnits(units - stock.length, stock.at(-1) ?? Infinity)];
  return allUnits.slice(allUnits.length - units);
}

export function simulateStock(model: StockModel, today: number): ExpectedStock {
  const { recurrence, doseUnits, entries, pauses, answers } = model;
  const spacingDays = getSpacingDays(createDoses({ morning: 1 }, recurrence));
  const isAnswered = (day: number) =>
    answers.some(
      ({ dueDay, takenDay, recordedDay }) =>
        day <= dueDay || (takenDay !== null && takenDay < recordedDay && day <= takenDay),
    );

  let stock: number[] = [];
  /** The doses since the last one that was supplied, without the paused ones. */
  let unsuppliedDays: number[] = [];
  /** The latest such series, which outlasts later doses unless the doses are daily. */
  let lateDays: number[] = [];
  let pausedDays: number[] = [];
  let lastDoseDay = -Infinity;
  const expected: ExpectedStock = { units: 0, missedDay: null, runOutDay: null };

  for (let day = 0; day <= today + SIMULATED_DAYS; day++) {
    const pause = pauses.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
    const isDue = isDueOn(model, day);
    let requiredUnits = isDue && !pause ? doseUnits : 0;

    stock = stock.filter(useByDay => useByDay >= day);
    for (const entry of entries.filter(candidate => candidate.day === day)) {
      stock = applyEntry(stock, entry).filter(useByDay => useByDay >= day);
      if (entry.kind === 'recount') {
        requiredUnits = isDue && !pause && !entry.isDoseTaken ? doseUnits : 0;
        pausedDays = pausedDays.filter(pausedDay => pausedDay > lastDoseDay);
        lateDays = lateDays.includes(lastDoseDay) ? lateDays : [];
        unsuppliedDays = spacingDays > 1 ? unsuppliedDays : [];
      }
    }

    if (day === today) {
      const missedDays = [...lateDays, ...pausedDays];
      expected.units = stock.length;
      if (missedDays.length > 0) {
        expected.missedDay = Math.max(...missedDays);
        if (stock.length < doseUnits) {
          return { ...expected, runOutDay: Math.min(...missedDays) };
        }
      }
    }

    const reservedUnits = expected.missedDay === null ? 0 : doseUnits;
    const isSupplied = stock.length >= requiredUnits + reservedUnits;
    if (!isSupplied && day >= today) {
      const firstDay = expected.missedDay === null ? unsuppliedDays[0] : undefined;
      return { ...expected, runOutDay: firstDay ?? day };
    }
    stock = stock.slice(requiredUnits);
    if (isDue && !pause) {
      lastDoseDay = day;
      unsuppliedDays = isSupplied || isAnswered(day) ? [] : [...unsuppliedDays, day];
      lateDays = !isSupplied && spacingDays > 1 ? unsuppliedDays : lateDays;
    } else if (isDue && pause!.lastDay < today && spacingDays >= 14 && !isAnswered(day)) {
      pausedDays.push(day);
    }
  }
  return expected;
}
