import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationRecords } from '../../domain/medications/medicationRecords';
import type { Quantity } from '../../domain/quantity/quantity';
import { putRecord, type RecordChange } from '../../domain/records/recordChange';
import { planCourseStandby } from '../../domain/schedules/finishedCourse';
import type { Schedule } from '../../domain/schedules/schedule';
import {
  type DoseChange,
  planDoseChange,
  planScheduleCorrection,
  planScheduleRemoval,
} from '../../domain/schedules/scheduleChanges';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export type DoseDraft = {
  medicationId: string;
  change: DoseChange;
  /** The schedule that `change` corrects. Without it, `change` is a new one. */
  scheduleId?: string;
  /** Without it, the medication keeps its level. */
  lowStockLevel?: Quantity | null;
};

export function planDoseSave(
  records: MedicationRecords,
  { medicationId, change, scheduleId, lowStockLevel }: DoseDraft,
  today: CalendarDate,
): RecordChange[] {
  const changes = scheduleId
    ? planScheduleCorrection(records.schedules, scheduleId, change)
    : planDoseChange(medicationId, records, change, today);
  return lowStockLevel === undefined
    ? changes
    : [...changes, putRecord('medications', { ...records.medication, lowStockLevel })];
}

export function saveDose(draft: DoseDraft): CommitThunk {
  return commitChanges('doseSaved', (state, { today }) =>
    planDoseSave(requireSummary(state, draft.medicationId).records, draft, today),
  );
}

export function removeSchedule({ id, medicationId }: Schedule): CommitThunk {
  return commitChanges('scheduleRemoved', state =>
    planScheduleRemoval(requireSummary(state, medicationId).records.schedules, id),
  );
}

export function declineNewCourse(medicationId: string): CommitThunk {
  return commitChanges('newCourseDeclined', state =>
    planCourseStandby(requireSummary(state, medicationId).records),
  );
}
