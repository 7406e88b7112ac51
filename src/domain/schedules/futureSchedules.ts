import { planScheduleReplacement } from './planScheduleReplacement';
import { findLatestSchedule } from './regimen';
import type { Dose, Recurrence, Schedule } from './schedule';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
} from '../calendar/calendarDate';
import { correctTypedDate, getTrueEntryDate, isMisdated } from '../calendar/clockError';
import type { MedicationRecords } from '../medications/medicationRecords';
import { getScheduleId } from '../records/derivedIds';
import type { RecordChange } from '../records/recordChange';

/** Starts `schedule` on `startDate`, and moves the dates that came from the wrong clock with it. */
function redateSchedule(schedule: Schedule, startDate: CalendarDate): Schedule {
  const errorDays = countDaysBetween(startDate, schedule.startDate);
  const correctDate = (date: CalendarDate) => correctTypedDate(date, startDate, errorDays);
  const correctRecurrence = (recurrence: Recurrence): Recurrence => {
    if (recurrence.kind === 'alternating') {
      return { ...recurrence, dayParity: (recurrence.dayParity + errorDays) % 2 };
    }
    return 'firstDate' in recurrence
      ? { ...recurrence, firstDate: correctDate(recurrence.firstDate) }
      : recurrence;
  };
  const correctDose = (dose: Dose) => ({ ...dose, recurrence: correctRecurrence(dose.recurrence) });
  return {
    ...schedule,
    id: getScheduleId(schedule.medicationId, startDate),
    startDate,
    doses: schedule.doses.map(correctDose),
    laterSteps: schedule.laterSteps.map(step => ({
      startDate: correctDate(step.startDate),
      doses: step.doses.map(correctDose),
    })),
    endDate: schedule.endDate && correctDate(schedule.endDate),
  };
}

export type DatedRecords = Pick<MedicationRecords, 'schedules' | 'stockEvents' | 'clockError'>;

/**
 * Returns one medication's schedules as they apply on `today`. The last one that was saved with the
 * clock ahead is the user's latest dose. It starts when it was found, but after every past schedule;
 * with no past schedule, it starts with the earliest stock event.
 */
export function resolveFutureSchedules(
  { schedules, stockEvents, clockError }: DatedRecords,
  today: CalendarDate,
): readonly Schedule[] {
  const latestSchedule = findLatestSchedule(schedules);
  if (
    !latestSchedule ||
    !isMisdated(latestSchedule.id, latestSchedule.startDate, today, clockError)
  ) {
    return schedules;
  }
  const foundDate = getTrueEntryDate(today, clockError);
  const earlierSchedules = schedules.filter(
    ({ id, startDate }) => startDate < today && !isMisdated(id, startDate, today, clockError),
  );
  const previousSchedule = findLatestSchedule(earlierSchedules);
  const startDate = previousSchedule
    ? getLaterDate(foundDate, addDays(previousSchedule.startDate, 1))
    : stockEvents.map(event => event.date).reduce(getEarlierDate, foundDate);
  return [...earlierSchedules, redateSchedule(latestSchedule, startDate)];
}

/** Stores what `resolveFutureSchedules` derives for one medication. */
export function planScheduleRedating(records: DatedRecords, today: CalendarDate): RecordChange[] {
  return planScheduleReplacement(records.schedules, resolveFutureSchedules(records, today));
}
