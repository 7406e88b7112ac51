import { formatDate, formatShortDate } from './formatDate';
import { formatQuantity } from './formatQuantity';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { MissedDose } from '../../domain/missedDoses/findMissedDose';
import type { DoseMove } from '../../domain/schedules/buildDoseSeries';
import { findNextDoseDay } from '../../domain/schedules/doseTimeline';
import { i18n } from '../i18n/i18n';

const t = i18n.getFixedT(null, 'shortage');

/** "Was due 17 Mar" */
export function formatMissedDose({ firstDueDate }: MissedDose, today: CalendarDate): string {
  return t('wasDue', { date: formatShortDate(firstDueDate, today) });
}

/** "The dose due Wed 17 Mar fell during a pause." */
export function explainMissedDose({ cause, dueDate }: MissedDose, today: CalendarDate): string {
  return t(`explanations.${cause}`, { date: formatDate(dueDate, today) });
}

/** "The dose after it is due Sat 3 Apr" */
export function formatFollowingDose(
  { timeline }: MedicationSummary,
  { dueDate, takenDate }: DoseMove,
  today: CalendarDate,
): string {
  const day = findNextDoseDay(timeline, toEpochDay(takenDate ?? dueDate) + 1);
  return day === null
    ? t('question.noFollowingDose')
    : t('question.followingDose', { date: formatDate(fromEpochDay(day), today) });
}

/** "Ran out 22 Mar, by our count". Null while the stock can supply today's doses. */
export function formatShortage(
  { stockStatus, runOutDate, shortFromDate }: MedicationSummary,
  today: CalendarDate,
): string | null {
  switch (stockStatus) {
    case 'doseOverdue':
      return t('wasDue', { date: formatShortDate(runOutDate ?? today, today) });
    case 'shortInBox':
      return t('shortInBox', { date: formatShortDate(shortFromDate ?? today, today) });
    case 'ranOut':
      return t('ranOut', { date: formatShortDate(runOutDate ?? today, today) });
    case 'outOfStock':
    case 'shortToday':
      return t(stockStatus);
    default:
      return null;
  }
}

/** Says why a medication is short, or what corrects its count. Null if its badges say enough. */
export function explainShortage(summary: MedicationSummary, today: CalendarDate): string | null {
  const { missedDose, stockStatus, medication } = summary;
  const { expiredQuantity } = summary.balance.level;
  if (missedDose) {
    return explainMissedDose(missedDose, today);
  }
  if (stockStatus !== 'sufficient' && expiredQuantity > 0) {
    return t('explanations.expired', {
      quantity: formatQuantity(expiredQuantity, medication.unit),
    });
  }
  return stockStatus === 'ranOut' || stockStatus === 'shortInBox'
    ? t(`explanations.${stockStatus}`)
    : null;
}
