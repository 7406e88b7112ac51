import type { Medication } from './medication';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { MissedDose } from '../missedDoses/findMissedDose';
import type { ResolvedScript } from '../scripts/script';
import { getRepeatsLeft, hasEndedEarly } from '../scripts/scriptQueries';
import type { Owing } from '../stock/owing';
import type { TripTask } from '../trip/tripTask';

export const EXPIRY_WARNING_DAYS = 30;

/** In descending priority. */
const ATTENTION_REASONS = [
  'unsupplied',
  'missedDose',
  'damage',
  'supplyGap',
  'reorder',
  'trip',
  'owing',
  'expiry',
  'repeatsOut',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

type AttentionInput = {
  hasUncheckedDamage: boolean;
  runOutDate: CalendarDate | null;
  missedDose: MissedDose | null;
  dueDate: CalendarDate | null;
  nextSupplyDate: CalendarDate | null;
  tripTasks: readonly TripTask[];
  openOwings: readonly Owing[];
  renewalScript: ResolvedScript | null;
};

export function listAttentionReasons(
  {
    hasUncheckedDamage,
    runOutDate,
    missedDose,
    dueDate,
    nextSupplyDate,
    tripTasks,
    openOwings,
    renewalScript,
  }: AttentionInput,
  today: CalendarDate,
): AttentionReason[] {
  const conditions: Record<AttentionReason, boolean> = {
    unsupplied: runOutDate !== null && runOutDate <= today,
    missedDose: missedDose !== null,
    damage: hasUncheckedDamage,
    supplyGap: runOutDate !== null && nextSupplyDate !== null && runOutDate < nextSupplyDate,
    reorder: dueDate !== null && dueDate <= today,
    trip: tripTasks.some(task => task.noticeDate <= today),
    owing: openOwings.length > 0,
    expiry:
      renewalScript !== null &&
      !hasEndedEarly(renewalScript) &&
      countDaysBetween(today, renewalScript.expiryDate) <= EXPIRY_WARNING_DAYS,
    repeatsOut: renewalScript !== null && getRepeatsLeft(renewalScript) === 0,
  };
  return ATTENTION_REASONS.filter(reason => conditions[reason]);
}

type SortableSummary = {
  medication: Medication;
  runOutDate: CalendarDate | null;
  attentionReasons: readonly AttentionReason[];
};

function getAttentionRank({ attentionReasons: [reason] }: SortableSummary): number {
  return reason ? ATTENTION_REASONS.indexOf(reason) : ATTENTION_REASONS.length;
}

/** A medication that does not run out sorts last. */
function compareRunOutDates(left: CalendarDate | null, right: CalendarDate | null): number {
  return left && right ? compareStrings(left, right) : Number(!left) - Number(!right);
}

export function compareByAttention(left: SortableSummary, right: SortableSummary): number {
  return (
    getAttentionRank(left) - getAttentionRank(right) ||
    compareRunOutDates(left.runOutDate, right.runOutDate) ||
    compareStrings(left.medication.name.toLowerCase(), right.medication.name.toLowerCase())
  );
}
