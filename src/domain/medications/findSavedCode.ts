import { filterByPreference } from '../collections';
import { isActiveMedication, type Medication } from './medication';
import type { MedicationSummary } from './summarizeMedication';
import type { CodeCheck } from '../scripts/codeCheck';
import { normalizeCode, type ScriptState } from '../scripts/script';

export type SavedCode = {
  medication: Medication;
  scriptId: string | null;
  state: ScriptState;
  check: CodeCheck | null;
};

function findOwnCode(
  { medication, scripts, stockEvents }: MedicationSummary,
  code: string,
): SavedCode | null {
  const script = scripts.find(candidate => candidate.code === code);
  if (script) {
    return { medication, scriptId: script.id, state: script.state, check: script.check };
  }
  return stockEvents.some(event => event.kind === 'pickup' && event.code === code)
    ? { medication, scriptId: null, state: 'dispensed', check: null }
    : null;
}

/**
 * Returns where `code` is already saved and in what state, or null if it is new. A medication that
 * was entered twice can also hold a superseded copy of it.
 */
export function findSavedCode(
  summaries: readonly MedicationSummary[],
  code: string,
): SavedCode | null {
  const normalizedCode = normalizeCode(code);
  const [savedCode = null] = filterByPreference(
    summaries.flatMap(summary => findOwnCode(summary, normalizedCode) ?? []),
    [({ state }) => state !== 'superseded', ({ medication }) => isActiveMedication(medication)],
  );
  return savedCode;
}
