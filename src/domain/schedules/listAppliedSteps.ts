import { sortByStartDate } from './regimen';
import type { DoseStep, Schedule } from './schedule';
import { type CalendarDate, getEarlierDate } from '../calendar/calendarDate';

/** The start of `schedule`, or one of its later steps. */
export type AppliedStep = DoseStep & { schedule: Schedule };

/** Returns each schedule's start, and the later steps that took effect by `today`, oldest first. */
export function listAppliedSteps(
  schedules: readonly Schedule[],
  today: CalendarDate,
): AppliedStep[] {
  return sortByStartDate(schedules).flatMap((schedule, index, sortedSchedules) => {
    const nextSchedule = sortedSchedules[index + 1];
    const lastDate = getEarlierDate(today, schedule.endDate ?? today);
    const laterSteps = sortByStartDate(schedule.laterSteps).filter(
      ({ startDate }) =>
        startDate <= lastDate && (!nextSchedule || startDate < nextSchedule.startDate),
    );
    return [schedule, ...laterSteps].map(({ startDate, doses }) => ({
      startDate,
      doses,
      schedule,
    }));
  });
}
