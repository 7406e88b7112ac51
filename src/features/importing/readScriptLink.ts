import type { ScriptLink } from '../../domain/importing/linkDraft';
import {
  parseScriptPage,
  pickMedicationFields,
  type ScriptPage,
} from '../../domain/importing/parseScriptPage';
import { isUnusableStatus } from '../../domain/scripts/codeCheck';
import { ScriptPageError, type ScriptPageErrorCode } from '../../services/ScriptPageService';
import type { AppThunk } from '../../store/types';
import { TimeoutError, withTimeout } from '../../utils/withTimeout';
import { logError, withFallback } from '../errorLog/errorLogThunks';
import { selectCodeCheck } from '../scripts/codeCheckSelectors';
import { recordCodeCheck } from '../scripts/scriptThunks';

const CONNECTIVITY_TIMEOUT_MS = 2000;

export type LinkReading = Omit<ScriptPage, 'availability'> & {
  errorCode: ScriptPageErrorCode | null;
};

type PageResponse = { html?: string; errorCode?: ScriptPageErrorCode | null };

function getErrorCode(error: unknown): ScriptPageErrorCode {
  if (error instanceof ScriptPageError) {
    return error.code;
  }
  return error instanceof TimeoutError ? 'timeout' : 'network';
}

function requestPage(link: string): AppThunk<Promise<PageResponse>> {
  return async (dispatch, _getState, { connectivity, scriptPages }) => {
    // When the connection's state is unknown, the request itself decides.
    const isOnline = await dispatch(
      withFallback(
        'checkConnectivity',
        withTimeout(connectivity.isOnline(), CONNECTIVITY_TIMEOUT_MS),
        true,
      ),
    );
    if (!isOnline) {
      return { errorCode: 'network' };
    }
    return withTimeout(scriptPages.fetchPage(link)).then(
      html => ({ html }),
      error => {
        dispatch(logError('fetchScriptPage', error));
        return { errorCode: getErrorCode(error) };
      },
    );
  };
}

/**
 * The only caller of eRx. It fetches `link` once and stores the status of its code. The resulting
 * `unusableStatus` is the stored one, so it also holds offline and for a bare token.
 */
export function readScriptLink({
  link,
  code: linkCode,
}: ScriptLink): AppThunk<Promise<LinkReading>> {
  return async (dispatch, getState) => {
    const { html, errorCode = null }: PageResponse = link ? await dispatch(requestPage(link)) : {};
    const page = html === undefined ? null : parseScriptPage(html, linkCode);
    const code = page?.code ?? linkCode;
    if (code && page) {
      await dispatch(recordCodeCheck(code, page.unusableStatus ?? page.availability));
    } else if (code && errorCode === 'httpStatus') {
      await dispatch(recordCodeCheck(code, 'refused'));
    }
    const status = page?.unusableStatus ?? selectCodeCheck(getState(), code)?.status;
    const unusableStatus = isUnusableStatus(status) ? status : null;
    const fields = page?.fields ?? {};
    return {
      code,
      fields: unusableStatus ? pickMedicationFields(fields) : fields,
      unusableStatus,
      errorCode,
    };
  };
}
