import { createSelector } from '@reduxjs/toolkit';

import { listPharmacyRunItems, planPharmacyRun } from '../../domain/pharmacyRun/planPharmacyRun';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectToday } from '../session/sessionSelectors';

export const selectPharmacyRunItems = createSelector([selectActiveSummaries], listPharmacyRunItems);

export const selectPharmacyRun = createSelector(
  [selectPharmacyRunItems, selectToday],
  planPharmacyRun,
);
