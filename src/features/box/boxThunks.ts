import { requireBoxModel, selectBox, selectFills } from './boxSelectors';
import type { BoxLayout } from '../../domain/box/box';
import {
  planBoxEmptying,
  planBoxRemoval,
  planBoxSave,
  planFillSkip,
} from '../../domain/box/boxChanges';
import { putRecord } from '../../domain/records/recordChange';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function saveBox(profileId: string, layout: BoxLayout): CommitThunk {
  return commitChanges('boxSaved', (state, { today }) => {
    const box = selectBox(state, profileId);
    return planBoxSave({ profileId, box, fills: selectFills(state, profileId) }, layout, today);
  });
}

/** Leaves the other fields as they are stored, which a sync may have changed under the form. */
export function updateBox(profileId: string, fields: Partial<BoxLayout>): CommitThunk {
  return commitChanges('boxUpdated', (state, { today }) => {
    const { box } = requireBoxModel(state, profileId);
    const fills = selectFills(state, profileId);
    return planBoxSave({ profileId, box, fills }, { ...box, ...fields }, today);
  });
}

export function skipFill(profileId: string): CommitThunk {
  return commitChanges('fillSkipped', state => [planFillSkip(requireBoxModel(state, profileId))]);
}

export function emptyBox(profileId: string): CommitThunk {
  return commitChanges('boxEmptied', state =>
    planBoxEmptying(requireBoxModel(state, profileId), selectFills(state, profileId)),
  );
}

export function removeBox(profileId: string): CommitThunk {
  return commitChanges('boxRemoved', state =>
    planBoxRemoval(requireBoxModel(state, profileId), selectFills(state, profileId)),
  );
}

export function setExcludedFromBox(medicationId: string, isExcludedFromBox: boolean): CommitThunk {
  return commitChanges('boxExclusionChanged', state => [
    putRecord('medications', {
      ...requireSummary(state, medicationId).medication,
      isExcludedFromBox,
    }),
  ]);
}
