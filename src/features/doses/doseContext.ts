import { isEqual } from 'es-toolkit/predicate';

import { createDoseValues, type DoseValues, isIntervalFrequency } from './doseValues';
import {
  addDays,
  type CalendarDate,
  getEarlierDate,
  toEpochDay,
} from '../../domain/calendar/calendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import type { MedicationRecords } from '../../domain/medications/medicationRecords';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findPreviousDoseDay } from '../../domain/schedules/doseTimeline';
import {
  findCoursePickupDate,
  findFinishedDate,
  getCourseTemplate,
} from '../../domain/schedules/finishedCourse';
import { isInterval } from '../../domain/schedules/recurrence';
import { sortByStartDate } from '../../domain/schedules/regimen';
import type { Regimen, Schedule } from '../../domain/schedules/schedule';

/** What the dose fields are editing. */
export type DoseContext = {
  /** `add` is a new medication's first dose, and `correction` rewrites an entry of its History. */
  mode: 'add' | 'change' | 'newCourse' | 'correction';
  today: CalendarDate;
  /** What the fields were prefilled from. */
  savedRegimen: Regimen | null;
  /** Doses of the current course have fallen due, so there is a last dose to ask for. */
  hasEarlierDoses?: boolean;
  /** The date that a blank start date gives. */
  defaultStartDate: CalendarDate;
  minStartDate?: CalendarDate;
  maxStartDate?: CalendarDate;
};

function hasEarlierDoses({ regimen, usageModel }: MedicationSummary, today: CalendarDate): boolean {
  const recurrence = regimen.doses[0]?.recurrence;
  if (!recurrence || findFinishedDate(regimen, today)) {
    return false;
  }
  return isInterval(recurrence)
    ? recurrence.firstDate <= today
    : findPreviousDoseDay(usageModel.timeline, toEpochDay(today)) !== null;
}

/** `summary` is null for a new medication. */
export function createDoseContext(
  summary: MedicationSummary | null,
  today: CalendarDate,
): DoseContext {
  return {
    mode: summary ? 'change' : 'add',
    today,
    savedRegimen: summary?.regimen ?? null,
    hasEarlierDoses: summary !== null && hasEarlierDoses(summary, today),
    defaultStartDate: today,
    maxStartDate: today,
  };
}

/** The course starts with its pickup by default, so that a late answer does not overstate the stock. */
export function createNewCourseContext(
  records: MedicationRecords,
  finishedDate: CalendarDate,
  today: CalendarDate,
): DoseContext {
  return {
    mode: 'newCourse',
    today,
    savedRegimen: getCourseTemplate(records.schedules),
    defaultStartDate: getEarlierDate(findCoursePickupDate(records) ?? today, today),
    minStartDate: addDays(finishedDate, 1),
  };
}

/** A corrected schedule stays between its neighbours, so that it replaces neither. */
export function createCorrectionContext(
  schedules: readonly Schedule[],
  schedule: Schedule,
  today: CalendarDate,
): DoseContext {
  const startDates = sortByStartDate(schedules).map(other => other.startDate);
  const previousDate = startDates.filter(date => date < schedule.startDate).at(-1);
  const nextDate = startDates.find(date => date > schedule.startDate);
  return {
    mode: 'correction',
    today,
    savedRegimen: schedule,
    defaultStartDate: schedule.startDate,
    minStartDate: previousDate && getEarlierDate(addDays(previousDate, 1), today),
    maxStartDate: nextDate ? getEarlierDate(addDays(nextDate, -1), today) : today,
  };
}

/** Returns the saved regimen if `values` change nothing about it, and otherwise null. */
export function findUnchangedRegimen(
  values: DoseValues,
  unit: DoseUnit,
  { mode, savedRegimen }: DoseContext,
): Regimen | null {
  return mode === 'change' && isEqual(values, createDoseValues(savedRegimen, unit))
    ? savedRegimen
    : null;
}

/** A new interval runs from the last dose, not from the date that the saved one ran from. */
export function isLastDoseRequired(
  values: DoseValues,
  unit: DoseUnit,
  context: DoseContext,
): boolean {
  const { frequency, intervalCount } = createDoseValues(context.savedRegimen, unit);
  return (
    context.hasEarlierDoses === true &&
    isIntervalFrequency(values.frequency) &&
    (values.frequency !== frequency || values.intervalCount.trim() !== intervalCount)
  );
}
