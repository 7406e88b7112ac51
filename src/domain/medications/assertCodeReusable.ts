import { findSavedCode } from './findSavedCode';
import type { MedicationSummary } from './summarizeMedication';
import { RuleError } from '../RuleError';

/**
 * Throws if `scriptId` is the superseded copy of a code that another medication holds or has
 * collected, as after a medication was entered twice. `summaries` are those of every profile.
 */
export function assertCodeReusable(
  summaries: readonly MedicationSummary[],
  owner: MedicationSummary,
  scriptId: string,
): void {
  const script = owner.scripts.find(({ id }) => id === scriptId);
  if (script?.state !== 'superseded' || script.code === null) {
    return;
  }
  const otherSummaries = summaries.filter(
    ({ medication }) => medication.id !== owner.medication.id,
  );
  const savedCode = findSavedCode(otherSummaries, script.code);
  if (savedCode && savedCode.state !== 'superseded') {
    const isCollected = savedCode.state === 'dispensed' || savedCode.state === 'exhausted';
    throw new RuleError(
      isCollected ? 'codeCollectedElsewhere' : 'codeAlreadySaved',
      `code of script ${scriptId} is ${savedCode.state} on medication ${savedCode.medication.id}`,
    );
  }
}
