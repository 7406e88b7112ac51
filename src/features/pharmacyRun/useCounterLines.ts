import { useState } from 'react';

import { selectPharmacyRunItems } from './pharmacyRunSelectors';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import {
  type CounterDraft,
  createCounterDraft,
  isDraftRecorded,
} from '../../domain/pharmacyRun/counterDraft';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectIsProfileReadOnly } from '../profiles/profileSelectors';

/** A draft with its medication as it is now, which a sync or a shared link may have changed. */
export type CounterLine = { draft: CounterDraft; summary: MedicationSummary; isRecorded: boolean };

function createDrafts(state: RootState, itemIds: readonly string[]): CounterDraft[] {
  const itemsById = new Map(selectPharmacyRunItems(state).map(item => [item.id, item]));
  return itemIds
    .flatMap(itemId => itemsById.get(itemId) ?? [])
    .map(item =>
      createCounterDraft(item, !selectIsProfileReadOnly(state, item.summary.medication.profileId)),
    );
}

/** Holds the drafts of one visit to the counter. A deleted or archived medication drops out. */
export function useCounterLines(itemIds: readonly string[]) {
  const store = useAppStore();
  const summaries = useAppSelector(selectActiveSummaries);
  const [initialDrafts] = useState(() => createDrafts(store.getState(), itemIds));
  const [drafts, setDrafts] = useState(initialDrafts);

  const summariesById = new Map(summaries.map(summary => [summary.medication.id, summary]));
  const lines = drafts.flatMap((draft): CounterLine[] => {
    const summary = summariesById.get(draft.medicationId);
    return summary ? [{ draft, summary, isRecorded: isDraftRecorded(draft, summary) }] : [];
  });

  function updateDraft(itemId: string, fields: Partial<CounterDraft>) {
    setDrafts(currentDrafts =>
      currentDrafts.map(draft => (draft.itemId === itemId ? { ...draft, ...fields } : draft)),
    );
  }

  return { lines, hasEdits: drafts !== initialDrafts, updateDraft };
}
