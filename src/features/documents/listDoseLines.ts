import { partition } from 'es-toolkit/array';

import { type CalendarDate, fromEpochDay, toEpochDay } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findNextDoseDay, findSegment, getDoseAmount } from '../../domain/schedules/doseTimeline';
import { hasPauseEnded, type PauseRange } from '../../domain/schedules/pause';
import { sortByStartDate } from '../../domain/schedules/regimen';
import { type Dose, SLOTS } from '../../domain/schedules/schedule';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatCurrentDoses, formatDoses, listCourseLines } from '../../shared/format/formatDoses';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents');

function formatPauseRange({ startDate, endDate }: PauseRange, today: CalendarDate): string {
  const start = formatShortDate(startDate, today);
  if (endDate) {
    return t('pausedBetween', { start, end: formatShortDate(endDate, today) });
  }
  return t(startDate > today ? 'pausedFrom' : 'pausedSince', { start });
}

/**
 * Dates the next dose from `date` on, or one that was missed. It never reads "today", because a
 * document is read on later days.
 */
export function listNextDoseLines(
  { medication, timeline, missedDose }: MedicationSummary,
  date: CalendarDate,
  today: CalendarDate,
): string[] {
  if (missedDose) {
    return [t('missedDose', { date: formatDate(missedDose.dueDate, today) })];
  }
  const day = findNextDoseDay(timeline, toEpochDay(date));
  if (day === null) {
    return [];
  }
  const doseDate = formatDate(fromEpochDay(day), today);
  if (!findSegment(timeline, day)?.doses.some(dose => dose.recurrence.kind === 'alternating')) {
    return [t('nextDose', { date: doseDate })];
  }
  const doses = SLOTS.map((slot): Dose => ({
    slot,
    amount: getDoseAmount(timeline, day, slot),
    recurrence: { kind: 'daily' },
  })).filter(dose => dose.amount > 0);
  return [t('datedDoses', { date: doseDate, doses: formatDoses(doses, medication.unit) })];
}

/** A pause in effect, today's dose, the next one that is due, later steps, the last day and later pauses. */
export function listDoseLines(summary: MedicationSummary, today: CalendarDate): string[] {
  const { medication, regimen, pauses } = summary;
  const shouldGiveDate = regimen.doses.some(
    ({ recurrence: { kind } }) => kind !== 'daily' && kind !== 'weekdays',
  );
  const [laterPauses, startedPauses] = partition(pauses, pause => pause.startDate > today);
  return [
    ...listPauseLines(startedPauses, today, today),
    formatCurrentDoses(regimen, medication.unit, today),
    ...(shouldGiveDate ? listNextDoseLines(summary, today, today) : []),
    ...listCourseLines(regimen, medication.unit, today),
    ...listPauseLines(laterPauses, today, today),
  ];
}

/** One line for each pause that has not ended by `date`, including any that has not begun. */
export function listPauseLines(
  pauses: readonly PauseRange[],
  date: CalendarDate,
  today: CalendarDate,
): string[] {
  return sortByStartDate(pauses)
    .filter(pause => !hasPauseEnded(pause, date))
    .map(pause => formatPauseRange(pause, today));
}
