import { chooseSupply, type NewScriptDraft, type ScriptHistory } from './chooseSupply';
import { isEditedToLaterRepeat, planScriptEdit } from './planScriptEdit';
import {
  countSupplies,
  hasOwnRecord,
  type ResolvedScript,
  type Script,
  type ScriptDetails,
  scriptDetailsSchema,
} from './script';
import { getUnusedScript, findActiveScript, getScript, isCollectable } from './scriptQueries';
import { getSupplyId, type Supply } from './supply';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';

export type ScriptDraft =
  NewScriptDraft | { mode: 'edit'; scriptId: string; details: ScriptDetails };

function putScript(script: Script, overrides: Partial<Script> = {}): RecordChange {
  return putRecord('scripts', { ...script, ...overrides });
}

export function planSupersession({ savedScript }: ResolvedScript): RecordChange {
  return putScript(savedScript, { savedState: 'superseded' });
}

export function getActivationTimestamp(
  scripts: readonly Script[],
  { timestamp }: ChangeContext,
): number {
  const earlierTimestamps = scripts.map(script => script.activatedAt);
  return getTimestampAfter(timestamp, earlierTimestamps);
}

/** Supersedes the saved scripts that follow `supply`, which would otherwise take precedence over it. */
function planLaterSupersessions(
  scripts: readonly ResolvedScript[],
  supply: Supply,
): RecordChange[] {
  return scripts
    .filter(script => script.prescriptionId === supply.prescriptionId && hasOwnRecord(script))
    .filter(script => script.supplyNumber < supply.supplyNumber)
    .map(planSupersession);
}

function planActiveSupersession(scripts: readonly ResolvedScript[]): RecordChange[] {
  const activeScript = findActiveScript(scripts);
  // `resolveScripts` supersedes such a script. Writing it here could overwrite another device's code.
  const isSupersededImplicitly =
    activeScript?.code === null && activeScript.savedState === 'active';
  return activeScript && !isSupersededImplicitly ? [planSupersession(activeScript)] : [];
}

/** A new code implies a pickup of the code before it, or of a supply that its count has skipped. */
function impliesPickup(newScript: Script, activeScript: Script): boolean {
  const isLaterRepeat =
    !newScript.isFirstSupplyPending && countSupplies(newScript) < countSupplies(activeScript);
  return activeScript.code !== null || (newScript.code !== null && isLaterRepeat);
}

/** Queues the script that expires later, but never a usable code behind a script that has none. */
function planQueueing(newScript: Script, activeScript: ResolvedScript): RecordChange[] {
  const wouldHideCode = newScript.code === null && activeScript.code !== null;
  return wouldHideCode || newScript.expiryDate >= activeScript.expiryDate
    ? [putScript(newScript, { savedState: 'queued' })]
    : [putScript(newScript), putScript(activeScript.savedScript, { savedState: 'queued' })];
}

/** Saves `draft` as `supply`, which `chooseSupply` returned for it. */
export function planNewScript(
  medicationId: string,
  scripts: readonly ResolvedScript[],
  { mode, details }: NewScriptDraft,
  supply: Supply,
  context: ChangeContext,
): RecordChange[] {
  const supplyId = getSupplyId(supply);
  const sameSupply = scripts.find(script => getSupplyId(script) === supplyId);
  if (sameSupply && isCollectable(sameSupply) && details.code === null) {
    return planScriptEdit(sameSupply, details, context);
  }

  const newScript: Script = {
    ...details,
    ...supply,
    id: sameSupply?.id ?? supplyId,
    medicationId,
    savedState: 'active',
    savedDate: context.today,
    activatedAt: getActivationTimestamp(scripts, context),
    supersededSupplyId: null,
    locationSavedAt: context.timestamp,
  };
  if (mode === 'keepCurrent') {
    return [putScript(newScript, { savedState: 'superseded', activatedAt: 0 })];
  }
  const activeScript = findActiveScript(scripts);
  const supersessions = planLaterSupersessions(scripts, supply);
  if (!activeScript || activeScript === sameSupply) {
    return [...supersessions, putScript(newScript)];
  }
  if (mode === 'keepBoth') {
    return [...supersessions, ...planQueueing(newScript, activeScript)];
  }
  const supersededSupplyId = impliesPickup(newScript, activeScript)
    ? getSupplyId(activeScript)
    : null;
  return [
    ...supersessions,
    ...planActiveSupersession(scripts),
    putScript(newScript, { supersededSupplyId }),
  ];
}

export function planScriptSave(
  medicationId: string,
  history: ScriptHistory,
  draft: ScriptDraft,
  context: ChangeContext,
): RecordChange[] {
  // A caller may pass a whole script, whose ids must not be copied.
  const details = scriptDetailsSchema.parse(draft.details);
  const editedScript = draft.mode === 'edit' ? getScript(history.scripts, draft.scriptId) : null;
  if (editedScript && !isEditedToLaterRepeat(editedScript, details)) {
    return planScriptEdit(editedScript, details, context);
  }
  const newDraft = { mode: draft.mode === 'edit' ? 'replace' : draft.mode, details };
  const supply = chooseSupply(medicationId, history, newDraft, context.createId);
  return planNewScript(medicationId, history.scripts, newDraft, supply, context);
}

/** Makes a superseded script the active one again, and supersedes the one that replaced it. */
export function planScriptReactivation(
  scripts: readonly ResolvedScript[],
  scriptId: string,
  context: ChangeContext,
): RecordChange[] {
  const script = getUnusedScript(scripts, scriptId);
  return [
    ...planLaterSupersessions(scripts, script),
    ...planActiveSupersession(scripts),
    putScript(script.savedScript, {
      savedState: 'active',
      activatedAt: getActivationTimestamp(scripts, context),
      supersededSupplyId: null,
    }),
  ];
}
