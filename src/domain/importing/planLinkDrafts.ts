import { type DraftTarget, isSameScript, type ScriptLink } from './linkDraft';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';

/** Saves one draft per script. A script that already has a draft keeps it, under `target`. */
export function planLinkDrafts(
  index: RecordIndex,
  scriptLinks: readonly ScriptLink[],
  { profileId, medicationId }: DraftTarget,
  context: ChangeContext,
): RecordChange[] {
  const drafts = listAllRecords(index, 'linkDrafts');
  return scriptLinks.map((scriptLink, linkIndex) => {
    const existingDraft = drafts.find(draft => isSameScript(draft, scriptLink));
    return putRecord('linkDrafts', {
      id: existingDraft?.id ?? context.createId(),
      profileId,
      medicationId,
      link: scriptLink.link ?? existingDraft?.link ?? null,
      code: scriptLink.code,
      // The offset keeps the order of the messages.
      createdAt: existingDraft?.createdAt ?? context.timestamp + linkIndex,
    });
  });
}
