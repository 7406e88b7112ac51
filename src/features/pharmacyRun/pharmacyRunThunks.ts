import { formatSharedList } from './describePharmacyRun';
import { type CounterDraft, planCounterDraft } from '../../domain/pharmacyRun/counterDraft';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { i18n } from '../../shared/i18n/i18n';
import type { AppThunk } from '../../store/types';
import { waitForShareSheet } from '../data/waitForShareSheet';
import { requireSummary } from '../medications/medicationSelectors';
import { selectProfiles } from '../profiles/profileSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectToday } from '../session/sessionSelectors';

export function recordPharmacyRun(drafts: readonly CounterDraft[]): CommitThunk {
  return commitChanges('pharmacyRunRecorded', (state, context) =>
    drafts.flatMap(draft =>
      planCounterDraft(requireSummary(state, draft.medicationId), draft, context),
    ),
  );
}

export function sharePharmacyRun(items: readonly PharmacyRunItem[]): AppThunk {
  return (dispatch, getState, { shareSheet }) => {
    const text = formatSharedList(items, selectProfiles(getState()), selectToday(getState()));
    return dispatch(waitForShareSheet(shareSheet.shareText(i18n.t('pharmacyRun:title'), text)));
  };
}
