import { differenceBy, partition } from 'es-toolkit/array';

import { isUnusableStatus } from './codeCheck';
import { resolveScripts } from './resolveScripts';
import { hasOwnRecord, type ResolvedScript } from './script';
import { planScriptReactivation, planSupersession } from './scriptChanges';
import {
  findCurrentScript,
  getScript,
  isReactivatable,
  listCollectableScripts,
} from './scriptQueries';
import { getSupplyId } from './supply';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { type ChangeContext, deleteRecord, type RecordChange } from '../records/recordChange';

/** A supply that was saved and never collected can be removed without the rest of its prescription. */
function isRemovableAlone(script: ResolvedScript): boolean {
  return hasOwnRecord(script) && script.pickupDate === null;
}

/** A derived supply has no record to remove, unless it is the latest and represents its prescription. */
export function isRemovable(scripts: readonly ResolvedScript[], script: ResolvedScript): boolean {
  const latestSupply = scripts.find(
    ({ prescriptionId }) => prescriptionId === script.prescriptionId,
  );
  return (
    isRemovableAlone(script) || script === latestSupply || script === findCurrentScript(scripts)
  );
}

/** Returns true if removing `script` leaves other saved supplies of its prescription. */
export function isPartialRemoval({ records }: MedicationSummary, script: ResolvedScript): boolean {
  return (
    isRemovableAlone(script) &&
    records.scripts.some(
      ({ prescriptionId, supplyNumber }) =>
        prescriptionId === script.prescriptionId && supplyNumber !== script.supplyNumber,
    )
  );
}

/** Reactivates the script that `removedScript` replaced, if that is still usable. */
function planReplacedScriptReturn(
  remainingScripts: readonly ResolvedScript[],
  removedScript: ResolvedScript,
  context: ChangeContext,
): RecordChange[] {
  const prescriptionId = remainingScripts.find(
    script => getSupplyId(script) === removedScript.supersededSupplyId,
  )?.prescriptionId;
  const latestSupply = remainingScripts.find(script => script.prescriptionId === prescriptionId);
  // A queued script must return to the queue, instead of being superseded as the active one.
  const unqueuedScripts = remainingScripts.filter(script => script.savedState !== 'queued');
  return latestSupply && isReactivatable(latestSupply, context.today)
    ? planScriptReactivation(unqueuedScripts, latestSupply.id, context)
    : [];
}

/**
 * Deletes a script and keeps its pickups. A current script that was never collected was saved by
 * mistake, so the one that it replaced returns. After any other, superseded scripts stay superseded.
 */
export function planScriptRemoval(
  { records, scripts, stockEvents, currentScript }: MedicationSummary,
  scriptId: string,
  context: ChangeContext,
): RecordChange[] {
  const script = getScript(scripts, scriptId);
  const [removedRecords, remainingRecords] = partition(records.scripts, record =>
    isRemovableAlone(script)
      ? getSupplyId(record) === getSupplyId(script)
      : record.prescriptionId === script.prescriptionId,
  );
  const deletions = removedRecords.map(({ id }) => deleteRecord('scripts', id));
  const remainingScripts = resolveScripts(
    remainingRecords,
    stockEvents,
    context.today,
    records.codeChecks,
  );
  if (
    script === currentScript &&
    isRemovableAlone(script) &&
    !isUnusableStatus(script.check?.status)
  ) {
    return [...deletions, ...planReplacedScriptReturn(remainingScripts, script, context)];
  }
  const revivedScripts = differenceBy(
    listCollectableScripts(remainingScripts),
    listCollectableScripts(scripts),
    ({ prescriptionId }) => prescriptionId,
  );
  return [...deletions, ...revivedScripts.map(planSupersession)];
}
