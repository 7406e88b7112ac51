import { chooseSupply } from './chooseSupply';
import { countSupplies, type ResolvedScript, type Script, type ScriptDetails } from './script';
import {
  findActiveScript,
  getScript,
  getUndispensedScript,
  listCollectableScripts,
} from './scriptQueries';
import { getSupplyId } from './supply';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';

export type ScriptDraft =
  | { mode: 'replace' | 'keepBoth'; details: ScriptDetails }
  | { mode: 'edit'; scriptId: string; details: ScriptDetails };

function putScript(script: Script, overrides: Partial<Script> = {}): RecordChange {
  return putRecord('scripts', { ...script, ...overrides });
}

function getActivationTimestamp(scripts: readonly Script[], { timestamp }: ChangeContext): number {
  const earlierTimestamps = scripts.map(script => script.activatedAt);
  return getTimestampAfter(timestamp, earlierTimestamps);
}

/** A repeat with fewer supplies than `earlierScript` implies that a supply was collected in between. */
function isLaterRepeat(newScript: Script, earlierScript: Script): boolean {
  return !newScript.isFirstSupplyPending && countSupplies(newScript) < countSupplies(earlierScript);
}

function planReplacement(newScript: Script, activeScript: Script): RecordChange[] {
  if (newScript.id === activeScript.id) {
    return [putScript(newScript)];
  }
  const hasUnrecordedPickup =
    activeScript.code !== null ||
    (newScript.code !== null && isLaterRepeat(newScript, activeScript));
  const replacement = putScript(newScript, {
    supersededSupplyId: hasUnrecordedPickup ? getSupplyId(activeScript) : null,
  });
  // `resolveScripts` supersedes such a script. Writing it here could overwrite another device's code.
  const isSupersededImplicitly = activeScript.code === null && activeScript.savedState === 'active';
  return isSupersededImplicitly
    ? [replacement]
    : [replacement, putScript(activeScript, { savedState: 'superseded' })];
}

/** Queues the script that expires later. */
function planQueueing(newScript: Script, activeScript: Script): RecordChange[] {
  return newScript.expiryDate >= activeScript.expiryDate
    ? [putScript(newScript, { savedState: 'queued' })]
    : [putScript(newScript), putScript(activeScript, { savedState: 'queued' })];
}

/** Supersedes the queued script that `newScript` is a repeat of: the pharmacy dispensed it out of order. */
function planQueuedScriptSupersession(
  newScript: Script,
  scripts: readonly ResolvedScript[],
): RecordChange[] {
  const predecessor = listCollectableScripts(scripts).find(
    script => script.expiryDate === newScript.expiryDate,
  );
  return predecessor?.state === 'queued' && isLaterRepeat(newScript, predecessor)
    ? [putScript(predecessor, { savedState: 'superseded' })]
    : [];
}

export function planScriptSave(
  medicationId: string,
  scripts: readonly ResolvedScript[],
  draft: ScriptDraft,
  context: ChangeContext,
): RecordChange[] {
  if (draft.mode === 'edit') {
    return [putScript(getScript(scripts, draft.scriptId), draft.details)];
  }

  const activeScript = findActiveScript(scripts);
  const supply = chooseSupply(medicationId, scripts, draft, context.createId);
  const supplyId = getSupplyId(supply);
  const newScript: Script = {
    ...draft.details,
    ...supply,
    id: scripts.find(script => getSupplyId(script) === supplyId)?.id ?? supplyId,
    medicationId,
    savedState: 'active',
    savedDate: context.today,
    activatedAt: getActivationTimestamp(scripts, context),
    supersededSupplyId: null,
  };
  if (!activeScript) {
    return [putScript(newScript)];
  }
  const planChanges = draft.mode === 'keepBoth' ? planQueueing : planReplacement;
  return [
    ...planQueuedScriptSupersession(newScript, scripts),
    ...planChanges(newScript, activeScript),
  ];
}

/** Makes a superseded script the active one again, and supersedes the one that replaced it. */
export function planScriptReactivation(
  scripts: readonly ResolvedScript[],
  scriptId: string,
  context: ChangeContext,
): RecordChange[] {
  const script = getUndispensedScript(scripts, scriptId);
  const activeScript = findActiveScript(scripts);
  const reactivation = putScript(script, {
    savedState: 'active',
    activatedAt: getActivationTimestamp(scripts, context),
    supersededSupplyId: null,
  });
  return activeScript && activeScript.id !== scriptId
    ? [reactivation, putScript(activeScript, { savedState: 'superseded' })]
    : [reactivation];
}
