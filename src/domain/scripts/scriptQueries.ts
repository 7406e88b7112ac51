import type { ResolvedScript } from './script';
import { getSupplyId } from './supply';
import { compareStrings } from '../collections';
import { RuleError } from '../RuleError';

export type UsableScript = ResolvedScript & { code: string };

export function findActiveScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  return scripts.find(script => script.state === 'active') ?? null;
}

/** Returns the only script whose code may be displayed, or null if there is none. */
export function findUsableScript(scripts: readonly ResolvedScript[]): UsableScript | null {
  const script = findActiveScript(scripts);
  return script?.code ? { ...script, code: script.code } : null;
}

/** Returns the script that a card describes: the active one, or else the last one to end. */
export function findCurrentScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  return (
    findActiveScript(scripts) ??
    scripts.find(script => script.state === 'expired' || script.state === 'exhausted') ??
    null
  );
}

/** An exhausted script's `repeatsLeft` field still holds the count from before its last pickup. */
export function getRepeatsLeft(script: ResolvedScript): number {
  return script.state === 'exhausted' ? 0 : script.repeatsLeft;
}

/** Returns the scripts that still have supplies, in the order that they will be used. */
export function listCollectableScripts(scripts: readonly ResolvedScript[]): ResolvedScript[] {
  const activeScript = findActiveScript(scripts);
  const queuedScripts = scripts
    .filter(script => script.state === 'queued')
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate));
  return activeScript ? [activeScript, ...queuedScripts] : [];
}

/** Returns the script that the active one replaced, if no pickup was recorded for it. */
export function findUnrecordedScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  const supplyId = findActiveScript(scripts)?.supersededSupplyId;
  return (
    scripts.find(script => script.state === 'superseded' && getSupplyId(script) === supplyId) ??
    null
  );
}

export function getScript(scripts: readonly ResolvedScript[], scriptId: string): ResolvedScript {
  const script = scripts.find(candidate => candidate.id === scriptId);
  if (!script) {
    throw new RuleError('recordMissing', `no script has id ${scriptId}`);
  }
  return script;
}

export function getUndispensedScript(
  scripts: readonly ResolvedScript[],
  scriptId: string,
): ResolvedScript {
  const script = getScript(scripts, scriptId);
  if (script.state === 'dispensed' || script.state === 'exhausted') {
    throw new RuleError('scriptAlreadyDispensed', `script ${scriptId} has state ${script.state}`);
  }
  return script;
}
