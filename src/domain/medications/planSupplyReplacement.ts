import { partition, union } from 'es-toolkit/array';

import type { MedicationSummary } from './summarizeMedication';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { resolveScripts } from '../scripts/resolveScripts';
import type { Script } from '../scripts/script';
import { planScriptSave, type ScriptDraft } from '../scripts/scriptChanges';
import { findActiveScript, listCollectableScripts } from '../scripts/scriptQueries';
import { planOwingRemoval } from '../stock/historyChanges';
import type { PreviousSupplies } from '../stock/stockEvent';

/** Returns what a new strength ends. `retainedSupplyIds` are ids of scripts and owings. */
export function listPreviousSupplies(
  { records, scripts, currentScript, openOwings }: MedicationSummary,
  retainedSupplyIds: readonly string[],
): PreviousSupplies {
  const isRetained = ({ id }: { id: string }) => retainedSupplyIds.includes(id);
  const [retainedScripts, endedScripts] = partition(
    union(currentScript ? [currentScript] : [], listCollectableScripts(scripts)),
    isRetained,
  );
  const [retainedOwings, endedOwings] = partition(openOwings, isRetained);
  return {
    scripts: endedScripts.map(script => script.savedScript),
    owings: records.owings.filter(({ id }) => endedOwings.some(owing => owing.id === id)),
    retainedIds: [
      ...retainedScripts.map(script => script.prescriptionId),
      ...retainedOwings.map(owing => owing.id),
    ],
  };
}

/**
 * For a new strength, supersedes the prescriptions and removes the owings other than `retainedIds`.
 * `scriptDraft` is saved as if they had already ended, so that it neither follows nor waits for one.
 */
export function planSupplyReplacement(
  summary: MedicationSummary,
  retainedIds: readonly string[],
  scriptDraft: ScriptDraft | null,
  context: ChangeContext,
): RecordChange[] {
  const { medication, records, stockEvents } = summary;
  // A replaced script can still be saved as active, and would take over from the superseded one.
  const [unchangedScripts, previousScripts] = partition(
    records.scripts,
    ({ prescriptionId, savedState }) =>
      savedState === 'superseded' || retainedIds.includes(prescriptionId),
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
