import { selectSavedCode } from './linkDraftSelectors';
import { removeLinkDraft } from './linkDraftThunks';
import type { ImportedFields, ImportedScript } from '../../domain/importing/importedScript';
import type { DraftTarget, ScriptLink } from '../../domain/importing/linkDraft';
import { omitAbsentFields } from '../../domain/importing/omitAbsentFields';
import type { UnusableStatus } from '../../domain/importing/page/findUnusableStatus';
import { parseScriptPage } from '../../domain/importing/parseScriptPage';
import { planLinkDrafts } from '../../domain/importing/planLinkDrafts';
import { isPrescriberToken } from '../../domain/importing/scriptToken';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { matchMedication } from '../../domain/medications/matchMedication';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import { ScriptPageError, type ScriptPageErrorCode } from '../../services/ScriptPageService';
import type { Services } from '../../services/Services';
import { TimeoutError, withTimeout } from '../../services/withTimeout';
import type { AppThunk, RootState } from '../../store/types';
import { commitChanges } from '../records/commitChanges';

const CONNECTIVITY_TIMEOUT_MS = 2000;

export type LinkRequest = ScriptLink & DraftTarget;

/** Where there is an `imported`, the user may still continue to Review with it. */
export type LinkProblem =
  | { kind: 'alreadySaved'; savedCode: SavedCode }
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

function getErrorCode(error: unknown): ScriptPageErrorCode {
  if (error instanceof ScriptPageError) {
    return error.code;
  }
  return error instanceof TimeoutError ? 'timeout' : 'network';
}

async function requestPage(
  link: string,
  { connectivity, scriptPages }: Services,
): Promise<{ html: string } | { errorCode: ScriptPageErrorCode }> {
  // When the connection's state is unknown, the request itself decides.
  const isOnline = await withTimeout(connectivity.isOnline(), CONNECTIVITY_TIMEOUT_MS).catch(
    () => true,
  );
  if (!isOnline) {
    return { errorCode: 'network' };
  }
  return withTimeout(scriptPages.fetchPage(link)).then(
    html => ({ html }),
    error => ({ errorCode: getErrorCode(error) }),
  );
}

/** Fetches the page at most once. The draft is saved first, so that no failure loses the link. */
export function importScriptLink(request: LinkRequest): AppThunk<Promise<LinkImportResult>> {
  return async (dispatch, getState, services) => {
    const { link, code } = request;
    const savedCode = selectSavedCode(getState(), code);
    if (savedCode) {
      await dispatch(removeLinkDraft(request));
      return { kind: 'alreadySaved', savedCode };
    }
    await dispatch(
      commitChanges('linkDraftsSaved', (state, context) =>
        planLinkDrafts(state.records, [{ link, code }], request, context),
      ),
    );

    const linkFields = {
      link: link ?? undefined,
      code: code ?? undefined,
      isFirstSupplyPending: code ? isPrescriberToken(code) : undefined,
    };
    if (link === null) {
      return { kind: 'ready', imported: createImportedScript(linkFields) };
    }
    const response = await requestPage(link, services);
    if ('errorCode' in response) {
      return { kind: 'fetchFailed', ...response, imported: createImportedScript(linkFields) };
    }
    const { fields, unusableStatus } = parseScriptPage(response.html, code);
    if (unusableStatus) {
      await dispatch(removeLinkDraft(request));
      // On an existing card, a script saved from an old link would supersede the current one.
      const imported = isNewMedication(getState(), request, fields)
        ? createImportedScript(fields)
        : null;
      return { kind: 'unusable', status: unusableStatus, imported };
    }
    const hasParseFailed = fields.name === undefined;
    return {
      kind: 'ready',
      imported: createImportedScript({ ...linkFields, ...fields }, hasParseFailed),
    };
  };
}
