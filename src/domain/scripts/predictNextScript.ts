import { countRepeatsAfterPickup, type ResolvedScript, type ScriptDetails } from './script';

export type PredictedScript = Partial<ScriptDetails>;

/**
 * Returns what a card's next code most likely holds. A repeat keeps the dates of its script. The
 * result is the same whether or not the last pickup has been recorded yet.
 */
export function predictNextScript(
  currentScript: ResolvedScript | null,
  isOriginal: boolean,
): PredictedScript {
  if (!currentScript) {
    return {};
  }
  const { state, code, quantity, scriptDate, expiryDate, repeatsTotal } = currentScript;
  const isAwaitingCode = code === null;
  const isFirstSupplyPending = isAwaitingCode && currentScript.isFirstSupplyPending;
  const repeatsLeft = isAwaitingCode
    ? currentScript.repeatsLeft
    : countRepeatsAfterPickup(currentScript, 1);
  const isSameScript =
    state === 'active' && (isFirstSupplyPending || (!isOriginal && repeatsLeft > 0));

  return isSameScript
    ? { quantity, scriptDate, expiryDate, repeatsTotal, repeatsLeft, isFirstSupplyPending }
    : { quantity };
}
