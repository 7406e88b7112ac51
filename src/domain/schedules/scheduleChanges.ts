import { type DatedRecords, resolveFutureSchedules } from './futureSchedules';
import { planScheduleReplacement } from './planScheduleReplacement';
import { getCurrentRegimen, isSameRegimen } from './regimen';
import type { Regimen, Schedule } from './schedule';
import type { CalendarDate } from '../calendar/calendarDate';
import { getScheduleId } from '../records/derivedIds';
import { deleteRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';

/** A regimen and the date from which it applies. */
export type DoseChange = Regimen & { startDate: CalendarDate };

function createStoredSchedule(medicationId: string, change: DoseChange): Schedule {
  return {
    ...change,
    id: getScheduleId(medicationId, change.startDate),
    medicationId,
    standbyIds: [],
  };
}

/** A schedule that starts after `today` would be taken for a wrong clock, so it waits with no doses. */
function delayFirstStep(change: DoseChange, today: CalendarDate): DoseChange {
  const { startDate, doses, laterSteps } = change;
  return {
    ...change,
    startDate: today,
    doses: [],
    laterSteps: doses.length > 0 ? [{ startDate, doses }, ...laterSteps] : laterSteps,
  };
}

function requireSchedule(schedules: readonly Schedule[], scheduleId: string): Schedule {
  const schedule = schedules.find(candidate => candidate.id === scheduleId);
  if (!schedule) {
    throw new RuleError('recordMissing', `no schedule has id ${scheduleId}`);
  }
  return schedule;
}

/**
 * Applies `change` from its start date on. It replaces every schedule that starts later, which a
 * past-dated change, another time zone or a wrong clock would otherwise leave to override it.
 */
export function planDoseChange(
  medicationId: string,
  records: DatedRecords,
  change: DoseChange,
  today: CalendarDate,
): RecordChange[] {
  const schedules = resolveFutureSchedules(records, today);
  const isUnchanged =
    schedules.length > 0 &&
    change.startDate === today &&
    isSameRegimen(getCurrentRegimen(schedules, today), change);
  if (isUnchanged) {
    return [];
  }
  const newSchedule = createStoredSchedule(
    medicationId,
    change.startDate > today ? delayFirstStep(change, today) : change,
  );
  return planScheduleReplacement(records.schedules, [
    ...schedules.filter(schedule => schedule.startDate < newSchedule.startDate),
    newSchedule,
  ]);
}

/** Rewrites one schedule, and keeps those before and after it. */
export function planScheduleCorrection(
  schedules: readonly Schedule[],
  scheduleId: string,
  change: DoseChange,
): RecordChange[] {
  const { medicationId, standbyIds } = requireSchedule(schedules, scheduleId);
  return planScheduleReplacement(schedules, [
    ...schedules.filter(schedule => schedule.id !== scheduleId),
    { ...createStoredSchedule(medicationId, change), standbyIds },
  ]);
}

/** The first schedule cannot be removed, because no earlier dose would run on in its place. */
export function isScheduleRemovable(
  schedules: readonly Schedule[],
  { startDate }: Schedule,
): boolean {
  return schedules.some(schedule => schedule.startDate < startDate);
}

export function planScheduleRemoval(
  schedules: readonly Schedule[],
  scheduleId: string,
): RecordChange[] {
  if (!isScheduleRemovable(schedules, requireSchedule(schedules, scheduleId))) {
    throw new RuleError('recordMissing', `no schedule precedes schedule ${scheduleId}`);
  }
  return [deleteRecord('schedules', scheduleId)];
}
