import type { Medication } from './medication';
import type { MedicationSummary } from './summarizeMedication';
import type { CodeCheck } from '../scripts/codeCheck';
import { normalizeCode, type ScriptState } from '../scripts/script';

export type SavedCode = {
  medication: Medication;
  scriptId: string | null;
  state: ScriptState;
  check: CodeCheck | null;
};

/** Returns where `code` is already saved and in what state, or null if it is new. */
export function findSavedCode(
  summaries: readonly MedicationSummary[],
  code: string,
): SavedCode | null {
  const normalizedCode = normalizeCode(code);
  for (const { medication, scripts, stockEvents } of summaries) {
    const script = scripts.find(candidate => candidate.code === normalizedCode);
    if (script) {
      return { medication, scriptId: script.id, state: script.state, check: script.check };
    }
    if (stockEvents.some(event => event.kind === 'pickup' && event.code === normalizedCode)) {
      return { medication, scriptId: null, state: 'dispensed', check: null };
    }
  }
  return null;
}
