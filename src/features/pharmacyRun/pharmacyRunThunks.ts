import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { groupBy } from '../../domain/collections';
import { type CounterDraft, planCounterDraft } from '../../domain/pharmacyRun/counterDraft';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { planSnooze } from '../../domain/pharmacyRun/planSnooze';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function recordPharmacyRun(
  drafts: readonly CounterDraft[],
  date: CalendarDate,
): CommitThunk {
  return commitChanges('pharmacyRunRecorded', (state, context) =>
    drafts.flatMap(draft =>
      planCounterDraft(requireSummary(state, draft.medicationId), draft, date, context),
    ),
  );
}

/** A null `resumeDate` resumes the reminders at once. */
export function snoozeItems(
  items: readonly PharmacyRunItem[],
  resumeDate: CalendarDate | null,
): CommitThunk {
  return commitChanges('itemsSnoozed', state =>
    [...groupBy(items, item => item.summary.medication.id)].map(([medicationId, ownItems]) =>
      planSnooze(
        requireSummary(state, medicationId),
        ownItems.map(item => item.owing?.id ?? null),
        resumeDate,
      ),
    ),
  );
}
