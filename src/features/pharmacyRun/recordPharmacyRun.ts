import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type CounterDraft, planCounterDraft } from '../../domain/pharmacyRun/counterDraft';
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
