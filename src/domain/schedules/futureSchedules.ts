import { planScheduleReplacement } from './planScheduleReplacement';
import { sortByStartDate } from './regimen';
import type { Dose, Recurrence, Schedule } from './schedule';
import { addDays, type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { getScheduleId } from '../records/derivedIds';
import type { RecordChange } from '../records/recordChange';

/** A schedule starts on or before the day that it is saved, which another time zone may call tomorrow. */
export function isFutureSchedule(schedule: Schedule, today: CalendarDate): boolean {
  return schedule.startDate > today && countDaysBetween(today, schedule.startDate) > 1;
}

/** Starts `schedule` on `startDate`, and moves the dates that came from the wrong clock with it. */
function redateSchedule(schedule: Schedule, startDate: CalendarDate): Schedule {
  const errorDays = countDaysBetween(startDate, schedule.startDate);
  // A date nearer to the true date than to the clock's was typed as it really is.
  const correctDate = (date: CalendarDate) =>
    countDaysBetween(startDate, date) > errorDays / 2 ? addDays(date, -errorDays) : date;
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

/**
 * Returns one medication's `schedules` as they apply on `today`. The last one that was saved with
 * the clock ahead is the user's latest dose, so it starts on `startDate` and replaces the later ones.
 */
export function resolveFutureSchedules(
  schedules: readonly Schedule[],
  today: CalendarDate,
  startDate = today,
): readonly Schedule[] {
  const futureSchedule = sortByStartDate(
    schedules.filter(schedule => isFutureSchedule(schedule, today)),
  ).at(-1);
  return futureSchedule
    ? [
        ...schedules.filter(schedule => schedule.startDate < startDate),
        redateSchedule(futureSchedule, startDate),
      ]
    : schedules;
}

/**
 * Stores what `resolveFutureSchedules` derives for one medication. `startDate` is the true date of
 * the entry, on or before `today`.
 */
export function planScheduleRedating(
  schedules: readonly Schedule[],
  today: CalendarDate,
  startDate = today,
): RecordChange[] {
  return planScheduleReplacement(schedules, resolveFutureSchedules(schedules, today, startDate));
}
