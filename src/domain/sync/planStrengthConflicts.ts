import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { RecordsByKey } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';
import { findLatestSchedule } from '../schedules/regimen';
import type { Schedule } from '../schedules/schedule';
import type { Recount } from '../stock/stockEvent';

/**
 * Marks each current schedule that may have been entered for a previous strength. A file holds all that its
 * device knows, so a write that arrives after a later one was unknown to that one's device.
 */
export function planStrengthConflicts(
  index: RecordIndex,
  importedRecords: RecordsByKey,
  localRecords: RecordsByKey,
  timestamp: number,
): RecordChange[] {
  function areConcurrent(recount: Recount, schedule: Schedule): boolean {
    const scheduleKey = getRecordKey({ table: 'schedules', id: schedule.id });
    const importedSchedule = importedRecords.get(scheduleKey);
    const isRecountLocal = localRecords.has(getRecordKey({ table: 'stockEvents', id: recount.id }));
    return importedSchedule
      ? isRecountLocal && importedSchedule.updatedAt < recount.recordedAt
      : !isRecountLocal && recount.recordedAt < (localRecords.get(scheduleKey)?.updatedAt ?? 0);
  }

  return (
    listAllRecords(index, 'stockEvents')
      .filter(event => event.kind === 'recount')
      // A `recordedAt` from a clock that is ahead would be later than every confirmation.
      .filter(recount => recount.strengthChange && recount.recordedAt <= timestamp)
      .flatMap(recount => {
        const schedule = findLatestSchedule(
          listOwnedRecords(index, 'schedules', recount.medicationId),
        );
        return schedule && areConcurrent(recount, schedule)
          ? putRecord('schedules', { ...schedule, hasStrengthConflict: true })
          : [];
      })
  );
}
