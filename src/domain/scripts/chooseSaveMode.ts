import { type CodeStatus, findCodeCheck, isConfirmedStatus, isUnusableStatus } from './codeCheck';
import { findSamePrescription, type ScriptIdentity } from './findSamePrescription';
import { countSupplies, type ResolvedScript } from './script';
import { findActiveScript, isCollectable } from './scriptQueries';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** What a new script does to the active one. `keepCurrent` saves the new script as superseded. */
export const SAVE_MODES = ['replace', 'keepBoth', 'keepCurrent'] as const;
export type SaveMode = (typeof SAVE_MODES)[number];

export type DefaultSaveMode = {
  mode: SaveMode;
  /** Why the new script does not replace the active one. */
  reason?: 'expired' | 'unusable' | 'earlierSupply' | 'older' | 'codeless' | 'queuedRepeat';
};

/**
 * Sources disagree on whether "repeats left" includes the current supply. With no code at stake, a
 * higher count is therefore taken as a correction, unless it names a supply collected without a code.
 */
function isEarlierSupply(
  details: ScriptIdentity,
  currentSupply: ResolvedScript,
  scripts: readonly ResolvedScript[],
  status: CodeStatus | undefined,
): boolean {
  const suppliesLeft = currentSupply.isUsed ? 0 : countSupplies(currentSupply);
  if (countSupplies(details) <= suppliesLeft) {
    return false;
  }
  if (isCollectable(currentSupply) && currentSupply.code !== null) {
    return true;
  }
  const isCollected = scripts
    .filter(script => script.prescriptionId === currentSupply.prescriptionId && script.isUsed)
    .some(script => script.code === null && countSupplies(script) === countSupplies(details));
  return isCollected && details.code !== null && !isConfirmedStatus(status);
}

/** Saved dates may be defaults, so an imported repeat with one supply fewer is the next one regardless. */
function isOlderScript(details: ScriptIdentity, activeScript: ResolvedScript): boolean {
  const isNextRepeat =
    details.source !== 'manual' &&
    !details.isFirstSupplyPending &&
    countSupplies(details) === countSupplies(activeScript) - 1;
  return (
    details.scriptDate < activeScript.scriptDate &&
    details.expiryDate !== activeScript.expiryDate &&
    !isNextRepeat
  );
}

/** Returns how a new script is saved unless the user chooses otherwise. */
export function chooseSaveMode(
  summary: Pick<MedicationSummary, 'scripts' | 'records'> | null,
  details: ScriptIdentity,
  today: CalendarDate,
): DefaultSaveMode {
  const scripts = summary?.scripts ?? [];
  const status = findCodeCheck(summary?.records.codeChecks ?? [], details.code)?.status;
  const activeScript = findActiveScript(scripts);
  const currentSupply = findSamePrescription(scripts, details);

  if (activeScript && details.expiryDate < today) {
    return { mode: 'keepCurrent', reason: 'expired' };
  }
  if (activeScript && isUnusableStatus(status)) {
    return { mode: 'keepCurrent', reason: 'unusable' };
  }
  if (currentSupply && isEarlierSupply(details, currentSupply, scripts, status)) {
    return { mode: 'keepCurrent', reason: 'earlierSupply' };
  }
  if (currentSupply?.state === 'queued') {
    return { mode: 'keepBoth', reason: 'queuedRepeat' };
  }
  if (activeScript?.code && details.code === null) {
    const isNewer = !currentSupply && details.scriptDate > activeScript.scriptDate;
    return { mode: isNewer ? 'keepBoth' : 'keepCurrent', reason: 'codeless' };
  }
  if (activeScript?.code && isOlderScript(details, activeScript)) {
    return { mode: 'keepCurrent', reason: 'older' };
  }
  return { mode: 'replace' };
}
