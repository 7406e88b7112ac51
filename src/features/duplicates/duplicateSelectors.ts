import { createSelector } from '@reduxjs/toolkit';

import { listDuplicatePairs } from '../../domain/duplicates/listDuplicatePairs';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectActiveProfileId } from '../profiles/profileSelectors';

/** The duplicates of the active profile that the user has yet to decide on. */
export const selectDuplicatePairs = createSelector(
  [
    (state: RootState) =>
      listOwnedRecords(state.records, 'medications', selectActiveProfileId(state)),
  ],
  listDuplicatePairs,
);
