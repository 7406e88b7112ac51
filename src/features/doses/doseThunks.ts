import { planCourseStandby } from '../../domain/schedules/finishedCourse';
import { type DoseDraft, planDoseSave } from '../../domain/schedules/planDoseSave';
import type { Schedule } from '../../domain/schedules/schedule';
import { planScheduleRemoval } from '../../domain/schedules/scheduleChanges';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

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
