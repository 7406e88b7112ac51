import { areDuplicates } from './listDuplicatePairs';
import type { CalendarDate } from '../calendar/calendarDate';
import { previewChanges } from '../medications/previewChanges';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { MAX_TIMESTAMP } from '../records/fieldSchemas';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import { chooseSaveMode, type SaveMode } from '../scripts/chooseSaveMode';
import { findSamePrescription } from '../scripts/findSamePrescription';
import { countSupplies, type ResolvedScript } from '../scripts/script';
import { planScriptReactivation, planScriptSave, planSupersession } from '../scripts/scriptChanges';
import { createMovedDraft } from '../scripts/scriptMove';
import { findActiveScript, isCollectable, listCollectableScripts } from '../scripts/scriptQueries';

type ScriptTransfer = { mode: SaveMode; changes: RecordChange[] };

function findSameCode(kept: MedicationSummary, { code }: ResolvedScript) {
  return kept.scripts.find(script => code !== null && script.code === code);
}

/** True if `script` has no code and no later supply that `kept` lacks. */
function isRedundant(kept: MedicationSummary, script: ResolvedScript): boolean {
  if (script.code !== null) {
    const copy = findSameCode(kept, script);
    return copy
      ? copy.state !== 'superseded'
      : kept.stockEvents.some(event => event.kind === 'pickup' && event.code === script.code);
  }
  const supply = findSamePrescription(kept.scripts, script);
  if (!supply) {
    return false;
  }
  const countDifference = countSupplies(script) - countSupplies(supply);
  return supply.isUsed || countDifference > 0 || (countDifference === 0 && isCollectable(supply));
}

/**
 * One prescription that was entered twice can have two expiry dates. Counting its repeats twice would
 * delay its renewal, so `script` is queued only behind scripts that `duplicate` holds beside it.
 */
function chooseTransferMode(
  kept: MedicationSummary,
  duplicate: MedicationSummary,
  script: ResolvedScript,
  today: CalendarDate,
): SaveMode {
  const { mode, reason } = chooseSaveMode(kept, script, today);
  const supply = findSamePrescription(kept.scripts, script);
  if (supply?.isUsed || reason === 'earlierSupply') {
    return 'keepCurrent';
  }
  if (supply && isCollectable(supply)) {
    return mode;
  }
  const duplicateScripts = listCollectableScripts(duplicate.scripts);
  const isDistinct = listCollectableScripts(kept.scripts).every(keptScript =>
    findSamePrescription(duplicateScripts, keptScript),
  );
  if (isDistinct) {
    return 'keepBoth';
  }
  const addsMissingCode = script.code !== null && findActiveScript(kept.scripts)?.code === null;
  return addsMissingCode ? mode : 'keepCurrent';
}

/** Reuses `copy`, which sync superseded because its code was on both medications. */
function planCopyReturn(
  kept: MedicationSummary,
  copy: ResolvedScript,
  mode: SaveMode,
  context: ChangeContext,
): RecordChange[] {
  if (mode === 'keepCurrent') {
    return [];
  }
  return mode === 'keepBoth' && findActiveScript(kept.scripts)
    ? [putRecord('scripts', { ...copy.savedScript, savedState: 'queued' })]
    : planScriptReactivation(kept.scripts, copy.id, context);
}

/** Each transfer is planned against the scripts that the earlier ones leave on the kept medication. */
function listScriptTransfers(
  initialKept: MedicationSummary,
  duplicate: MedicationSummary,
  context: ChangeContext,
): ScriptTransfer[] {
  const transfers: ScriptTransfer[] = [];
  let kept = initialKept;
  for (const script of listCollectableScripts(duplicate.scripts)) {
    if (isRedundant(kept, script)) {
      continue;
    }
    const mode = chooseTransferMode(kept, duplicate, script, context.today);
    const copy = findSameCode(kept, script);
    const draft = { ...createMovedDraft(duplicate, script, kept, context.today), mode };
    const changes = copy
      ? planCopyReturn(kept, copy, mode, context)
      : planScriptSave(kept.medication.id, kept, draft, context);
    transfers.push({ mode, changes: [...changes, planSupersession(script)] });
    kept = previewChanges(kept.records, () => changes, context.today, kept.leadDays) ?? kept;
  }
  return transfers;
}

/** Returns how many scripts `planDuplicateArchive` makes usable on `kept`, and how many it supersedes. */
export function countScriptTransfers(
  kept: MedicationSummary,
  duplicate: MedicationSummary,
  today: CalendarDate,
) {
  const context = { today, timestamp: MAX_TIMESTAMP, createId: () => 'preview' };
  const transfers = listScriptTransfers(kept, duplicate, context);
  const supersededCount = transfers.filter(({ mode }) => mode === 'keepCurrent').length;
  return { usableCount: transfers.length - supersededCount, supersededCount };
}

/**
 * Archives `duplicate` and gives `kept` its collectable scripts. It deletes nothing. The stock is not
 * added up, because both medications counted the same packs.
 */
export function planDuplicateArchive(
  kept: MedicationSummary,
  duplicate: MedicationSummary,
  context: ChangeContext,
): RecordChange[] {
  const { medication } = kept;
  if (!areDuplicates(medication, duplicate.medication)) {
    throw new RuleError(
      'recordMissing',
      `medication ${duplicate.medication.id} is no longer a duplicate of ${medication.id}`,
    );
  }
  const transfers = listScriptTransfers(kept, duplicate, context);
  return [
    ...transfers.flatMap(({ changes }) => changes),
    putRecord('medications', {
      ...medication,
      isPrescription: medication.isPrescription || transfers.length > 0,
    }),
    putRecord('medications', {
      ...duplicate.medication,
      archivedDate: context.today,
      duplicateOfId: medication.id,
    }),
  ];
}
