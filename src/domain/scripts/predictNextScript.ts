import { countRepeatsAfterPickup, type ResolvedScript, type ScriptDetails } from './script';

/**
 * Returns what a medication's next code most likely holds. A repeat keeps the dates of its script. The
 * result is the same whether or not the last pickup has been recorded yet. If `knownFields`
 * describe another script, only the quantity is predicted.
 */
export function predictNextScript(
  currentScript: ResolvedScript | null,
  knownFields: Partial<ScriptDetails> = {},
): Partial<ScriptDetails> {
  if (!currentScript) {
    return {};
  }
  const { state, code, quantity, scriptDate, expiryDate, repeatsTotal } = currentScript;
  const { location, supplyIntervalDays } = currentScript;
  const isAwaitingCode = code === null;
  const isFirstSupplyPending = isAwaitingCode && currentScript.isFirstSupplyPending;
  const repeatsLeft = isAwaitingCode
    ? currentScript.repeatsLeft
    : countRepeatsAfterPickup(currentScript, 1);
  const hasSameDates =
    (knownFields.scriptDate ?? scriptDate) === scriptDate &&
    (knownFields.expiryDate ?? expiryDate) === expiryDate;
  const isRepeat = !knownFields.isFirstSupplyPending && repeatsLeft > 0;
  const isSameScript = state === 'active' && hasSameDates && (isFirstSupplyPending || isRepeat);

  return isSameScript
    ? {
        quantity,
        scriptDate,
        expiryDate,
        repeatsTotal,
        repeatsLeft,
        isFirstSupplyPending,
        location,
        supplyIntervalDays,
      }
    : { quantity };
}
