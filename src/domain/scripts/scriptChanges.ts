import { pick } from 'es-toolkit/object';

import { chooseSupply, type NewScriptDraft, type ScriptHistory } from './chooseSupply';
import {
  countSupplies,
  hasOwnRecord,
  type ResolvedScript,
  type Script,
  type ScriptDetails,
  scriptDetailsSchema,
} from './script';
import { findActiveScript, getScript, isCollectable } from './scriptQueries';
import { getSupplyId, type Supply } from './supply';
import { MAX_REPEATS } from '../limits';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';
import { RuleError } from '../RuleError';

export type ScriptDraft =
  NewScriptDraft | { mode: 'edit'; scriptId: string; details: ScriptDetails };

/** The details that describe one supply. The others hold for its whole prescription. */
const SUPPLY_FIELDS = ['source', 'code', 'link', 'isPaperRepeat', 'isFirstSupplyPending'] as const;

function putScript(script: Script, overrides: Partial<Script> = {}): RecordChange {
  return putRecord('scripts', { ...script, ...overrides });
}

export function planSupersession({ savedScript }: ResolvedScript): RecordChange {
  return putScript(savedScript, { savedState: 'superseded' });
}

function getActivationTimestamp(scripts: readonly Script[], { timestamp }: ChangeContext): number {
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

/**
 * A derived supply gets a record of its own only to hold a code or link. Other edits correct the
 * script that it derives from, so that removing a pickup still restores that script.
 */
function planScriptEdit(
  script: ResolvedScript,
  details: ScriptDetails,
  { today, timestamp }: ChangeContext,
): RecordChange {
  const { savedScript } = script;
  const locationSavedAt = details.location === script.location ? script.locationSavedAt : timestamp;
  const edits = { ...details, locationSavedAt };
  if (hasOwnRecord(script)) {
    return putScript(savedScript, edits);
  }
  const repeatsLeft = savedScript.repeatsLeft + countSupplies(details) - countSupplies(script);
  return details.code !== null || details.link !== null || repeatsLeft > MAX_REPEATS
    ? putScript(script, { ...edits, savedDate: today })
    : putScript(savedScript, { ...edits, ...pick(savedScript, SUPPLY_FIELDS), repeatsLeft });
}

export function planScriptSave(
  medicationId: string,
  history: ScriptHistory,
  draft: ScriptDraft,
  context: ChangeContext,
): RecordChange[] {
  const { scripts } = history;
  // A caller may pass a whole script, whose ids must not be copied.
  const details = scriptDetailsSchema.parse(draft.details);
  if (draft.mode === 'edit') {
    return [planScriptEdit(getScript(scripts, draft.scriptId), details, context)];
  }

  const supply = chooseSupply(medicationId, history, draft, context.createId);
  const supplyId = getSupplyId(supply);
  const sameSupply = scripts.find(script => getSupplyId(script) === supplyId);
  if (sameSupply && isCollectable(sameSupply) && details.code === null) {
    return [planScriptEdit(sameSupply, details, context)];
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
  if (draft.mode === 'keepCurrent') {
    return [putScript(newScript, { savedState: 'superseded', activatedAt: 0 })];
  }
  const activeScript = findActiveScript(scripts);
  const supersessions = planLaterSupersessions(scripts, supply);
  if (!activeScript || activeScript === sameSupply) {
    return [...supersessions, putScript(newScript)];
  }
  if (draft.mode === 'keepBoth') {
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

/** Makes a superseded script the active one again, and supersedes the one that replaced it. */
export function planScriptReactivation(
  scripts: readonly ResolvedScript[],
  scriptId: string,
  context: ChangeContext,
): RecordChange[] {
  const script = getScript(scripts, scriptId);
  if (script.isUsed) {
    throw new RuleError('scriptAlreadyDispensed', `script ${scriptId} has state ${script.state}`);
  }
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
