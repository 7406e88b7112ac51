import { partition } from 'es-toolkit/array';

import type { MedicationSummary } from './summarizeMedication';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { resolveScripts } from '../scripts/resolveScripts';
import type { Script } from '../scripts/script';
import { planScriptSave, type ScriptDraft } from '../scripts/scriptChanges';
import { findActiveScript } from '../scripts/scriptQueries';
import { planOwingRemoval } from '../stock/historyChanges';

/**
 * For a new strength, supersedes the scripts and removes the owings other than `retainedIds`.
 * `scriptDraft` is saved as if they had already ended, so that it neither follows nor waits for one.
 */
export function planSupplyReplacement(
  summary: MedicationSummary,
  retainedIds: readonly string[],
  scriptDraft: ScriptDraft | null,
  context: ChangeContext,
): RecordChange[] {
  const { medication, records, stockEvents } = summary;
  const retainedPrescriptionIds = summary.scripts
    .filter(({ id }) => retainedIds.includes(id))
    .map(script => script.prescriptionId);
  // A replaced script can still be saved as active, and would take over from the superseded one.
  const [unchangedScripts, previousScripts] = partition(
    records.scripts,
    ({ prescriptionId, savedState }) =>
      savedState === 'superseded' || retainedPrescriptionIds.includes(prescriptionId),
  );
  const supersededScripts = previousScripts.map((script): Script => ({
    ...script,
    savedState: 'superseded',
  }));
  const changes = [
    ...supersededScripts.map(script => putRecord('scripts', script)),
    ...summary.openOwings
      .filter(({ id }) => !retainedIds.includes(id))
      .flatMap(({ id }) => planOwingRemoval(summary, id)),
  ];
  if (!scriptDraft) {
    return changes;
  }

  const scripts = resolveScripts(
    [...unchangedScripts, ...supersededScripts],
    stockEvents,
    context.today,
    records.codeChecks,
  );
  const draft: ScriptDraft =
    scriptDraft.mode === 'edit' || findActiveScript(scripts)
      ? scriptDraft
      : { ...scriptDraft, mode: 'replace' };
  return [...changes, ...planScriptSave(medication.id, { scripts, stockEvents }, draft, context)];
}
