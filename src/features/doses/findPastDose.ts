import type { DoseContext } from './doseContext';
import { createIntervalCountInput } from './doseFieldsSchema';
import { type DoseValues, isIntervalFrequency } from './doseValues';
import { type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import {
  createIntervalRecurrence,
  getPreviousDoseDate,
  LONG_SPACING_DAYS,
} from '../../domain/schedules/recurrence';
import { dateInput } from '../../shared/forms/inputSchemas';

/** A typed date that is older than this is presumed to be that of a dose that was taken. */
const RECENT_DOSE_DAYS = 14;

/** `isTaken` is null while the user has yet to answer. */
export type PastDose = { dueDate: CalendarDate; isTaken: boolean | null };

/** Returns the last dose before today of a new medication whose doses are far apart, or null. */
export function findPastDose(values: DoseValues, { mode, today }: DoseContext): PastDose | null {
  const { frequency } = values;
  if (mode !== 'add' || !isIntervalFrequency(frequency)) {
    return null;
  }
  const count = createIntervalCountInput(frequency).safeParse(values.intervalCount).data;
  const firstDate = dateInput.safeParse(values.firstDate).data;
  if (!count || !firstDate || firstDate >= today) {
    return null;
  }
  const recurrence = createIntervalRecurrence({ count, unit: frequency }, firstDate);
  if (recurrence.kind === 'interval' && recurrence.everyNDays < LONG_SPACING_DAYS) {
    return null;
  }
  const dueDate = getPreviousDoseDate(recurrence, today);
  const isPresumedTaken =
    dueDate === firstDate && countDaysBetween(dueDate, today) > RECENT_DOSE_DAYS;
  return { dueDate, isTaken: values.pastDoseAnswers[dueDate] ?? (isPresumedTaken || null) };
}
