import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { hasPauseEnded, type PauseRange } from '../../domain/schedules/pause';
import { isInterval, NON_DAILY_SPACING_DAYS } from '../../domain/schedules/recurrence';
import { sortByStartDate } from '../../domain/schedules/regimen';
import { formatShortDate } from '../../shared/format/formatDate';
import {
  formatCurrentDoses,
  formatNextDose,
  listCourseLines,
} from '../../shared/format/formatDoses';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents');

function formatPauseRange({ startDate, endDate }: PauseRange, today: CalendarDate): string {
  const start = formatShortDate(startDate, today);
  if (endDate) {
    return t('pausedBetween', { start, end: formatShortDate(endDate, today) });
  }
  return t(startDate > today ? 'pausedFrom' : 'pausedSince', { start });
}

/** Today's dose, then the next one that is due, later steps, the last day and pauses. */
export function listDoseLines(summary: MedicationSummary, today: CalendarDate): string[] {
  const { medication, regimen, timeline, missedDose } = summary;
  const hasInterval = regimen.doses.some(dose => isInterval(dose.recurrence));
  const nextDose =
    hasInterval && !missedDose && formatNextDose(timeline, today, NON_DAILY_SPACING_DAYS);
  return [
    formatCurrentDoses(regimen, medication.unit, today),
    ...(nextDose ? [nextDose] : []),
    ...listCourseLines(regimen, medication.unit, today),
    ...listPauseLines(summary, today, today),
  ];
}

/** One line for each pause that has not ended by `date`, including any that has not begun. */
export function listPauseLines(
  { pauses }: MedicationSummary,
  date: CalendarDate,
  today: CalendarDate,
): string[] {
  return sortByStartDate(pauses)
    .filter(pause => !hasPauseEnded(pause, date))
    .map(pause => formatPauseRange(pause, today));
}
