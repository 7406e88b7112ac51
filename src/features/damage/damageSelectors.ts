import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';

import { listForecastChecks, listPendingChecks } from '../../domain/damage/damageReport';
import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectActiveSummaries } from '../medications/medicationSelectors';

export const selectDamageReports = createSelector(
  [
    (state: RootState) => listOwnedRecords(state.records, 'damageReports', ROOT_OWNER_ID),
    (state: RootState) => listOwnedRecords(state.records, 'localDamageReports', ROOT_OWNER_ID),
  ],
  (syncedReports, localReports) => [...syncedReports, ...localReports],
);

/** The tables of the damaged rows that concern no medication. */
export const selectNoticeTables = createSelector([selectDamageReports], reports =>
  uniq(reports.filter(report => report.pendingChecks.length === 0).map(report => report.table)),
);

/** The unarchived medications of every profile whose forecast may be wrong. */
export const selectUncheckedMedications = createSelector(
  [selectActiveSummaries, selectDamageReports],
  (summaries, reports) =>
    summaries
      .map(({ medication }) => ({
        medication,
        checkKinds: listForecastChecks(reports, medication.id),
      }))
      .filter(({ checkKinds }) => checkKinds.length > 0),
);

export function selectIsCodeUnconfirmed(state: RootState, medicationId: string): boolean {
  return listPendingChecks(selectDamageReports(state), medicationId).includes('code');
}
