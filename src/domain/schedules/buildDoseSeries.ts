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

function applyMoves(
  dose: Dose,
  plannedSeries: DoseSeries,
  sortedMoves: readonly DoseMove[],
): DoseSeries[] {
  const endedSeries: DoseSeries[] = [];
  let series = plannedSeries;
  for (const { dueDate, takenDate } of sortedMoves) {
    const dueDay = toEpochDay(dueDate);
    if (takenDate === dueDate || countDoses(series, dueDay, dueDay + 1) === 0) {
      continue;
    }
    endedSeries.push({ ...series, endDay: dueDay });
    series = { ...series, startDay: dueDay + 1 };
    if (takenDate !== null) {
      const movedSeries = createSeries(dose, toEpochDay(takenDate), series.period);
      if (isInterval(dose.recurrence)) {
        series = movedSeries;
      } else {
        endedSeries.push({ ...movedSeries, endDay: movedSeries.firstDay + 1 });
      }
    }
  }
  return [...endedSeries, series];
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
    for (const plannedSeries of listPlannedSeries(dose)) {
      allSeries.push(...applyMoves(dose, plannedSeries, sortedMoves));
    }
  }
  return allSeries.filter(series => series.startDay < endDay && series.endDay > startDay);
}
