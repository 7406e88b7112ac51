import { selectSavedCode } from './linkDraftSelectors';
import { removeLinkDraft } from './linkDraftThunks';
import { readScriptLink } from './readScriptLink';
import {
  type ImportedFields,
  type ImportedScript,
  omitAbsentFields,
  toIncomingScript,
} from '../../domain/importing/importedScript';
import type { DraftTarget, LinkRequest } from '../../domain/importing/linkDraft';
import { planLinkDrafts } from '../../domain/importing/linkDraftChanges';
import { isPrescriberToken } from '../../domain/importing/scriptToken';
import { findRepeatTarget } from '../../domain/medications/findRepeatTarget';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import type { UnusableStatus } from '../../domain/scripts/codeCheck';
import type { ScriptPageErrorCode } from '../../services/ScriptPageService';
import type { AppThunk, RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { commitChanges } from '../records/commitChanges';

/** Where there is an `imported`, the user may still continue to Review with it. */
export type LinkProblem =
  | { kind: 'alreadySaved'; savedCode: SavedCode; errorCode: ScriptPageErrorCode | null }
  | {
      kind: 'unusable';
      status: UnusableStatus;
      fields: ImportedFields;
      imported: ImportedScript | null;
    }
  | { kind: 'fetchFailed'; errorCode: ScriptPageErrorCode; imported: ImportedScript };

export type LinkImportResult = LinkProblem | { kind: 'ready'; imported: ImportedScript };

function createImportedScript(fields: ImportedFields, hasParseFailed = false): ImportedScript {
  return { source: 'link', fields: omitAbsentFields(fields), hasParseFailed };
}

function isNewMedication(state: RootState, target: DraftTarget, fields: ImportedFields): boolean {
  const { candidate } = findRepeatTarget(
    selectAllSummaries(state),
    toIncomingScript(fields),
    target,
  );
  return fields.name !== undefined && candidate === null;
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
      // An old link provides no new fields for a medication that is already saved.
      const imported = isNewMedication(getState(), request, fields)
        ? createImportedScript(fields)
        : null;
      return { kind: 'unusable', status: unusableStatus, fields, imported };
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
