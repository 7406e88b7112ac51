import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type DoseUnit, isApproximateForm } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Quantity } from '../../domain/quantity/quantity';
import { findResumeDate } from '../../domain/reminders/snooze';
import { listUseByDates } from '../../domain/stock/stockBatch';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatNumber, formatQuantity, formatUnit } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';
import type { StatProps } from '../../shared/ui/StatRow';

const t = i18n.getFixedT(null, 'home', 'forecast');

/** "about", "18", "days left" */
export type Headline = { qualifier?: string; figure: string; caption: string };

/** The days left, or the stock itself when there is no run-out date. */
export function getHeadline({ medication, forecast, totalQuantity }: MedicationSummary): Headline {
  const isZero = forecast.kind === 'runsOut' ? forecast.daysLeft === 0 : totalQuantity === 0;
  const qualifier = isApproximateForm(medication.form) && !isZero ? t('about') : undefined;
  if (forecast.kind === 'runsOut') {
    return {
      qualifier,
      figure: String(forecast.daysLeft),
      caption: t('daysLeft', { count: forecast.daysLeft }),
    };
  }
  if (forecast.kind === 'beyondHorizon') {
    return { figure: t('beyondHorizon'), caption: t('years') };
  }
  return {
    qualifier,
    figure: formatNumber(totalQuantity, medication.unit),
    caption: t('quantityLeft', { unit: formatUnit(medication.unit, totalQuantity) }),
  };
}

export function formatHeadline({ qualifier = '', figure, caption }: Headline): string {
  return `${qualifier} ${figure} ${caption}`.trim();
}

export function listDateStats(
  { forecast, activeSnoozes }: MedicationSummary,
  today: CalendarDate,
): StatProps[] {
  // A run-out date that has passed is in a badge, as is a snoozed reorder.
  if (forecast.kind === 'runsOut' && forecast.runOutDate < today) {
    const { reorderDate } = forecast;
    const value = reorderDate > today ? formatShortDate(reorderDate, today) : t('now');
    return findResumeDate(activeSnoozes) ? [] : [{ label: t('reorder'), value }];
  }
  if (forecast.kind === 'runsOut') {
    return [
      {
        label: t('runsOut'),
        value: formatShortDate(forecast.runOutDate, today),
      },
      { label: t('reorder'), value: formatShortDate(forecast.reorderDate, today) },
    ];
  }
  if (forecast.kind === 'coversCourse') {
    return [
      {
        label: t(forecast.endDate < today ? 'finished' : 'finishes'),
        value: formatShortDate(forecast.endDate, today),
      },
    ];
  }
  return [];
}

/** The chart's legend: the dates in the order, and the colours, of their markers. */
export function listChartStats(summary: MedicationSummary, today: CalendarDate): StatProps[] {
  const { forecast, totalQuantity, medication } = summary;
  const todayStat = {
    label: i18n.t('dates.today'),
    value: formatQuantity(totalQuantity, medication.unit),
  };
  if (forecast.kind === 'runsOut' && forecast.runOutDate >= today) {
    return [
      todayStat,
      { label: t('reorder'), value: formatDate(forecast.reorderDate, today), color: 'warning' },
      {
        label: t('runsOut'),
        value: formatDate(forecast.runOutDate, today),
        color: 'danger',
      },
    ];
  }
  return forecast.kind === 'coversCourse' ? [todayStat, ...listDateStats(summary, today)] : [];
}

/** "23 in packs + 7 in the box", or null when none of the stock is boxed. */
export function formatBoxSplit({ packQuantity, boxedQuantity }: MedicationSummary): string | null {
  return boxedQuantity === 0
    ? null
    : t('boxSplit', { packs: formatNumber(packQuantity), box: formatNumber(boxedQuantity) });
}

/** "Use by 31 May", or "Use 2 by 31 May" when the rest lasts longer. Null without a use-by date. */
export function formatUseBy(
  { balance: { level }, medication }: MedicationSummary,
  today: CalendarDate,
): string | null {
  const [first] = listUseByDates(level.batches);
  return first
    ? t(first.quantity === level.quantity ? 'useBy' : 'partUseBy', {
        quantity: formatNumber(first.quantity, medication.unit),
        date: formatShortDate(first.useByDate, today),
      })
    : null;
}

/** "Enough to finish, 10 spare" */
export function formatCourseSurplus(spareQuantity: Quantity, unit: DoseUnit): string {
  return spareQuantity === 0
    ? t('justEnoughToFinish')
    : t('enoughToFinish', { quantity: formatNumber(spareQuantity, unit) });
}
