import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { StockEvent } from './stockEvent';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Pause } from '../schedules/pause';
import { sortByStartDate } from '../schedules/regimen';
import type { Schedule } from '../schedules/schedule';

export type HistoryEntry = { date: CalendarDate } & (
  | { kind: 'stockEvent'; record: StockEvent }
  | { kind: 'doseChange'; record: Schedule }
  | { kind: 'pause'; record: Pause }
);

/** Everything that has affected a medication's count, newest first. */
export function listHistory({ stockEvents, pauses, records }: MedicationSummary): HistoryEntry[] {
  const doseChanges = sortByStartDate(records.schedules).slice(1);
  const entries: HistoryEntry[] = [
    ...stockEvents.map(record => ({ kind: 'stockEvent' as const, date: record.date, record })),
    ...doseChanges.map(record => ({ kind: 'doseChange' as const, date: record.startDate, record })),
    ...pauses.map(record => ({ kind: 'pause' as const, date: record.startDate, record })),
  ];
  return entries.sort((left, right) => compareStrings(left.date, right.date)).reverse();
}
