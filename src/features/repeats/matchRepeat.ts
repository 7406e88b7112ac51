import { weakMapMemoize } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';

import type { ProblemRow, RepeatItem, RepeatMatch, RepeatSources, UnmatchedRow } from './repeatRow';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type ImportedScript, toIncomingScript } from '../../domain/importing/importedScript';
import { findRepeatTarget, type RepeatCandidate } from '../../domain/medications/findRepeatTarget';
import { findSavedCode } from '../../domain/medications/findSavedCode';
import { isActiveMedication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findCodeCheck, isUnusableStatus } from '../../domain/scripts/codeCheck';
import { predictNextScript } from '../../domain/scripts/predictNextScript';
import { createRepeatDraft } from '../review/createRepeatDraft';

const MAX_OFFERED_CANDIDATES = 3;

/** Every answer on New Repeats matches every row again, and a draft is most of that cost. */
const getRepeatDraft = weakMapMemoize(
  (
    summary: MedicationSummary,
    imported: ImportedScript,
    allSummaries: readonly MedicationSummary[],
    today: CalendarDate,
  ) => createRepeatDraft(summary, imported, { today, allSummaries }),
);

/** Another strength or form changes what the dose and the count mean, which only Review asks about. */
function isInterchangeable({ differences }: RepeatCandidate): boolean {
  return !differences.includes('strength') && !differences.includes('form');
}

/** Review would save a blank date as today. */
function hasScriptDate(summary: MedicationSummary, { fields }: ImportedScript): boolean {
  const script = { ...predictNextScript(summary.currentScript, fields), ...fields };
  return (script.expiryDate ?? script.scriptDate) !== undefined;
}

/** Finds the medication of a script that was read, or says what stops it from being confirmed. */
export function matchRepeat(
  item: RepeatItem,
  imported: ImportedScript,
  { summaries, codeChecks }: RepeatSources,
  today: CalendarDate,
): RepeatMatch | UnmatchedRow | ProblemRow {
  const { fields } = imported;
  // A sync or another screen may have saved or checked the code since it was read.
  const savedCode = fields.code ? findSavedCode(summaries, fields.code) : null;
  if (savedCode) {
    return { item, kind: 'alreadySaved', savedCode, errorCode: null };
  }
  const status = findCodeCheck(codeChecks, fields.code ?? null)?.status;
  if (isUnusableStatus(status)) {
    return { item, kind: 'unusable', status, fields, imported: null };
  }
  if (fields.name === undefined) {
    return { item, imported, kind: 'incomplete', missingInput: 'name' };
  }

  const target = findRepeatTarget(summaries, toIncomingScript(fields), item.request);
  const candidate =
    target.candidates.find(({ summary }) => summary.medication.id === item.answers.medicationId) ??
    (target.decision === 'update' ? target.candidate : null);
  if (!candidate) {
    const candidates = uniq([
      target.candidate,
      ...target.candidates.filter(({ isLikely }) => isLikely),
    ])
      .filter(other => other !== null)
      .filter(isInterchangeable)
      .slice(0, MAX_OFFERED_CANDIDATES);
    const difference = target.candidate?.differences[0];
    return { item, imported, kind: 'unmatched', candidates, difference };
  }

  const { summary } = candidate;
  if (!isActiveMedication(summary.medication)) {
    return { item, imported, kind: 'incomplete', missingInput: 'count' };
  }
  const draft = getRepeatDraft(summary, imported, summaries, today);
  return draft?.script && hasScriptDate(summary, imported)
    ? { ...candidate, item, imported, kind: 'update', draft, details: draft.script.details }
    : { item, imported, kind: 'incomplete', missingInput: 'details' };
}
