import { isUnusableStatus } from './codeCheck';
import { countSupplies, type ResolvedScript, type ScriptState } from './script';
import { countSuppliesUntil, getNextSupply, getSupplyId, type Supply } from './supply';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { RuleError } from '../RuleError';

export type UsableScript = ResolvedScript & { code: string };

const ENDED_STATES: readonly ScriptState[] = ['expired', 'exhausted', 'invalid'];

/** Returns the queued scripts in the order that they become active: earliest `expiryDate` first. */
export function listQueuedScripts(scripts: readonly ResolvedScript[]): ResolvedScript[] {
  return scripts
    .filter(script => script.state === 'queued')
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate));
}

export function isCollectable({ state }: ResolvedScript): boolean {
  return state === 'active' || state === 'queued';
}

export function isReactivatable(script: ResolvedScript, today: CalendarDate): boolean {
  return (
    script.state === 'superseded' &&
    script.expiryDate >= today &&
    countSupplies(script) > 0 &&
    !isUnusableStatus(script.check?.status)
  );
}

export function findActiveScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  return scripts.find(script => script.state === 'active') ?? null;
}

/** Returns the only script whose code may be displayed, or null if there is none. */
export function findUsableScript(scripts: readonly ResolvedScript[]): UsableScript | null {
  const script = findActiveScript(scripts);
  return script?.code ? { ...script, code: script.code } : null;
}

/** Returns the current script: the active one, or else the last one to end. */
export function findCurrentScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  return (
    findActiveScript(scripts) ?? scripts.find(script => ENDED_STATES.includes(script.state)) ?? null
  );
}

/** True for a script that ended before its expiry date, which therefore no longer matters. */
export function hasEndedEarly({ state }: ResolvedScript): boolean {
  return state === 'exhausted' || state === 'invalid';
}

/** The `repeatsLeft` field of a script that has ended still holds the count from before. */
export function getRepeatsLeft(script: ResolvedScript): number {
  return hasEndedEarly(script) ? 0 : script.repeatsLeft;
}

/** Returns the scripts that still have supplies, in the order that they will be used. */
export function listCollectableScripts(scripts: readonly ResolvedScript[]): ResolvedScript[] {
  const activeScript = findActiveScript(scripts);
  return activeScript ? [activeScript, ...listQueuedScripts(scripts)] : [];
}

/** Returns the first unused supply after `earlier` and before `later`. `scripts` are latest first. */
function findSkippedScript(
  scripts: readonly ResolvedScript[],
  earlier: Supply,
  later: Supply,
): ResolvedScript | null {
  const isBetween = (script: Supply) =>
    countSuppliesUntil(earlier, script) > 0 && countSuppliesUntil(script, later) > 0;
  return scripts.filter(script => !script.isUsed && isBetween(script)).at(-1) ?? null;
}

/** Returns the first supply that a newer code or eRx shows to be collected, and that has no pickup. */
export function findUnrecordedScript(scripts: readonly ResolvedScript[]): ResolvedScript | null {
  const currentScript = findCurrentScript(scripts);
  if (currentScript?.state !== 'active') {
    return currentScript?.check?.status === 'dispensed' ? currentScript : null;
  }
  const previousScript =
    scripts.find(script => getSupplyId(script) === currentScript.supersededSupplyId) ??
    scripts.find(
      script =>
        script.isUsed && getSupplyId(getNextSupply(script, 1)) === getSupplyId(currentScript),
    );
  if (!previousScript) {
    return null;
  }
  return previousScript.pickupDate === null
    ? previousScript
    : findSkippedScript(scripts, previousScript, currentScript);
}

export function getScript(scripts: readonly ResolvedScript[], scriptId: string): ResolvedScript {
  const script = scripts.find(candidate => candidate.id === scriptId);
  if (!script) {
    throw new RuleError('recordMissing', `no script has id ${scriptId}`);
  }
  return script;
}

/** Throws unless a pickup can still be recorded for the script. */
export function getUndispensedScript(
  scripts: readonly ResolvedScript[],
  scriptId: string,
): ResolvedScript {
  const script = getScript(scripts, scriptId);
  if (script.pickupDate !== null || countSupplies(script) === 0) {
    throw new RuleError('scriptAlreadyDispensed', `script ${scriptId} has state ${script.state}`);
  }
  return script;
}

/** Throws if the script or a later supply was dispensed, even if no pickup of it is recorded. */
export function getUnusedScript(
  scripts: readonly ResolvedScript[],
  scriptId: string,
): ResolvedScript {
  const script = getScript(scripts, scriptId);
  if (script.isUsed) {
    throw new RuleError('scriptAlreadyDispensed', `script ${scriptId} has state ${script.state}`);
  }
  return script;
}
