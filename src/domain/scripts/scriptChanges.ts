import { chooseScriptId } from './chooseScriptId';
import type { ResolvedScript, Script, ScriptDetails } from './script';
import { findActiveScript, getScript, getUndispensedScript } from './scriptQueries';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';

export type ScriptDraft =
  | { mode: 'replace' | 'keepBoth'; details: ScriptDetails }
  | { mode: 'edit'; scriptId: string; details: ScriptDetails };

function putScript(script: Script, overrides: Partial<Script> = {}): RecordChange {
  return putRecord('scripts', { ...script, ...overrides });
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
  const newScript: Script = {
    ...draft.details,
    id: chooseScriptId(medicationId, scripts, draft) ?? context.createId(),
    medicationId,
    savedState: 'active',
    savedDate: context.today,
    activatedAt: context.timestamp,
    supersededScriptId: null,
  };
  if (!activeScript) {
    return [putScript(newScript)];
  }
  if (draft.mode === 'keepBoth') {
    return newScript.expiryDate >= activeScript.expiryDate
      ? [putScript(newScript, { savedState: 'queued' })]
      : [putScript(newScript), putScript(activeScript, { savedState: 'queued' })];
  }
  if (activeScript.code === null) {
    // No supply was used in between. The new script takes the id of the one that was waiting, or else
    // `resolveScripts` supersedes that one. Writing it here could overwrite another device's code.
    return [putScript(newScript)];
  }
  return [
    putScript(newScript, { supersededScriptId: activeScript.id }),
    putScript(activeScript, { savedState: 'superseded' }),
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
    activatedAt: context.timestamp,
    supersededScriptId: null,
  });
  return activeScript && activeScript.id !== scriptId
    ? [reactivation, putScript(activeScript, { savedState: 'superseded' })]
    : [reactivation];
}
