import { deleteRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';
import type { ScriptDetails } from '../scripts/script';

/** Deletes the drafts that saving `script` completes. */
export function planLinkDraftRemoval(
  index: RecordIndex,
  { code, link }: ScriptDetails,
): RecordChange[] {
  return listAllRecords(index, 'linkDrafts')
    .filter(
      draft => (code !== null && draft.code === code) || (link !== null && draft.link === link),
    )
    .map(draft => deleteRecord('linkDrafts', draft.id));
}
