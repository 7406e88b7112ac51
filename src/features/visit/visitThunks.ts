import { describeGpSummary } from './describeGpSummary';
import { renderSummaryHtml } from './renderSummaryHtml';
import { selectVisit } from './visitSelectors';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Profile } from '../../domain/profiles/profile';
import { getAppointmentId } from '../../domain/records/derivedIds';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import { withTimeout } from '../../services/withTimeout';
import { i18n } from '../../shared/i18n/i18n';
import type { AppThunk, RootState } from '../../store/types';
import { shareFiles } from '../data/shareFiles';
import { selectProfiles } from '../profiles/profileSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectToday } from '../session/sessionSelectors';

/** A null `date` clears the appointment. */
export function setAppointmentDate(profileId: string, date: CalendarDate | null): CommitThunk {
  const id = getAppointmentId(profileId);
  return commitChanges('appointmentSet', () => [
    date ? putRecord('appointments', { id, profileId, date }) : deleteRecord('appointments', id),
  ]);
}

/** Uses the profile's position, because its name may not be unique or valid in a file name. */
function selectPdfFileName(state: RootState, profileId: string): string {
  const profileIndex = selectProfiles(state).findIndex(profile => profile.id === profileId);
  const suffix = profileIndex > 0 ? `-person-${profileIndex + 1}` : '';
  return `Medicine-summary-${selectToday(state)}${suffix}.pdf`;
}

/** Writes one profile's GP summary to the export directory and resolves with its path. */
export function createSummaryPdf(profile: Profile): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { pdf }) => {
    const state = getState();
    const html = renderSummaryHtml(describeGpSummary(profile.name, selectVisit(state, profile.id)));
    return withTimeout(pdf.createPdf(html, selectPdfFileName(state, profile.id)));
  };
}

export function shareSummaryPdf(profile: Profile): AppThunk {
  return async dispatch => {
    const path = await dispatch(createSummaryPdf(profile));
    void dispatch(shareFiles(i18n.t('visit:summary.title'), [path]));
  };
}
