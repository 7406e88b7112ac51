import type { TripSection } from './describeTrip';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { groupItemsByProfile } from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { Profile } from '../../domain/profiles/profile';
import type { TripDates } from '../../domain/trip/trip';
import type { TripTask } from '../../domain/trip/tripTask';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'trip');

/** "25 Jan to 7 Feb" */
export function formatTripDates({ startDate, endDate }: TripDates, today: CalendarDate): string {
  return t('dateRange', {
    start: formatShortDate(startDate, today),
    end: formatShortDate(endDate, today),
  });
}

export function formatSpareDaysNote({ spareDays }: TripDates): string {
  return spareDays === 0 ? t('exactAmounts') : t('spareAmounts', { count: spareDays });
}

/** "Collect by 24 Jan for the 25 Jan trip" */
export function formatTripTask({ source, date, trip }: TripTask, today: CalendarDate): string {
  const kind = source === 'newScript' || source === 'earlySupply' ? source : 'collect';
  return t(`tasks.${kind}`, {
    deadline:
      date > today ? t('tasks.byDate', { date: formatShortDate(date, today) }) : t('tasks.now'),
    startDate: formatShortDate(trip.startDate, today),
  });
}

/** "2 supplies for the 25 Jan trip" */
export function formatTripReason({ supplyCount, trip }: TripTask, today: CalendarDate): string {
  return t('tasks.reason', {
    count: supplyCount ?? 1,
    startDate: formatShortDate(trip.startDate, today),
  });
}

/** The text of one section for sharing. It names each person if `travellers` holds several. */
export function formatTripSection(
  { title, rows }: TripSection,
  travellers: readonly Profile[],
): string {
  const lines = groupItemsByProfile(rows, travellers).flatMap(({ profile, items }) => [
    ...(travellers.length > 1 ? [profile.name] : []),
    ...items.map(
      ({ summary, instruction, detail }) =>
        `• ${formatMedicationName(summary.medication)}: ${joinDetails(instruction, detail)}`,
    ),
  ]);
  return [title, ...lines].join('\n');
}
