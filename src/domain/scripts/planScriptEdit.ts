import { pick } from 'es-toolkit/object';

import {
  countSupplies,
  hasOwnRecord,
  type ResolvedScript,
  type Script,
  type ScriptDetails,
} from './script';
import { getSupplyId } from './supply';
import { hasValidCheckCharacter, isScriptToken } from '../importing/scriptToken';
import { MAX_REPEATS } from '../limits';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';

/** The details that describe one supply. The others hold for its whole prescription. */
const SUPPLY_FIELDS = ['source', 'code', 'link', 'isPaperRepeat', 'isFirstSupplyPending'] as const;

/** Returns true if `details` drop an unused code that was really issued, and not just mistyped. */
function isIssuedCodeDropped(
  { code, link, isUsed }: ResolvedScript,
  details: ScriptDetails,
): boolean {
  if (code === null || code === details.code || isUsed) {
    return false;
  }
  return link !== null || (isScriptToken(code) && hasValidCheckCharacter(code));
}

/** Another code with fewer supplies left is a new script, even if it is typed over the current one. */
export function isEditedToLaterRepeat(script: ResolvedScript, details: ScriptDetails): boolean {
  return (
    script.state === 'active' &&
    isIssuedCodeDropped(script, details) &&
    details.code !== null &&
    details.expiryDate === script.expiryDate &&
    countSupplies(details) < countSupplies(script)
  );
}

/**
 * A derived supply gets a record of its own only to hold a code or link. Other edits correct the
 * script that it derives from, so that removing a pickup still restores that script.
 */
function applyEdits(
  script: ResolvedScript,
  details: ScriptDetails,
  { today, timestamp }: ChangeContext,
): Script {
  const { savedScript } = script;
  const locationSavedAt = details.location === script.location ? script.locationSavedAt : timestamp;
  const edits = { ...details, locationSavedAt };
  if (hasOwnRecord(script)) {
    return { ...savedScript, ...edits };
  }
  const repeatsLeft = savedScript.repeatsLeft + countSupplies(details) - countSupplies(script);
  return details.code !== null || details.link !== null || repeatsLeft > MAX_REPEATS
    ? { ...script, ...edits, savedDate: today }
    : { ...savedScript, ...edits, ...pick(savedScript, SUPPLY_FIELDS), repeatsLeft };
}

function createSupersededCopy(script: Script, { createId }: ChangeContext): Script {
  const supply = { prescriptionId: createId(), supplyNumber: script.supplyNumber };
  return {
    ...script,
    ...supply,
    id: getSupplyId(supply),
    savedState: 'superseded',
    activatedAt: 0,
    supersededSupplyId: null,
  };
}

/** A dropped code stays saved as superseded, so that its old message cannot add it as a new one. */
export function planScriptEdit(
  script: ResolvedScript,
  details: ScriptDetails,
  context: ChangeContext,
): RecordChange[] {
  const edit = putRecord('scripts', applyEdits(script, details, context));
  return isIssuedCodeDropped(script, details)
    ? [edit, putRecord('scripts', createSupersededCopy(script.savedScript, context))]
    : [edit];
}
