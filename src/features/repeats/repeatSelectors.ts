import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { matchRepeat } from './matchRepeat';
import { createRepeatItem, type RepeatSources } from './repeatRow';
import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import type { RootState } from '../../store/types';
import { selectLinkDrafts } from '../importing/linkDraftSelectors';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectExternalDevices, selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { selectCodeChecks } from '../scripts/codeCheckSelectors';
import { selectEntitlement, selectLeadDays } from '../settings/settingsSelectors';

const selectReadOnlyProfileIds = createSelector(
  [selectProfiles, selectEntitlement, selectExternalDevices],
  (profiles, entitlement, externalDevices) =>
    profiles.map(({ id }) => id).filter(id => isProfileReadOnly(id, entitlement, externalDevices)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectRepeatSources = createSelector(
  [
    selectAllSummaries,
    selectLinkDrafts,
    selectCodeChecks,
    selectReadOnlyProfileIds,
    selectLeadDays,
  ],
  (summaries, linkDrafts, codeChecks, readOnlyProfileIds, leadDays): RepeatSources => ({
    summaries,
    linkDrafts,
    codeChecks,
    readOnlyProfileIds,
    leadDays,
  }),
);

/** True if `imported` matches a medication and can be saved without Review. */
export function selectIsMatchedRepeat(
  state: RootState,
  request: LinkRequest,
  imported: ImportedScript,
): boolean {
  const item = createRepeatItem({ ...request, imported }, 0);
  const { kind } = matchRepeat(item, imported, selectRepeatSources(state), selectToday(state));
  return kind === 'update';
}
