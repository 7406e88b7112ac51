import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';

import { createReviewSchema, type ReviewContext } from './reviewSchema';
import {
  areValuesEqual,
  createReviewValues,
  type ReviewSources,
  type ReviewValues,
} from './reviewValues';
import { useRepeatTarget } from './useRepeatTarget';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findActiveScript } from '../../domain/scripts/scriptQueries';
import { createId } from '../../services/createId';
import { useServices } from '../../services/useServices';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import type { ReviewParams } from '../../shared/navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { selectToday } from '../session/sessionSelectors';

/** These fields decide which card matches, so prefilling from that card must not change them. */
const MATCHING_FIELDS = ['name', 'strength', 'prescriber'] as const;

function createInitialSources(params: ReviewParams, card: MedicationSummary | null): ReviewSources {
  if (params.mode === 'add') {
    const imported = params.imported ?? null;
    return {
      mode: 'add',
      card,
      imported,
      editedScript: null,
      isScriptExpected: imported !== null || card !== null,
    };
  }
  const scripts = card?.scripts ?? [];
  const editedScript =
    scripts.find(script => script.id === params.scriptId) ?? findActiveScript(scripts);
  return { mode: 'edit', card, imported: null, editedScript, isScriptExpected: false };
}

export function useReviewForm(params: ReviewParams) {
  const { random } = useServices();
  const today = useAppSelector(selectToday);
  const allSummaries = useAppSelector(selectAllSummaries);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const findSummary = (medicationId: string | undefined) =>
    allSummaries.find(summary => summary.medication.id === medicationId) ?? null;

  // The sources are a snapshot, so that midnight or a sync does not make an untouched field look edited.
  const [sources, setSources] = useState(() =>
    createInitialSources(params, findSummary(params.medicationId)),
  );
  const [profileId] = useState(sources.card?.medication.profileId ?? activeProfileId);
  const [newMedicationId] = useState(() => createId(random));
  const context: ReviewContext = { ...sources, newMedicationId, profileId, today, allSummaries };

  const form = useForm({
    defaultValues: createReviewValues(sources),
    resolver: createDependentResolver((values: ReviewValues) =>
      createReviewSchema(values, context),
    ),
  });
  useRevalidation(form);

  const [name, strength, prescriber] = useWatch({ control: form.control, name: MATCHING_FIELDS });
  const candidates =
    params.mode === 'add'
      ? allSummaries
          .map(summary => summary.medication)
          .filter(medication => medication.profileId === profileId)
      : [];
  const target = useRepeatTarget(candidates, { name, strength, prescriber }, params.medicationId);

  /** Prefills from `medicationId` each field or section that the user has not edited. */
  const switchCard = useEffectEvent((medicationId: string | undefined) => {
    if (sources.mode === 'edit' || medicationId === sources.card?.medication.id) {
      return;
    }
    const nextSources = { ...sources, card: findSummary(medicationId) };
    const previousValues = createReviewValues(sources);
    const nextValues = createReviewValues(nextSources);
    for (const field of Object.keys(nextValues) as (keyof ReviewValues)[]) {
      const isMatchingField = MATCHING_FIELDS.some(matchingField => matchingField === field);
      if (!isMatchingField && areValuesEqual(form.getValues(field), previousValues[field])) {
        form.setValue(field, nextValues[field]);
      }
    }
    setSources(nextSources);
  });
  const updatedId = target.decision === 'update' ? target.candidate?.id : undefined;
  useEffect(() => switchCard(updatedId), [updatedId]);

  return { form, context, target, candidates };
}

/** For the sections of Review, which render inside its `FormProvider`. */
export const useReviewFormContext = useFormContext<ReviewValues, unknown, MedicationDraft>;
