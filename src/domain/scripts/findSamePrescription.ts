import { uniqBy } from 'es-toolkit/array';

import { countSupplies, type ResolvedScript, type ScriptDetails } from './script';
import { listCollectableScripts } from './scriptQueries';

/** The fields that show how a new script relates to the saved ones. */
export type ScriptIdentity = Pick<
  ScriptDetails,
  'source' | 'code' | 'scriptDate' | 'expiryDate' | 'repeatsLeft' | 'isFirstSupplyPending'
>;

/**
 * Returns the current supply of the prescription that `details` belongs to, or null if it is new.
 * Every repeat keeps its prescription's expiry date, and an original never follows a repeat.
 */
export function findSamePrescription(
  scripts: readonly ResolvedScript[],
  details: ScriptIdentity,
): ResolvedScript | null {
  const isNewOriginal = (script: ResolvedScript) =>
    details.isFirstSupplyPending &&
    !script.isFirstSupplyPending &&
    countSupplies(details) <= countSupplies(script);
  return (
    uniqBy([...listCollectableScripts(scripts), ...scripts], script => script.prescriptionId).find(
      script => script.expiryDate === details.expiryDate && !isNewOriginal(script),
    ) ?? null
  );
}
