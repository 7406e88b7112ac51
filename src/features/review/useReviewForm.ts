import { cloneDeep } from 'es-toolkit/object';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';

import { MATCHING_FIELDS, pickEditedValues, refillValues } from './refillValues';
import { createReviewSchema, type ReviewContext } from './reviewSchema';
import {
  createReviewValues,
  isStrengthMissing,
  type ReviewSources,
  type ReviewValues,
} from './reviewValues';
import { useRepeatTarget } from './useRepeatTarget';
import { pickChangedFields } from '../../domain/collections';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findActiveScript } from '../../domain/scripts/scriptQueries';
import { useServices } from '../../services/useServices';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import type { ReviewParams, ReviewTarget } from '../../shared/navigation/routes';
import { createId } from '../../storage/createId';
import { useAppSelector } from '../../store/hooks';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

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

/** What is typed is for one profile, but an imported script may be for any. */
function getOrigin(params: ReviewParams, profileId: string): ReviewTarget {
  const { medicationId } = params;
  return params.mode === 'add'
    ? {
        profileId: params.profileId ?? profileId,
        medicationId,
        isProfileChosen: !params.imported || params.isProfileChosen,
        declinedMedicationIds: params.declinedMedicationIds,
      }
    : { profileId, medicationId, isProfileChosen: true };
}

/** `isSaving` suspends matching and prefilling, so that the form does not react to its own write. */
export function useReviewForm(params: ReviewParams, isSaving: boolean, template?: Medication) {
  const { random } = useServices();
  const today = useAppSelector(selectToday);
  const allSummaries = useAppSelector(
    selectAllSummaries,
    (previous, next) => isSaving || previous === next,
  );
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const findSummary = (medicationId: string | undefined) =>
    allSummaries.find(summary => summary.medication.id === medicationId) ?? null;

  // A field counts as edited when it differs from what these sources prefill.
  const [sources, setSources] = useState<ReviewSources>(() => ({
    ...createInitialSources(params, findSummary(params.medicationId)),
    template,
  }));
  const [newMedicationValues, setNewMedicationValues] = useState<Partial<ReviewValues>>({});
  const [newMedicationId] = useState(() => createId(random));

  const form = useForm<ReviewValues, unknown, MedicationDraft>({
    defaultValues: createReviewValues(sources),
    resolver: createDependentResolver((values: ReviewValues) =>
      createReviewSchema(values, context),
    ),
  });
  useRevalidation(form);

  const [name, ingredient, strength, prescriber, dosageForm] = useWatch({
    control: form.control,
    name: [...MATCHING_FIELDS, 'dosageForm'],
  });
  // Tablet is preselected, so it does not show that the user means tablets.
  const typedForm = dosageForm.form === 'tablet' ? undefined : dosageForm.form;
  const target = useRepeatTarget(
    params.mode === 'add' && !isStrengthMissing({ name, strength }, sources) ? allSummaries : [],
    { form: typedForm, ...sources.imported?.fields, name, ingredient, strength, prescriber },
    getOrigin(params, sources.summary?.medication.profileId ?? activeProfileId),
  );
  const { profileId } = target;
  const context: ReviewContext = { ...sources, newMedicationId, profileId, today, allSummaries };

  const prefillFromSummary = useEffectEvent((summary: MedicationSummary | null) => {
    if (summary === sources.summary || (sources.mode === 'edit' && !summary)) {
      return;
    }
    // The form changes its values in place.
    const values = cloneDeep(form.getValues());
    const edits = pickEditedValues(values, sources);
    // Edits of a script stay with it. Otherwise the form moves on to a script that replaced it.
    const editedScript =
      params.mode === 'edit' && !edits.script
        ? createInitialSources(params, summary).editedScript
        : (summary?.scripts.find(({ id }) => id === sources.editedScript?.id) ??
          sources.editedScript);
    const nextSources = { ...sources, summary, editedScript };
    const nextValues = refillValues(values, sources, nextSources, newMedicationValues);
    for (const [field, value] of Object.entries(pickChangedFields(nextValues, values))) {
      form.setValue(field as keyof ReviewValues, value);
    }
    if (!sources.summary) {
      setNewMedicationValues(edits);
    }
    setSources(nextSources);
  });
  const updatedSummary = target.decision === 'update' ? (target.candidate?.summary ?? null) : null;
  // The summary also changes at midnight and after a sync, whose edits saving must not revert.
  const currentSummary = params.mode === 'edit' ? findSummary(params.medicationId) : updatedSummary;
  useEffect(() => {
    prefillFromSummary(currentSummary);
  }, [currentSummary]);

  return { form, context, target, newMedicationValues };
}

/** For the sections of Review, which render inside its `FormProvider`. */
export const useReviewFormContext = useFormContext<ReviewValues, unknown, MedicationDraft>;
