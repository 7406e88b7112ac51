import { describeTripSteps, type TripRow } from './describeTripSteps';
import {
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
} from '../../domain/calendar/calendarDate';
import { isAsNeeded, UNKNOWN_REGIMEN } from '../../domain/schedules/regimen';
import type { TripItem } from '../../domain/trip/planTrip';
import type { TripStep } from '../../domain/trip/planTripSteps';
import type { TripDates } from '../../domain/trip/trip';
import { formatContainer, formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'trip');

const SECTION_ORDER = ['newScript', 'earlySupply', 'unknown', 'collect', 'pack'] as const;

export type TripSection = { title: string; rows: TripRow[] };
export type TripStatus = { tone: 'success' | 'accent' | 'warning'; title: string; message: string };

function formatPackInstruction({ summary, packQuantity, containerCount }: TripItem): string {
  const { form, unit } = summary.medication;
  if (summary.regimen === UNKNOWN_REGIMEN) {
    return i18n.t('damage:unknownDose');
  }
  if (isAsNeeded(summary.regimen)) {
    return t('asNeeded', { quantity: formatQuantity(summary.totalQuantity, unit) });
  }
  if (packQuantity === 0) {
    return t('noDoses');
  }
  const quantity = formatQuantity(packQuantity, unit);
  return containerCount
    ? t('containers', {
        count: containerCount,
        container: formatContainer(form, containerCount),
        quantity,
      })
    : quantity;
}

function formatBoxedDetail({ packQuantity, boxedQuantity }: TripItem): string | undefined {
  if (boxedQuantity === 0) {
    return undefined;
  }
  return t(boxedQuantity === packQuantity ? 'allBoxed' : 'partBoxed', {
    boxed: formatNumber(boxedQuantity),
    unboxed: formatNumber(packQuantity - boxedQuantity),
  });
}

function listRows(item: TripItem, today: CalendarDate): TripRow[] {
  const { summary } = item;
  const damageRow: TripRow = {
    sectionKey: 'unknown',
    summary,
    instruction: i18n.t('damage:badge'),
  };
  return [
    ...(summary.records.hasUncheckedDamage ? [damageRow] : []),
    ...describeTripSteps(item, today),
    {
      sectionKey: 'pack',
      summary,
      instruction: formatPackInstruction(item),
      detail: formatBoxedDetail(item),
    },
  ];
}

function formatSectionTitle(key: TripRow['sectionKey'], isAway: boolean): string {
  return isAway && (key === 'collect' || key === 'unknown')
    ? t(`awaySections.${key}`)
    : t(`sections.${key}`);
}

/** The plan in words, for the screen and for sharing. Empty sections are left out. */
export function describeTrip(
  items: readonly TripItem[],
  { startDate }: TripDates,
  today: CalendarDate,
): TripSection[] {
  const rows = items.flatMap(item => listRows(item, today));
  return SECTION_ORDER.map(key => ({
    title: formatSectionTitle(key, startDate < today),
    rows: rows.filter(row => row.sectionKey === key),
  })).filter(section => section.rows.length > 0);
}

/** The plan's headline. It is an all-clear only if there is nothing to collect or check. */
export function describeTripStatus(
  items: readonly TripItem[],
  { startDate, endDate }: TripDates,
  today: CalendarDate,
): TripStatus {
  const dayCount = countDaysBetween(getLaterDate(startDate, today), endDate) + 1;
  const days = i18n.t('dates.dayCount', { count: dayCount });
  const shortItems = items.filter(item => item.steps.length > 0);
  const isRoutine = ({ isUsual, source, date }: TripStep) =>
    isUsual && date > today && (source === 'script' || source === 'purchase');

  if (shortItems.some(item => !item.steps.every(isRoutine))) {
    const title = t('short', { count: shortItems.length });
    return { tone: 'warning', title, message: t('shortDetail', { days }) };
  }
  if (items.some(item => item.summary.records.hasUncheckedDamage)) {
    return { tone: 'warning', title: i18n.t('damage:banner.title'), message: t('damageDetail') };
  }
  return shortItems.length > 0
    ? { tone: 'accent', title: t('usual', { days }), message: t('usualDetail') }
    : { tone: 'success', title: t('enough', { days }), message: t('enoughDetail') };
}
