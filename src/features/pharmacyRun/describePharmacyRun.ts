import {
  type CalendarDate,
  getEarlierDate,
  getLaterDate,
} from '../../domain/calendar/calendarDate';
import { isEarlySupply } from '../../domain/pharmacyRun/isEarlySupply';
import { groupItemsByProfile } from '../../domain/pharmacyRun/pharmacyRunQueries';
import {
  getDeferredDate,
  getExpectedQuantity,
  getScriptReadiness,
  type ScriptReadiness,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Profile } from '../../domain/profiles/profile';
import { findDueTripTask } from '../../domain/trip/tripTask';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatShortage } from '../../shared/format/formatShortage';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { formatTripReason } from '../trip/formatTrip';

const t = i18n.getFixedT(null, 'pharmacyRun');

/** What another person needs to know to collect an item. */
const SHARED_READINESS: readonly ScriptReadiness[] = [
  'paperRepeat',
  'atPharmacy',
  'activeScriptList',
  'newScriptNeeded',
];

/** "2 to reorder · 1 owing · 1 for later", where the last counts the items deferred past `date`. */
export function formatItemCounts(items: readonly PharmacyRunItem[], date: CalendarDate): string {
  const currentItems = items.filter(item => (getDeferredDate(item) ?? date) <= date);
  const deferredCount = items.length - currentItems.length;
  const owingCount = currentItems.filter(item => item.owing).length;
  const reorderCount = currentItems.length - owingCount;
  return (
    joinDetails(
      reorderCount > 0 && t('counts.reorder', { count: reorderCount }),
      owingCount > 0 && t('counts.owing', { count: owingCount }),
      deferredCount > 0 && t('counts.deferred', { count: deferredCount }),
    ) || t('counts.none')
  );
}

/** "Go by Thu 25 Feb", or "Collect from Fri 26 Feb" when the first item is deferred to that date. */
export function formatVisitDate(items: readonly PharmacyRunItem[], today: CalendarDate): string {
  const date = items
    .map(item => getLaterDate(item.dueDate, getDeferredDate(item) ?? today))
    .reduce(getEarlierDate);
  const isDeferred = items.some(item => getDeferredDate(item) === date);
  return date === today
    ? t('summary.dueNow')
    : t(isDeferred ? 'summary.collectFrom' : 'summary.goBy', { date: formatDate(date, today) });
}

function formatItemReason(
  { owing, dueDate, summary }: PharmacyRunItem,
  today: CalendarDate,
): string {
  const { forecast, collectBy } = summary;
  if (owing) {
    return t('reasons.owing', { date: formatShortDate(owing.date, today) });
  }
  const tripTask = findDueTripTask(summary);
  if (tripTask) {
    return joinDetails(formatShortage(summary, today), formatTripReason(tripTask, today));
  }
  if (forecast.kind !== 'runsOut' || forecast.runOutDate < today) {
    return formatShortage(summary, today) ?? t('reasons.low');
  }
  if (forecast.daysLeft === 0) {
    return t('reasons.neededToday');
  }
  return collectBy && dueDate < forecast.reorderDate
    ? t('reasons.fill', { date: formatShortDate(collectBy.fillDate, today) })
    : t('reasons.runsOut', { date: formatShortDate(forecast.runOutDate, today) });
}

/** "30 tablets · Runs out 15 Jan" */
export function formatItemDetails(item: PharmacyRunItem, today: CalendarDate): string {
  const quantity = getExpectedQuantity(item);
  return joinDetails(
    quantity !== null && formatSupply(quantity, item.summary.medication),
    formatItemReason(item, today),
  );
}

/** "Last collected Fri 12 Feb", or null if no pickup is recorded. */
export function formatLastPickup(
  { owing, summary }: PharmacyRunItem,
  today: CalendarDate,
): string | null {
  const isEarly = !owing && isEarlySupply(summary, today);
  return (
    summary.lastPickup &&
    t(isEarly ? 'earlySupply' : 'lastPickup', { date: formatDate(summary.lastPickup.date, today) })
  );
}

function formatSharedHeading({ name, fullName }: Profile): string {
  return fullName || (name === i18n.t('primaryProfileName') ? t('ownHeading') : name);
}

function formatSharedItem(item: PharmacyRunItem, today: CalendarDate): string {
  const readiness = item.owing ? null : getScriptReadiness(item.summary);
  const note = readiness && SHARED_READINESS.includes(readiness) && t(`readiness.${readiness}`);
  return `• ${joinDetails(formatMedicationName(item.summary.medication), formatItemDetails(item, today), note)}`;
}

/** Holds no code or link, since whoever has one can have the script dispensed. */
export function formatSharedList(
  items: readonly PharmacyRunItem[],
  profiles: readonly Profile[],
  today: CalendarDate,
): string {
  const sections = groupItemsByProfile(items, profiles).map(group => {
    const lines = group.items.map(item => formatSharedItem(item, today));
    return (profiles.length > 1 ? [formatSharedHeading(group.profile), ...lines] : lines).join(
      '\n',
    );
  });
  return [joinDetails(t('title'), formatDate(today, today)), ...sections].join('\n\n');
}
