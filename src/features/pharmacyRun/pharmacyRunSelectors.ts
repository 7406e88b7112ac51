import { createSelector } from '@reduxjs/toolkit';

import { findCheckLink } from '../../domain/importing/allowedLinks';
import {
  listPharmacyRunItems,
  type PharmacyRunItem,
  planPharmacyRun,
} from '../../domain/pharmacyRun/planPharmacyRun';
import { findUsableScript } from '../../domain/scripts/scriptQueries';
import type { RootState } from '../../store/types';
import { selectIsCodeUnconfirmed } from '../damage/damageSelectors';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

export const selectPharmacyRunItems = createSelector([selectActiveSummaries], listPharmacyRunItems);

export const selectPharmacyRun = createSelector(
  [selectPharmacyRunItems, selectToday],
  planPharmacyRun,
);

/** The eScript links of `items`, by item id. A code that may have been dispensed has none. */
export function selectOrderLinks(
  state: RootState,
  items: readonly PharmacyRunItem[],
): Record<string, string> {
  const entries = items.flatMap(({ id, owing, summary }) => {
    const script = owing ? null : findUsableScript(summary.scripts);
    const link = script && findCheckLink(script);
    return link && !selectIsCodeUnconfirmed(state, summary.medication.id) ? [[id, link]] : [];
  });
  return Object.fromEntries(entries);
}
