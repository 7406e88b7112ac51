import { describeGpSummary } from './describeGpSummary';
import { selectVisit } from './visitSelectors';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Profile } from '../../domain/profiles/profile';
import { getAppointmentId } from '../../domain/records/derivedIds';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import type { AppThunk } from '../../store/types';
import { createDocumentPdf } from '../documents/documentThunks';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** A null `date` clears the appointment. */
export function setAppointmentDate(profileId: string, date: CalendarDate | null): CommitThunk {
  const id = getAppointmentId(profileId);
  return commitChanges('appointmentSet', () => [
    date ? putRecord('appointments', { id, profileId, date }) : deleteRecord('appointments', id),
  ]);
}

/** Writes one profile's GP summary to the export directory and resolves with its path. */
export function createSummaryPdf(profile: Profile): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const document = describeGpSummary(profile, selectVisit(getState(), profile.id));
    return dispatch(createDocumentPdf(document, profile.id));
  };
}
