import { selectSavedCode } from './linkDraftSelectors';
import type { LinkDraft, ScriptLink } from '../../domain/importing/linkDraft';
import { planLinkDraftRemoval } from '../../domain/importing/planLinkDraftRemoval';
import { planLinkDrafts } from '../../domain/importing/planLinkDrafts';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { putRecord } from '../../domain/records/recordChange';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

function describeSkippedCodes({ medication, state }: SavedCode, count: number): string {
  return i18n.t('importing:drafts.skipped', {
    count,
    name: formatMedicationName(medication),
    state: i18n.t(`scriptStates.${state}`).toLowerCase(),
  });
}

/** Saves a draft of each script that is not on a medication yet, and resolves with how many that is. */
export function queueScriptLinks(
  scriptLinks: readonly ScriptLink[],
  profileId: string,
): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const savedCodes = scriptLinks.map(({ code }) => selectSavedCode(getState(), code));
    const newLinks = scriptLinks.filter((_, index) => savedCodes[index] === null);
    await dispatch(
      commitChanges('linkDraftsSaved', (state, context) =>
        planLinkDrafts(state.records, newLinks, { profileId }, context),
      ),
    );
    const firstSavedCode = savedCodes.find(savedCode => savedCode !== null);
    if (firstSavedCode) {
      const skippedCount = scriptLinks.length - newLinks.length;
      dispatch(toastShown({ message: describeSkippedCodes(firstSavedCode, skippedCount) }));
    }
    return newLinks.length;
  };
}

export function removeLinkDraft(scriptLink: ScriptLink): CommitThunk {
  return commitChanges('linkDraftRemoved', state =>
    planLinkDraftRemoval(state.records, scriptLink),
  );
}

export function assignLinkDraft(draft: LinkDraft, profileId: string): CommitThunk {
  return commitChanges('linkDraftAssigned', () => [
    putRecord('linkDrafts', { ...draft, profileId, isProfileChosen: true }),
  ]);
}
