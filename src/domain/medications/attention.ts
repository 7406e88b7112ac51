import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { Medication } from './medication';
import { type Forecast, FORECAST_HORIZON_DAYS } from '../forecast/forecastMedication';
import type { ResolvedScript } from '../scripts/script';
import { getRepeatsLeft } from '../scripts/scriptQueries';
import type { Owing } from '../stock/owing';

export const EXPIRY_WARNING_DAYS = 30;

/** In descending priority. */
const ATTENTION_REASONS = ['reorder', 'owing', 'expiry', 'repeatsOut'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

type AttentionInput = {
  dueDate: CalendarDate | null;
  openOwings: readonly Owing[];
  renewalScript: ResolvedScript | null;
};

export function listAttentionReasons(
  { dueDate, openOwings, renewalScript }: AttentionInput,
  today: CalendarDate,
): AttentionReason[] {
  const conditions: Record<AttentionReason, boolean> = {
    reorder: dueDate !== null && dueDate <= today,
    owing: openOwings.length > 0,
    expiry:
      renewalScript !== null &&
      renewalScript.state !== 'exhausted' &&
      countDaysBetween(today, renewalScript.expiryDate) <= EXPIRY_WARNING_DAYS,
    repeatsOut: renewalScript !== null && getRepeatsLeft(renewalScript) === 0,
  };
  return ATTENTION_REASONS.filter(reason => conditions[reason]);
}

type SortableSummary = {
  medication: Medication;
  forecast: Forecast;
  attentionReasons: readonly AttentionReason[];
};

function getAttentionRank({ attentionReasons: [reason] }: SortableSummary): number {
  return reason ? ATTENTION_REASONS.indexOf(reason) : ATTENTION_REASONS.length;
}

function getDaysLeft({ forecast }: SortableSummary): number {
  return forecast.kind === 'runsOut' ? forecast.daysLeft : FORECAST_HORIZON_DAYS;
}

export function compareByAttention(left: SortableSummary, right: SortableSummary): number {
  return (
    getAttentionRank(left) - getAttentionRank(right) ||
    getDaysLeft(left) - getDaysLeft(right) ||
    compareStrings(left.medication.name.toLowerCase(), right.medication.name.toLowerCase())
  );
}
