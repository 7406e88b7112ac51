import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { isAsNeeded, UNKNOWN_REGIMEN } from '../../domain/schedules/regimen';
import type { TripItem, TripShortage } from '../../domain/trip/planTrip';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity, formatSupply } from '../../shared/format/formatQuantity';
import { formatShortage } from '../../shared/format/formatShortage';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'trip');

export type TripSection = {
  title: string;
  rows: { medication: Medication; instruction: string; detail?: string }[];
};

/** An as-needed medication has no amount to be short by. */
function formatShortageDetail(
  summary: MedicationSummary,
  { quantity }: TripShortage,
  today: CalendarDate,
): string {
  const { medication, regimen, runOutDate } = summary;
  return isAsNeeded(regimen) && runOutDate
    ? (formatShortage(summary, today) ??
        t('useBy', { date: formatDate(addDays(runOutDate, -1), today) }))
    : t('shortBy', { quantity: formatSupply(quantity, medication) });
}

function describeShortage(summary: MedicationSummary, shortage: TripShortage, today: CalendarDate) {
  const { supplyCount, collectByDate } = shortage;
  const action =
    supplyCount === null ? t('collectMore') : t('collectSupplies', { count: supplyCount });
  return {
    medication: summary.medication,
    instruction: t(collectByDate === today ? 'byToday' : 'byDate', {
      action,
      date: formatDate(collectByDate, today),
    }),
    detail: formatShortageDetail(summary, shortage, today),
  };
}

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
        container: i18n.t(`containers.${form}`, { count: containerCount }),
        quantity,
      })
    : quantity;
}

/** The plan in words, for the screen and for sharing. Empty sections are left out. */
export function describeTrip(items: readonly TripItem[], today: CalendarDate): TripSection[] {
  const listShortages = (isNewScriptNeeded: boolean) =>
    items.flatMap(({ summary, shortage }) =>
      shortage?.isNewScriptNeeded === isNewScriptNeeded
        ? describeShortage(summary, shortage, today)
        : [],
    );

  return [
    { title: t('sections.newScript'), rows: listShortages(true) },
    { title: t('sections.collect'), rows: listShortages(false) },
    {
      title: t('sections.pack'),
      rows: items.map(item => ({
        medication: item.summary.medication,
        instruction: formatPackInstruction(item),
      })),
    },
  ].filter(section => section.rows.length > 0);
}

export function formatTripText(heading: string, sections: readonly TripSection[]): string {
  const paragraphs = sections.map(({ title, rows }) =>
    [
      title,
      ...rows.map(
        row =>
          `• ${formatMedicationName(row.medication)}: ${joinDetails(row.instruction, row.detail)}`,
      ),
    ].join('\n'),
  );
  return [heading, ...paragraphs, t('exactAmounts')].join('\n\n');
}
