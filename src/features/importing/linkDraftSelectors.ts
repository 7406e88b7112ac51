import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit/array';
import { shallowEqual } from 'react-redux';

import { findSavedCode, type SavedCode } from '../../domain/medications/findSavedCode';
import { listAllRecords } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';

/** The drafts of every profile, oldest first. */
export const selectLinkDrafts = createSelector(
  (state: RootState) => state.records,
  index => sortBy(listAllRecords(index, 'linkDrafts'), ['createdAt']),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectSavedCode(
  state: RootState,
  code: string | null | undefined,
): SavedCode | null {
  return code ? findSavedCode(selectAllSummaries(state), code) : null;
}
