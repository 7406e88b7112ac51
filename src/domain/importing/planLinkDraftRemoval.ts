import { isSameScript, type ScriptLink } from './linkDraft';
import { deleteRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';

/** Deletes the drafts that have the code or the link of `script`. */
export function planLinkDraftRemoval(index: RecordIndex, script: ScriptLink): RecordChange[] {
  return listAllRecords(index, 'linkDrafts')
    .filter(draft => isSameScript(draft, script))
    .map(draft => deleteRecord('linkDrafts', draft.id));
}
