import { partition } from 'es-toolkit/array';

import { countDoses, type DosePeriod, type DoseSeries } from './doseSeries';
import { isInterval } from './recurrence';
import type { Dose } from './schedule';
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  type EpochDay,
  toEpochDay,
  WEEKDAYS,
} from '../calendar/calendarDate';

/**
 * The doses of `dueDate` were, or will be, taken on `takenDate`. Null means that they were skipped.
 * An interval in days, weeks or months runs on from `takenDate`; any other recurrence, and a skipped
 * interval, keeps its days. `dueDate` is a date of the timeline with all earlier moves applied.
 */
export type DoseMove = { dueDate: CalendarDate; takenDate: CalendarDate | null };

// 1969-12-28. Adding an ISO weekday number gives an epoch day that falls on that weekday.
const SUNDAY_BEFORE_EPOCH: EpochDay = -4;

function createSeries({ slot, amount }: Dose, firstDay: EpochDay, period: DosePeriod): DoseSeries {
  return { slot, amount, firstDay, period, startDay: firstDay, endDay: Infinity };
}

function createDayPeriod(lengthDays: number, doseDays = 1): DosePeriod {
  return { lengthDays, doseDays };
}

function listPlannedSeries(dose: Dose): DoseSeries[] {
  const { recurrence } = dose;
  switch (recurrence.kind) {
    case 'daily':
      return [createSeries(dose, 0, createDayPeriod(1))];
    case 'alternating':
      return [createSeries(dose, recurrence.dayParity, createDayPeriod(2))];
    case 'weekdays':
      return WEEKDAYS.filter(weekday => recurrence.weekdays.includes(weekday)).map(weekday =>
        createSeries(dose, SUNDAY_BEFORE_EPOCH + weekday, createDayPeriod(DAYS_PER_WEEK)),
      );
    case 'interval': {
      const { firstDate, everyNDays } = recurrence;
      return [createSeries(dose, toEpochDay(firstDate), createDayPeriod(everyNDays))];
    }
    case 'monthly': {
      const { firstDate, everyNMonths } = recurrence;
      return [createSeries(dose, toEpochDay(firstDate), { lengthMonths: everyNMonths })];
    }
    case 'cycle': {
      const { firstDate, onDays, offDays } = recurrence;
      return [createSeries(dose, toEpochDay(firstDate), createDayPeriod(onDays + offDays, onDays))];
    }
  }
}

function applyMove(
  dose: Dose,
  allSeries: DoseSeries[],
  { dueDate, takenDate }: DoseMove,
): DoseSeries[] {
  const findSeries = (day: EpochDay) =>
    allSeries.find(series => countDoses(series, day, day + 1) > 0);
  const dueDay = toEpochDay(dueDate);
  const dueSeries = findSeries(dueDay);
  if (!dueSeries || takenDate === dueDate) {
    return allSeries;
  }
  const keptSeries = allSeries.map(series =>
    series === dueSeries ? { ...series, endDay: dueDay } : series,
  );
  const laterSeries = { ...dueSeries, startDay: dueDay + 1 };
  const movedSeries = takenDate && createSeries(dose, toEpochDay(takenDate), dueSeries.period);
  if (movedSeries && isInterval(dose.recurrence)) {
    return [...keptSeries, movedSeries];
  }
  // A dose that moves to another of its own days merges with that day's, so no cell is filled twice.
  return movedSeries && !findSeries(movedSeries.firstDay)
    ? [...keptSeries, { ...movedSeries, endDay: movedSeries.firstDay + 1 }, laterSeries]
    : [...keptSeries, laterSeries];
}

function listMovedSeries(dose: Dose, sortedMoves: readonly DoseMove[]): DoseSeries[] {
  const endedSeries: DoseSeries[] = [];
  let currentSeries = listPlannedSeries(dose);
  for (const move of sortedMoves) {
    const dueDay = toEpochDay(move.dueDate);
    const [ended, current] = partition(currentSeries, series => series.endDay <= dueDay);
    endedSeries.push(...ended);
    currentSeries = applyMove(dose, current, move);
  }
  return endedSeries.concat(currentSeries);
}

/** Returns the series that give `doses` on the days [startDay, endDay). */
export function buildDoseSeries(
  doses: readonly Dose[],
  startDay: EpochDay,
  endDay: EpochDay,
  sortedMoves: readonly DoseMove[],
): DoseSeries[] {
  const allSeries: DoseSeries[] = [];
  for (const dose of doses) {
    allSeries.push(...listMovedSeries(dose, sortedMoves));
  }
  return allSeries.filter(series => series.startDay < endDay && series.endDay > startDay);
}
