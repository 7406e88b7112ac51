import { sortBy } from 'es-toolkit/array';

import { filterByPreference } from '../collections';
import { compareWithMedication, type MedicationComparison } from './matching/compareWithMedication';
import type { Difference } from './matching/listDifferences';
import { parseProduct } from './matching/parseProduct';
import { type MatchFields, matchMedication } from './matchMedication';
import { isActiveMedication } from './medication';
import type { MedicationSummary } from './summarizeMedication';
import type { ImportedFields } from '../importing/importedScript';
import type { DraftTarget } from '../importing/linkDraft';
import { findUsableScript } from '../scripts/scriptQueries';

/** Whether a script updates a medication or creates one. `undecided` means that the user must say. */
export type RepeatDecision = 'update' | 'create' | 'undecided';

export type IncomingScript = MatchFields &
  Pick<ImportedFields, 'expiryDate' | 'isFirstSupplyPending'>;

export type RepeatCandidate = MedicationComparison & {
  summary: MedicationSummary;
  /** It could have the script's ingredient, and has its name, its strength and form, or no code. */
  isLikely: boolean;
};

export type RepeatTarget = {
  /** The medication to update, or to ask about. */
  candidate: RepeatCandidate | null;
  decision: RepeatDecision;
  /** Every medication that was compared, the most likely first. */
  candidates: RepeatCandidate[];
};

export function isMatch({ differences }: RepeatCandidate): boolean {
  return differences.length === 0;
}

export function countProfiles(candidates: readonly RepeatCandidate[]): number {
  return new Set(candidates.map(({ summary }) => summary.medication.profileId)).size;
}

function hasNoDifference({ differences }: MedicationComparison, ...kinds: Difference[]): boolean {
  return !differences.some(difference => kinds.includes(difference));
}

export function isAwaitingCode({ medication, scripts }: MedicationSummary): boolean {
  return medication.isPrescription && scripts.length > 0 && findUsableScript(scripts) === null;
}

function rankCandidates(
  summaries: readonly MedicationSummary[],
  script: IncomingScript,
  origin: DraftTarget,
): RepeatCandidate[] {
  const product = parseProduct(script);
  const hasSameName = (comparison: MedicationComparison) => hasNoDifference(comparison, 'name');
  const hasSameStrengthAndForm = (comparison: MedicationComparison) =>
    hasNoDifference(comparison, 'strength', 'unknownStrength', 'form');
  const candidates = summaries.map(summary => {
    const comparison = compareWithMedication(summary.medication, product);
    const isLikely =
      isActiveMedication(summary.medication) &&
      !comparison.hasOtherIngredient &&
      (hasSameName(comparison) || hasSameStrengthAndForm(comparison) || isAwaitingCode(summary));
    return { ...comparison, summary, isLikely };
  });
  return sortBy(candidates, [
    ({ summary }) => !isActiveMedication(summary.medication),
    candidate => !hasSameName(candidate),
    ({ isLikely }) => !isLikely,
    candidate => !hasSameStrengthAndForm(candidate),
    ({ differences }) => differences.length > 0,
    ({ summary }) => !isAwaitingCode(summary),
    ({ summary }) => summary.medication.profileId !== origin.profileId,
  ]);
}

/** A name or a prescriber cannot tell two people's medications apart, but a script's dates can. */
function listBestMatches(candidates: RepeatCandidate[], script: IncomingScript): RepeatCandidate[] {
  return filterByPreference(candidates.filter(isMatch), [
    ({ summary }) => isActiveMedication(summary.medication),
    ({ summary }) => summary.scripts.some(({ expiryDate }) => expiryDate === script.expiryDate),
  ]);
}

function chooseMatch(
  matches: RepeatCandidate[],
  script: IncomingScript,
  origin: DraftTarget,
): RepeatCandidate | undefined {
  const medications = matches.map(({ summary }) => summary.medication);
  const match = countProfiles(matches) === 1 ? matchMedication(medications, script) : null;
  // An original for what someone else takes may be this person's first script for it.
  const isOwnerCertain =
    match?.medication.profileId === origin.profileId || !script.isFirstSupplyPending;
  return match?.isSamePrescriber && isOwnerCertain
    ? matches.find(({ summary }) => summary.medication === match.medication)
    : undefined;
}

/**
 * Decides which medication `script` updates by default. It looks in every profile, unless the user
 * chose that of `origin`.
 */
export function findRepeatTarget(
  allSummaries: readonly MedicationSummary[],
  script: IncomingScript,
  origin: DraftTarget,
): RepeatTarget {
  const summaries = allSummaries.filter(
    ({ medication }) => !origin.isProfileChosen || medication.profileId === origin.profileId,
  );
  const candidates = rankCandidates(summaries, script, origin);

  const opened = candidates.find(({ summary }) => summary.medication.id === origin.medicationId);
  if (opened) {
    const isSameProduct = opened.differences.every(difference => difference === 'unknownStrength');
    return { candidates, candidate: opened, decision: isSameProduct ? 'update' : 'undecided' };
  }

  const matches = listBestMatches(candidates, script);
  const certainMatch = chooseMatch(matches, script, origin);
  if (certainMatch) {
    return { candidates, candidate: certainMatch, decision: 'update' };
  }
  const candidate =
    matches[0] ??
    candidates.find(other => hasNoDifference(other, 'name', 'strength', 'form')) ??
    null;
  return { candidates, candidate, decision: candidate ? 'undecided' : 'create' };
}
