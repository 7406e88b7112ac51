import { type DoseChange, planDoseChange, planScheduleCorrection } from './scheduleChanges';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationRecords } from '../medications/medicationRecords';
import type { Quantity } from '../quantity/quantity';
import { putRecord, type RecordChange } from '../records/recordChange';

/** What the Dose screen saves. An absent `change` or `lowStockLevel` stays as it is. */
export type DoseDraft = {
  medicationId: string;
  change?: DoseChange;
  /** The schedule that `change` corrects. Without it, `change` is a new one. */
  scheduleId?: string;
  lowStockLevel?: Quantity | null;
};

export function planDoseSave(
  records: MedicationRecords,
  { medicationId, change, scheduleId, lowStockLevel }: DoseDraft,
  today: CalendarDate,
): RecordChange[] {
  const changes: RecordChange[] = [];
  if (change && scheduleId) {
    changes.push(...planScheduleCorrection(records.schedules, scheduleId, change));
  } else if (change) {
    changes.push(...planDoseChange(medicationId, records, change, today));
  }
  if (lowStockLevel !== undefined) {
    changes.push(putRecord('medications', { ...records.medication, lowStockLevel }));
  }
  return changes;
}
