import { compact } from 'es-toolkit/array';

import { selectLinkDrafts, selectSavedCode } from './linkDraftSelectors';
import { scriptLinksInput } from './scriptLinksInput';
import { isSameScript, type LinkDraft, type ScriptLink } from '../../domain/importing/linkDraft';
import { planLinkDraftRemoval, planLinkDrafts } from '../../domain/importing/linkDraftChanges';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { putRecord } from '../../domain/records/recordChange';
import { isUnusableStatus, type UnusableStatus } from '../../domain/scripts/codeCheck';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectCodeCheck } from '../scripts/codeCheckSelectors';

function describeSavedCodes(savedCodes: readonly SavedCode[]): string | undefined {
  const [savedCode] = savedCodes;
  return (
    savedCode &&
    i18n.t('importing:drafts.skipped', {
      count: savedCodes.length,
      name: formatMedicationName(savedCode.medication),
      state: i18n.t(`scriptStates.${savedCode.state}`).toLowerCase(),
    })
  );
}

function selectUnusableStatus(state: RootState, { code }: ScriptLink): UnusableStatus | null {
  const status = selectCodeCheck(state, code)?.status;
  return isUnusableStatus(status) ? status : null;
}

function describeUnusableCodes(
  statuses: readonly UnusableStatus[],
  linkCount: number,
): string | undefined {
  const [status] = statuses;
  if (!status) {
    return undefined;
  }
  return linkCount === 1
    ? i18n.t(`scripts:check.statuses.${status}`)
    : i18n.t('importing:drafts.unusable', { count: statuses.length });
}

/** Saves a draft of each script whose code is neither saved nor unusable, and resolves with the drafts. */
export function queueScriptLinks(
  scriptLinks: readonly ScriptLink[],
  profileId: string,
): AppThunk<Promise<LinkDraft[]>> {
  return async (dispatch, getState) => {
    const savedCodes = scriptLinks.map(({ code }) => selectSavedCode(getState(), code));
    const unsavedLinks = scriptLinks.filter((_, index) => savedCodes[index] === null);
    const statuses = unsavedLinks.map(link => selectUnusableStatus(getState(), link));
    const newLinks = unsavedLinks.filter((_, index) => statuses[index] === null);
    await dispatch(
      commitChanges('linkDraftsSaved', (state, context) =>
        planLinkDrafts(state.records, newLinks, { profileId }, context),
      ),
    );
    const unusableMessage = describeUnusableCodes(compact(statuses), scriptLinks.length);
    const message = compact([describeSavedCodes(compact(savedCodes)), unusableMessage]).join(' ');
    if (message) {
      dispatch(toastShown({ message, isError: unusableMessage !== undefined }));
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
