import { omit, pick } from 'es-toolkit/object';

import { createReviewValues, type ReviewSources, type ReviewValues } from './reviewValues';
import { pickChangedFields } from '../../domain/collections';

/** These decide which medication matches, so prefilling from that medication must not change them. */
export const MATCHING_FIELDS = ['name', 'ingredient', 'strength', 'prescriber'] as const;

/**
 * Returns the form's values once it is prefilled from `nextSources` instead of `sources`. Edits
 * stay, unless the script gets a new target: a repeat keeps that medication's dose and stock,
 * whatever was typed before. `newMedicationValues` holds what was typed, and returns without a target.
 */
export function refillValues(
  values: ReviewValues,
  sources: ReviewSources,
  nextSources: ReviewSources,
  newMedicationValues: Partial<ReviewValues>,
): ReviewValues {
  const prefilledValues = createReviewValues(nextSources);
  const edits = pickEditedValues(values, sources);
  if (sources.mode === 'edit') {
    // A share or a sync may have given the edited script a code, which saving must not clear.
    const scriptEdits = pickChangedFields(values.script, createReviewValues(sources).script);
    const script = { ...prefilledValues.script, ...scriptEdits };
    return { ...prefilledValues, ...edits, ...(sources.editedScript && { script }) };
  }
  const { summary } = nextSources;
  const matchingValues = pick(values, MATCHING_FIELDS);
  if (!summary) {
    return {
      ...prefilledValues,
      ...omit(newMedicationValues, ['script']),
      ...edits,
      ...matchingValues,
    };
  }
  const hasOwnName =
    !sources.isScriptExpected || Boolean(edits.name ?? sources.imported?.fields.name);
  const isSameTarget = summary.medication.id === sources.summary?.medication.id;
  return {
    ...prefilledValues,
    ...(isSameTarget ? edits : pick(edits, ['script'])),
    // A script without a name of its own takes that of the medication that the user chose.
    ...(hasOwnName ? matchingValues : pick(edits, MATCHING_FIELDS)),
  };
}

export function pickEditedValues(
  values: ReviewValues,
  sources: ReviewSources,
): Partial<ReviewValues> {
  return pickChangedFields(values, createReviewValues(sources));
}
