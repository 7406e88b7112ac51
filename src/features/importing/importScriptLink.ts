import { selectSavedCode } from './linkDraftSelectors';
import { removeLinkDraft } from './linkDraftThunks';
import { readScriptLink } from './readScriptLink';
import type { ImportedFields, ImportedScript } from '../../domain/importing/importedScript';
import type { DraftTarget, ScriptLink } from '../../domain/importing/linkDraft';
import { omitAbsentFields } from '../../domain/importing/omitAbsentFields';
import { planLinkDrafts } from '../../domain/importing/planLinkDrafts';
import { isPrescriberToken } from '../../domain/importing/scriptToken';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { matchMedication } from '../../domain/medications/matchMedication';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import type { UnusableStatus } from '../../domain/scripts/codeCheck';
import type { ScriptPageErrorCode } from '../../services/ScriptPageService';
import type { AppThunk, RootState } from '../../store/types';
import { commitChanges } from '../records/commitChanges';

export type LinkRequest = ScriptLink & DraftTarget;

/** Where there is an `imported`, the user may still continue to Review with it. */
export type LinkProblem =
  | { kind: 'alreadySaved'; savedCode: SavedCode; errorCode: ScriptPageErrorCode | null }
  | { kind: 'unusable'; status: UnusableStatus; imported: ImportedScript | null }
  | { kind: 'fetchFailed'; errorCode: ScriptPageErrorCode; imported: ImportedScript };

type LinkImportResult = LinkProblem | { kind: 'ready'; imported: ImportedScript };

function createImportedScript(fields: ImportedFields, hasParseFailed = false): ImportedScript {
  return { source: 'link', fields: omitAbsentFields(fields), hasParseFailed };
}

function isNewMedication(
  state: RootState,
  target: DraftTarget,
  { name, strength = '', prescriber = '' }: ImportedFields,
): boolean {
  if (name === undefined || target.medicationId !== undefined) {
    return false;
  }
  const medications = listOwnedRecords(state.records, 'medications', target.profileId);
  return matchMedication(medications, { name, strength, prescriber }) === null;
}

/** Fetches the page at most once. The draft is saved first, so that no failure loses the link. */
export function importScriptLink(request: LinkRequest): AppThunk<Promise<LinkImportResult>> {
  return async (dispatch, getState) => {
    const { link } = request;
    if (!selectSavedCode(getState(), request.code)) {
      await dispatch(
        commitChanges('linkDraftsSaved', (state, context) =>
          planLinkDrafts(state.records, [{ link, code: request.code }], request, context),
        ),
      );
    }
    const { code, fields, unusableStatus, errorCode } = await dispatch(readScriptLink(request));

    const savedCode = selectSavedCode(getState(), code);
    if (savedCode) {
      await dispatch(removeLinkDraft(request));
      return { kind: 'alreadySaved', savedCode, errorCode };
    }
    if (unusableStatus) {
      await dispatch(removeLinkDraft(request));
      // An old link has nothing to add to a medication that is already saved.
      const imported = isNewMedication(getState(), request, fields)
        ? createImportedScript(fields)
        : null;
      return { kind: 'unusable', status: unusableStatus, imported };
    }

    const linkFields = {
      link: link ?? undefined,
      code: code ?? undefined,
      isFirstSupplyPending: code ? isPrescriberToken(code) : undefined,
    };
    if (errorCode) {
      return { kind: 'fetchFailed', errorCode, imported: createImportedScript(linkFields) };
    }
    const hasParseFailed = link !== null && fields.name === undefined;
    return {
      kind: 'ready',
      imported: createImportedScript({ ...linkFields, ...fields }, hasParseFailed),
    };
  };
}
