import { difference } from 'es-toolkit/array';

import { AS_NEEDED_REGIMEN, findLatestSchedule, sortByStartDate } from './regimen';
import type { Regimen, Schedule } from './schedule';
import { type CalendarDate, findEarliestDate } from '../calendar/calendarDate';
import type { MedicationRecords } from '../medications/medicationRecords';
import { putRecord, type RecordChange } from '../records/recordChange';

type CourseRecords = Pick<MedicationRecords, 'schedules' | 'scripts' | 'stockEvents'>;

/** Returns the last date of a course that has ended, or null. */
export function findFinishedDate({ endDate }: Regimen, today: CalendarDate): CalendarDate | null {
  return endDate !== null && endDate < today ? endDate : null;
}

/** Returns the ids of the scripts and pickups that came after the last day of `schedule`. */
function listLaterSupplyIds(
  { scripts, stockEvents }: CourseRecords,
  { endDate }: Schedule,
): string[] {
  if (endDate === null) {
    return [];
  }
  return [
    ...scripts.filter(script => script.savedDate > endDate),
    ...stockEvents.filter(event => event.kind === 'pickup' && event.date > endDate),
  ].map(record => record.id);
}

/** Returns true if a script or pickup followed a finished course, and the user has not said what for. */
export function isAwaitingCourseDates(records: CourseRecords, today: CalendarDate): boolean {
  const schedule = findLatestSchedule(records.schedules);
  return (
    schedule !== null &&
    findFinishedDate(schedule, today) !== null &&
    difference(listLaterSupplyIds(records, schedule), schedule.standbyIds).length > 0
  );
}

/** Returns the date of the first pickup that still awaits a new course's dates, or null. */
export function findCoursePickupDate(records: CourseRecords): CalendarDate | null {
  const schedule = findLatestSchedule(records.schedules);
  const ids = schedule
    ? difference(listLaterSupplyIds(records, schedule), schedule.standbyIds)
    : [];
  return findEarliestDate(
    records.stockEvents.filter(({ id }) => ids.includes(id)).map(({ date }) => date),
  );
}

/** Records that no new course has started. A further script or pickup raises the question again. */
export function planCourseStandby(records: CourseRecords): RecordChange[] {
  const schedule = findLatestSchedule(records.schedules);
  return schedule
    ? [putRecord('schedules', { ...schedule, standbyIds: listLaterSupplyIds(records, schedule) })]
    : [];
}

/** Returns the doses that the latest course began with, without its later steps and last day. */
export function getCourseTemplate(schedules: readonly Schedule[]): Regimen {
  const { doses, laterSteps, primingAmount, asNeededAmount } =
    findLatestSchedule(schedules) ?? AS_NEEDED_REGIMEN;
  const firstStep = [{ doses }, ...sortByStartDate(laterSteps)].find(step => step.doses.length > 0);
  return {
    doses: firstStep?.doses ?? [],
    laterSteps: [],
    endDate: null,
    primingAmount,
    asNeededAmount,
  };
}
