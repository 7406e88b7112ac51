import { listOwnedRecords } from '../../domain/records/recordIndex';
import { isPauseReviewDue } from '../../domain/schedules/pauseReview';
import type { RootState } from '../../store/types';
import { selectActiveProfileId, selectIsActiveProfileReadOnly } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

export function selectIsPauseReviewDue(state: RootState): boolean {
  const pauses = listOwnedRecords(state.records, 'pauses', selectActiveProfileId(state));
  return !selectIsActiveProfileReadOnly(state) && isPauseReviewDue(pauses, selectToday(state));
}
