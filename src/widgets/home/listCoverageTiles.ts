import type { CalendarDate } from '../../domain/calendar/calendarDate';
import {
  countOutOfStock,
  type Coverage,
  findNextRunOut,
  summarizeCoverage,
} from '../../domain/forecast/summarizeCoverage';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { formatDate, formatRangeStart, formatShortDate } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'home');

export type CoverageTile = { label: string; value: string; isAlert?: boolean };

function describeRunOut(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): CoverageTile {
  const count = countOutOfStock(summaries, today);
  if (count > 0) {
    return { label: t('outOfStock.label'), value: t('outOfStock.count', { count }), isAlert: true };
  }
  const shortCount = summaries.filter(summary => summary.stockStatus === 'shortInBox').length;
  if (shortCount > 0) {
    const value = t('shortInBox.count', { count: shortCount });
    return { label: t('shortInBox.label'), value, isAlert: true };
  }
  const nextRunOut = findNextRunOut(summaries);
  return {
    label: t('nextRunOut.label'),
    value: nextRunOut ? formatDate(nextRunOut.date, today) : t('nextRunOut.none'),
  };
}

function formatCoverage(coverage: Coverage | null, today: CalendarDate): string {
  if (!coverage) {
    return t('coveredUntil.none');
  }
  const { earliestDate, latestDate } = coverage;
  if (latestDate <= today) {
    return t('coveredUntil.ended');
  }
  const latest = formatShortDate(latestDate, today);
  const earliest =
    earliestDate <= today
      ? t('coveredUntil.now')
      : formatRangeStart(earliestDate, latestDate, today);
  return earliestDate === latestDate ? latest : t('coveredUntil.range', { earliest, latest });
}

/** The header's tiles: what is out of stock, or else the next run-out; then the covered-until range. */
export function listCoverageTiles(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): CoverageTile[] {
  return [
    describeRunOut(summaries, today),
    { label: t('coveredUntil.label'), value: formatCoverage(summarizeCoverage(summaries), today) },
  ];
}
