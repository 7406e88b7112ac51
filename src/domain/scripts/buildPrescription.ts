import {
  type CodeFacts,
  type DispensingFacts,
  findScriptCheck,
  findScriptPickup,
  listUsedNumbers,
} from './dispensingFacts';
import { countRepeatsAfterPickup, type ResolvedScript, type Script } from './script';
import { getSupplyId } from './supply';
import { compareStrings, keyBy, toSorted } from '../collections';
import type { Pickup } from '../stock/stockEvent';

// Supply numbers count down: the lower the number, the later the supply.

export type Prescription = {
  /**
   * The supplies that are saved or collected, and the one after the last collected, latest first.
   * Each is `dispensed` or `superseded` until `resolveScripts` finds the current ones.
   */
  supplies: readonly ResolvedScript[];
  /** The supply to collect next, or the last one if none is left. */
  currentSupply: ResolvedScript;
};

type PrescriptionHistory = {
  /** One for each saved supply, latest first. */
  savedScripts: readonly Script[];
  usedNumbers: readonly number[];
  /** The number of the supply after the last used one, or Infinity if none is used. */
  nextNumber: number;
  facts: DispensingFacts;
};

function compareLatestFirst(left: Script, right: Script): number {
  return (
    left.supplyNumber - right.supplyNumber ||
    right.activatedAt - left.activatedAt ||
    compareStrings(right.id, left.id)
  );
}

function createHistory(
  scripts: readonly Script[],
  pickups: readonly Pickup[],
  { pickupsByCode, codeChecks }: CodeFacts,
): PrescriptionHistory {
  const pickupsByNumber = keyBy(pickups, pickup => pickup.supply?.supplyNumber);
  const facts = { pickupsByNumber, pickupsByCode, codeChecks };
  // Of two scripts for one supply, the one that was activated last counts.
  const savedScripts = toSorted(scripts, compareLatestFirst).filter(
    (script, index, sorted) =>
      index === 0 || script.supplyNumber !== sorted[index - 1]?.supplyNumber,
  );
  const usedNumbers = listUsedNumbers(savedScripts, pickups, facts);
  return { savedScripts, usedNumbers, nextNumber: Math.min(...usedNumbers) - 1, facts };
}

/** Returns the first of `latestFirst` that the user has not abandoned by reactivating an earlier one. */
function findLatestScript(latestFirst: readonly Script[]): Script | undefined {
  const lastActivatedAt = latestFirst.reduce(
    (latest, { savedState, activatedAt }) =>
      savedState === 'superseded' ? latest : Math.max(latest, activatedAt),
    -Infinity,
  );
  const isAbandoned = (script: Script) =>
    script.savedState === 'superseded' && script.activatedAt < lastActivatedAt;
  return latestFirst.find(script => !isAbandoned(script));
}

/** Names each field, because a spread is several times slower and a summary copies every script. */
function createSupply(
  script: Script,
  savedScript: Script,
  { nextNumber, facts }: PrescriptionHistory,
): ResolvedScript {
  const isUsed = script.supplyNumber > nextNumber;
  return {
    state: isUsed ? 'dispensed' : 'superseded',
    savedScript,
    isUsed,
    pickupDate: findScriptPickup(script, facts)?.date ?? null,
    check: findScriptCheck(script, facts),
    id: script.id,
    medicationId: script.medicationId,
    prescriptionId: script.prescriptionId,
    supplyNumber: script.supplyNumber,
    source: script.source,
    code: script.code,
    link: script.link,
    isPaperRepeat: script.isPaperRepeat,
    prescriber: script.prescriber,
    scriptDate: script.scriptDate,
    expiryDate: script.expiryDate,
    repeatsTotal: script.repeatsTotal,
    repeatsLeft: script.repeatsLeft,
    isFirstSupplyPending: script.isFirstSupplyPending,
    quantity: script.quantity,
    location: script.location,
    supplyIntervalDays: script.supplyIntervalDays,
    savedState: script.savedState,
    savedDate: script.savedDate,
    activatedAt: script.activatedAt,
    supersededSupplyId: script.supersededSupplyId,
    locationSavedAt: script.locationSavedAt,
  };
}

/** An abandoned script is dropped once the prescription reaches its supply. */
function listSavedSupplies(latestScript: Script, history: PrescriptionHistory): ResolvedScript[] {
  const isAbandoned = (script: Script) => script.supplyNumber < latestScript.supplyNumber;
  const isReached = (script: Script) => script.supplyNumber >= history.nextNumber;
  return history.savedScripts
    .filter(script => !(isAbandoned(script) && isReached(script)))
    .map(script => createSupply(script, script, history));
}

/** Copies the script saved before `supplyNumber`, without its code. Null if there is none. */
function deriveSupply(supplyNumber: number, history: PrescriptionHistory): ResolvedScript | null {
  const earlierScripts = history.savedScripts.filter(script => script.supplyNumber > supplyNumber);
  const savedScript = findLatestScript(earlierScripts);
  if (!savedScript) {
    return null;
  }
  const { prescriptionId } = savedScript;
  const usedCount = history.usedNumbers.filter(
    number => number > supplyNumber && number <= savedScript.supplyNumber,
  ).length;
  // If two devices saved one code under different prescriptions, the one with the pickup continues.
  const usedSupply = findScriptPickup(savedScript, history.facts)?.supply;
  const isDuplicate = usedSupply ? usedSupply.prescriptionId !== prescriptionId : false;
  const script: Script = {
    ...savedScript,
    id: getSupplyId({ prescriptionId, supplyNumber }),
    supplyNumber,
    code: null,
    link: null,
    repeatsLeft: countRepeatsAfterPickup(savedScript, usedCount),
    isFirstSupplyPending: false,
    savedState: isDuplicate ? 'superseded' : savedScript.savedState,
    supersededSupplyId: null,
  };
  return createSupply(script, savedScript, history);
}

/** Returns the supplies with no script of their own: each collected one, and the next if one is left. */
function listDerivedSupplies(
  savedSupplies: readonly ResolvedScript[],
  history: PrescriptionHistory,
): ResolvedScript[] {
  const { usedNumbers, nextNumber, facts } = history;
  if (usedNumbers.length === 0) {
    return [];
  }
  const savedNumbers = new Set(savedSupplies.map(supply => supply.supplyNumber));
  const collectedNumbers = usedNumbers.filter(number => facts.pickupsByNumber.has(number));
  return [...collectedNumbers, nextNumber]
    .filter(number => !savedNumbers.has(number))
    .flatMap(number => deriveSupply(number, history) ?? [])
    .filter(supply => supply.isUsed || supply.repeatsLeft > 0);
}

/**
 * Lists the supplies of one prescription from its saved `scripts` and its `pickups`. The supplies
 * left are those of the latest script, minus the ones that were used from that script on.
 */
export function buildPrescription(
  scripts: readonly [Script, ...Script[]],
  pickups: readonly Pickup[],
  codeFacts: CodeFacts,
): Prescription {
  const history = createHistory(scripts, pickups, codeFacts);
  const latestScript = findLatestScript(history.savedScripts) ?? scripts[0];
  const savedSupplies = listSavedSupplies(latestScript, history);
  const derivedSupplies = listDerivedSupplies(savedSupplies, history);
  const supplies = toSorted([...savedSupplies, ...derivedSupplies], compareLatestFirst);

  // The current supply is the later of the latest script's and the one after the last pickup.
  const currentNumber = Math.min(latestScript.supplyNumber, history.nextNumber);
  const currentSupply =
    supplies.find(supply => supply.supplyNumber >= currentNumber) ??
    createSupply(latestScript, latestScript, history);
  return { supplies, currentSupply };
}
