import { type DraftTarget, isSameScript, type ScriptLink } from './linkDraft';
import {
  type ChangeContext,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';

/**
 * Saves one draft per script. A script that already has a draft keeps it, under `target`, unless
 * the user has chosen its profile and `target` names no medication.
 */
export function planLinkDrafts(
  index: RecordIndex,
  scriptLinks: readonly ScriptLink[],
  target: DraftTarget,
  context: ChangeContext,
): RecordChange[] {
  const drafts = listAllRecords(index, 'linkDrafts');
  return scriptLinks.map((scriptLink, linkIndex) => {
    const existingDraft = drafts.find(draft => isSameScript(draft, scriptLink));
    const { profileId, isProfileChosen, medicationId } =
      existingDraft?.isProfileChosen && !target.medicationId ? existingDraft : target;
    return putRecord('linkDrafts', {
      id: existingDraft?.id ?? context.createId(),
      profileId,
      isProfileChosen,
      medicationId,
      link: scriptLink.link ?? existingDraft?.link ?? null,
      code: scriptLink.code,
      // The offset keeps the order of the messages.
      createdAt: existingDraft?.createdAt ?? context.timestamp + linkIndex,
    });
  });
}

/** Deletes the drafts that have the code or the link of `script`. */
export function planLinkDraftRemoval(index: RecordIndex, script: ScriptLink): RecordChange[] {
  return listAllRecords(index, 'linkDrafts')
    .filter(draft => isSameScript(draft, script))
    .map(draft => deleteRecord('linkDrafts', draft.id));
}
