import { sortBy } from 'es-toolkit/array';

import { compareWithMedication, type MedicationComparison } from './matching/compareWithMedication';
import type { Difference } from './matching/listDifferences';
import { parseProduct } from './matching/parseProduct';
import { hasName, hasPrescriber, type MatchFields } from './matchMedication';
import { isActiveMedication } from './medication';
import type { MedicationSummary } from './summarizeMedication';
import type { ImportedFields } from '../importing/importedScript';
import { findUsableScript } from '../scripts/scriptQueries';

/** Whether a script updates a medication or creates one. `undecided` means that the user must say. */
export type RepeatDecision = 'update' | 'create' | 'undecided';

export type IncomingScript = MatchFields &
  Pick<ImportedFields, 'expiryDate' | 'isFirstSupplyPending'>;

export type RepeatCandidate = MedicationComparison & {
  summary: MedicationSummary;
  /** It has the script's name, has its strength and form, or is waiting for a code. */
  isLikely: boolean;
};

export type RepeatTarget = {
  /** The medication to update, or to ask about. */
  candidate: RepeatCandidate | null;
  decision: RepeatDecision;
  /** Every medication that was compared, the most likely first. */
  candidates: RepeatCandidate[];
};

/** Where the script was added: a profile, and possibly one of its medications. */
type ScriptOrigin = { profileId: string; medicationId?: string };

function hasNoDifference({ differences }: MedicationComparison, ...kinds: Difference[]): boolean {
  return !differences.some(difference => kinds.includes(difference));
}

function isAwaitingCode({ medication, scripts }: MedicationSummary): boolean {
  return medication.isPrescription && scripts.length > 0 && findUsableScript(scripts) === null;
}

function rankCandidates(
  summaries: readonly MedicationSummary[],
  script: IncomingScript,
  origin: ScriptOrigin,
): RepeatCandidate[] {
  const product = parseProduct(script);
  const hasSameName = (comparison: MedicationComparison) => hasNoDifference(comparison, 'name');
  const hasSameStrengthAndForm = (comparison: MedicationComparison) =>
    hasNoDifference(comparison, 'strength', 'unknownStrength', 'form');
  const candidates = summaries.map(summary => {
    const comparison = compareWithMedication(summary.medication, product);
    const isLikely =
      isActiveMedication(summary.medication) &&
      (hasSameName(comparison) || hasSameStrengthAndForm(comparison) || isAwaitingCode(summary));
    return { ...comparison, summary, isLikely };
  });
  return sortBy(candidates, [
    ({ summary }) => !isActiveMedication(summary.medication),
    candidate => !hasSameName(candidate),
    candidate => !hasSameStrengthAndForm(candidate),
    ({ differences }) => differences.length > 0,
    ({ summary }) => !isAwaitingCode(summary),
    ({ summary }) => summary.medication.profileId !== origin.profileId,
  ]);
}

/** Keeps the candidates that satisfy `predicate`, or all of them if none does. */
function narrowCandidates(
  candidates: RepeatCandidate[],
  predicate: (summary: MedicationSummary) => boolean,
): RepeatCandidate[] {
  const remaining = candidates.filter(({ summary }) => predicate(summary));
  return remaining.length > 0 ? remaining : candidates;
}

/** A name or a prescriber cannot tell two people's medications apart, but a script's dates can. */
function listBestMatches(candidates: RepeatCandidate[], script: IncomingScript): RepeatCandidate[] {
  const allMatches = candidates.filter(({ differences }) => differences.length === 0);
  const matches = narrowCandidates(
    narrowCandidates(allMatches, ({ medication }) => isActiveMedication(medication)),
    ({ scripts }) => scripts.some(({ expiryDate }) => expiryDate === script.expiryDate),
  );
  if (new Set(matches.map(({ summary }) => summary.medication.profileId)).size > 1) {
    return matches;
  }
  return narrowCandidates(
    narrowCandidates(matches, ({ medication }) => hasPrescriber(medication, script.prescriber)),
    ({ medication }) => hasName(medication, script.name),
  );
}

/** A new script for a medication that someone else takes may be this person's first. */
function isCertainMatch(
  { medication }: MedicationSummary,
  script: IncomingScript,
  origin: ScriptOrigin,
): boolean {
  return (
    hasPrescriber(medication, script.prescriber) &&
    (medication.profileId === origin.profileId || !script.isFirstSupplyPending)
  );
}

/** Decides which of `summaries`, from any profiles, `script` updates by default. */
export function findRepeatTarget(
  summaries: readonly MedicationSummary[],
  script: IncomingScript,
  origin: ScriptOrigin,
): RepeatTarget {
  const candidates = rankCandidates(summaries, script, origin);

  const opened = candidates.find(({ summary }) => summary.medication.id === origin.medicationId);
  if (opened) {
    const isSameProduct = opened.differences.every(difference => difference === 'unknownStrength');
    return { candidates, candidate: opened, decision: isSameProduct ? 'update' : 'undecided' };
  }

  const [match, ...otherMatches] = listBestMatches(candidates, script);
  if (match) {
    const isCertain = otherMatches.length === 0 && isCertainMatch(match.summary, script, origin);
    return { candidates, candidate: match, decision: isCertain ? 'update' : 'undecided' };
  }
  const similar = candidates.find(other => hasNoDifference(other, 'name', 'strength', 'form'));
  return { candidates, candidate: similar ?? null, decision: similar ? 'undecided' : 'create' };
}
