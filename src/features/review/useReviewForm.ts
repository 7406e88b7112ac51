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

/** These fields decide which medication matches, so prefilling from that medication must not change them. */
const MATCHING_FIELDS = ['name', 'strength', 'prescriber', 'ingredient'] as const;

function createInitialSources(
  params: ReviewParams,
  summary: MedicationSummary | null,
): ReviewSources {
  if (params.mode === 'add') {
    const imported = params.imported ?? null;
    return {
      mode: 'add',
      summary,
      imported,
      editedScript: null,
      isScriptExpected: imported !== null || summary !== null,
    };
  }
  const scripts = summary?.scripts ?? [];
  const editedScript =
    scripts.find(script => script.id === params.scriptId) ?? findActiveScript(scripts);
  return { mode: 'edit', summary, imported: null, editedScript, isScriptExpected: false };
}

/** `isSaving` suspends prefilling, so that the form does not react to its own write. */
export function useReviewForm(params: ReviewParams, isSaving: boolean) {
  const { random } = useServices();
  const today = useAppSelector(selectToday);
  const allSummaries = useAppSelector(selectAllSummaries);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const findSummary = (medicationId: string | undefined) =>
    allSummaries.find(summary => summary.medication.id === medicationId) ?? null;

  // A field counts as edited when it differs from what these sources prefill.
  const [sources, setSources] = useState(() =>
    createInitialSources(params, findSummary(params.medicationId)),
  );
  const [profileId] = useState(sources.summary?.medication.profileId ?? activeProfileId);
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

  /** Prefills from `summary` each field or section that the user has not edited. */
  const prefillFromSummary = useEffectEvent((summary: MedicationSummary | null) => {
    const isEdit = sources.mode === 'edit';
    if (summary === sources.summary || (isEdit && !summary)) {
      return;
    }
    const editedScript =
      summary?.scripts.find(script => script.id === sources.editedScript?.id) ??
      sources.editedScript;
    const nextSources = { ...sources, summary, editedScript };
    const previousValues = createReviewValues(sources);
    const nextValues = createReviewValues(nextSources);
    for (const field of Object.keys(nextValues) as (keyof ReviewValues)[]) {
      const isMatchingField =
        !isEdit && MATCHING_FIELDS.some(matchingField => matchingField === field);
      if (!isMatchingField && areValuesEqual(form.getValues(field), previousValues[field])) {
        form.setValue(field, nextValues[field]);
      }
    }
    setSources(nextSources);
  });
  const updatedId = target.decision === 'update' ? target.candidate?.id : undefined;
  // The summary also changes at midnight and after a sync, whose edits saving must not revert.
  const currentSummary = findSummary(params.mode === 'edit' ? params.medicationId : updatedId);
  useEffect(() => {
    if (!isSaving) {
      prefillFromSummary(currentSummary);
    }
  }, [currentSummary, isSaving]);

  return { form, context, target, candidates };
}

/** For the sections of Review, which render inside its `FormProvider`. */
export const useReviewFormContext = useFormContext<ReviewValues, unknown, MedicationDraft>;
