import type { ExportDocument } from './ExportDocument';
import { renderChartHtml } from './renderChartHtml';
import { renderTablesHtml } from './renderTablesHtml';
import type { AppThunk, RootState } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { shareFiles } from '../sharing/shareFiles';

/** Uses the profile's position, because its name may not be unique or valid in a file name. */
function selectPdfFileName(state: RootState, fileTitle: string, profileId: string): string {
  const profileIndex = selectProfiles(state).findIndex(profile => profile.id === profileId);
  const suffix = profileIndex > 0 ? `-person-${profileIndex + 1}` : '';
  return `${fileTitle}-${selectToday(state)}${suffix}.pdf`;
}

/** Writes `document` to the export directory and resolves with its path. */
export function createDocumentPdf(
  document: ExportDocument,
  profileId: string,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { pdf }) => {
    const fileName = selectPdfFileName(getState(), document.fileTitle, profileId);
    return withTimeout(
      document.kind === 'chart'
        ? pdf.createPdf(renderChartHtml(document), fileName, 'landscape')
        : pdf.createPdf(renderTablesHtml(document), fileName, 'portrait'),
    );
  };
}

export function shareDocumentPdf(document: ExportDocument, profileId: string): AppThunk {
  return async dispatch => {
    const path = await dispatch(createDocumentPdf(document, profileId));
    void dispatch(shareFiles(document.title, [path]));
  };
}
