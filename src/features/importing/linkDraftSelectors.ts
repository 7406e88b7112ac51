import { createSelector } from '@reduxjs/toolkit';

import { findSavedCode, type SavedCode } from '../../domain/medications/findSavedCode';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';

/** One profile's drafts, oldest first. */
export const selectLinkDrafts = createSelector(
  (state: RootState, profileId: string) => listOwnedRecords(state.records, 'linkDrafts', profileId),
  drafts => [...drafts].sort((left, right) => left.createdAt - right.createdAt),
);

export function selectSavedCode(
  state: RootState,
  code: string | null | undefined,
): SavedCode | null {
  return code ? findSavedCode(selectAllSummaries(state), code) : null;
}
