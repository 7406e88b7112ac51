import { createSelector } from '@reduxjs/toolkit';

import type { Box } from '../../domain/box/box';
import { type BoxModel, buildBoxModel } from '../../domain/box/boxModel';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import { RuleError } from '../../domain/RuleError';
import type { RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

export function selectBox(state: RootState, profileId: string): Box | null {
  return listOwnedRecords(state.records, 'boxes', profileId)[0] ?? null;
}

export const selectFills = (state: RootState, profileId: string) =>
  listOwnedRecords(state.records, 'fills', profileId);

export const selectBoxModel = createSelector(
  [selectBox, selectFills, (state: RootState) => selectAllSummaries(state), selectToday],
  (box, fills, summaries, today) => {
    if (!box) {
      return null;
    }
    const ownSummaries = summaries.filter(
      ({ medication }) => medication.profileId === box.profileId,
    );
    return buildBoxModel(box, fills, ownSummaries, today);
  },
);

export const selectActiveBoxModel = (state: RootState) =>
  selectBoxModel(state, selectActiveProfileId(state));

/** For thunks. Throws if the box was removed, for example by a sync, while its screen was open. */
export function requireBoxModel(state: RootState, profileId: string): BoxModel {
  const model = selectBoxModel(state, profileId);
  if (!model) {
    throw new RuleError('recordMissing', `profile ${profileId} has no box`);
  }
  return model;
}
