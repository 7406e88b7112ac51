import { formatDate, formatShortDate } from './formatDate';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { MissedDose } from '../../domain/missedDoses/findMissedDose';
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

/** "Ran out 22 Mar, by our count". Null while the stock can supply today's doses. */
export function formatShortage(
  { stockStatus, runOutDate }: MedicationSummary,
  today: CalendarDate,
): string | null {
  switch (stockStatus) {
    case 'doseOverdue':
      return t('wasDue', { date: formatShortDate(runOutDate ?? today, today) });
    case 'ranOut':
      return t('ranOut', { date: formatShortDate(runOutDate ?? today, today) });
    case 'outOfStock':
    case 'shortToday':
      return t(stockStatus);
    default:
      return null;
  }
}
