import { listStrengthChanges, type StockEvent, type StrengthChange } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { DoseOutcome } from '../missedDoses/doseOutcome';
import { type AppliedStep, listAppliedSteps } from '../schedules/listAppliedSteps';
import type { Pause } from '../schedules/pause';

export type HistoryEntry = { date: CalendarDate } & (
  | { kind: 'stockEvent'; record: StockEvent }
  | { kind: 'doseStep'; record: AppliedStep }
  | { kind: 'strengthChange'; record: StrengthChange }
  | { kind: 'doseOutcome'; record: DoseOutcome }
  | { kind: 'pause'; record: Pause }
);

/** Everything that has affected a medication's count, newest first. */
export function listHistory(
  { stockEvents, pauses, records }: MedicationSummary,
  today: CalendarDate,
): HistoryEntry[] {
  const doseSteps = listAppliedSteps(records.schedules, today);
  const entries: HistoryEntry[] = [
    ...listStrengthChanges(stockEvents).map(record => ({
      kind: 'strengthChange' as const,
      date: record.date,
      record,
    })),
    ...stockEvents.map(record => ({ kind: 'stockEvent' as const, date: record.date, record })),
    ...doseSteps.map(record => ({ kind: 'doseStep' as const, date: record.startDate, record })),
    ...records.doseOutcomes.map(record => ({
      kind: 'doseOutcome' as const,
      date: record.recordedDate,
      record,
    })),
    ...pauses.map(record => ({ kind: 'pause' as const, date: record.startDate, record })),
  ];
  return entries.sort((left, right) => compareStrings(left.date, right.date)).reverse();
}
