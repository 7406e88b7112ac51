import { selectLinkDrafts, selectSavedCode } from './linkDraftSelectors';
import { scriptLinksInput } from './scriptLinksInput';
import { isSameScript, type LinkDraft, type ScriptLink } from '../../domain/importing/linkDraft';
import { planLinkDraftRemoval } from '../../domain/importing/planLinkDraftRemoval';
import { planLinkDrafts } from '../../domain/importing/planLinkDrafts';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { putRecord } from '../../domain/records/recordChange';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/logError';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

function describeSkippedCodes({ medication, state }: SavedCode, count: number): string {
  return i18n.t('importing:drafts.skipped', {
    count,
    name: formatMedicationName(medication),
    state: i18n.t(`scriptStates.${state}`).toLowerCase(),
  });
}

/** Saves a draft of each script that is not on a medication yet, and resolves with the drafts. */
export function queueScriptLinks(
  scriptLinks: readonly ScriptLink[],
  profileId: string,
): AppThunk<Promise<LinkDraft[]>> {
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
    return selectLinkDrafts(getState()).filter(draft =>
      newLinks.some(link => isSameScript(draft, link)),
    );
  };
}

/** Queues the scripts of pasted or shared `text`, or says in a toast why it has none. */
export function queueLinksInText(text: string): AppThunk<Promise<LinkDraft[]>> {
  return (dispatch, getState) => {
    const { data: scriptLinks = [], error } = scriptLinksInput.safeParse(text);
    error?.issues.forEach(({ message }) => dispatch(toastShown({ message, isError: true })));
    return dispatch(queueScriptLinks(scriptLinks, selectActiveProfileId(getState())));
  };
}

export function queueClipboardLinks(): AppThunk<Promise<LinkDraft[]>> {
  return async (dispatch, _getState, { clipboard }) => {
    // iOS asks the user before it lets an app paste, so this call has no timeout.
    const text = await clipboard.readText().catch(error => {
      dispatch(logError('readClipboard', error));
      return null;
    });
    if (!text?.trim()) {
      const errorKey = text === null ? 'clipboardFailed' : 'clipboardEmpty';
      const message = i18n.t(`importing:link.errors.${errorKey}`);
      dispatch(toastShown({ message, isError: true }));
      return [];
    }
    return dispatch(queueLinksInText(text));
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
