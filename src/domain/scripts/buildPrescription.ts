import { orderBy, uniqBy } from 'es-toolkit/array';

import {
  type CodeFacts,
  type DispensingFacts,
  findScriptCheck,
  findScriptPickup,
  listUsedNumbers,
} from './dispensingFacts';
import { countRepeatsAfterPickup, type Script, type ScriptSupply } from './script';
import { getSupplyId } from './supply';
import type { Pickup } from '../stock/stockEvent';

// Supply numbers count down: the lower the number, the later the supply.

export type Prescription = {
  /** The supplies that are saved or collected, and the one after the last collected. Latest first. */
  supplies: ScriptSupply[];
  /** The supply to collect next, or the last one if none is left. */
  currentSupply: ScriptSupply;
};

type PrescriptionHistory = {
  /** One for each saved supply, latest first. */
  savedScripts: readonly Script[];
  usedNumbers: readonly number[];
  /** The number of the supply after the last used one, or Infinity if none is used. */
  nextNumber: number;
  facts: DispensingFacts;
};

function createHistory(
  scripts: readonly Script[],
  pickups: readonly Pickup[],
  codeFacts: CodeFacts,
): PrescriptionHistory {
  const pickupsByNumber = new Map(pickups.map(pickup => [pickup.supply?.supplyNumber, pickup]));
  const facts = { pickupsByNumber, ...codeFacts };
  // Of two scripts for one supply, the one that was activated last counts.
  const savedScripts = uniqBy(
    orderBy(scripts, ['supplyNumber', 'activatedAt', 'id'], ['asc', 'desc', 'desc']),
    script => script.supplyNumber,
  );
  const usedNumbers = listUsedNumbers(savedScripts, pickups, facts);
  return { savedScripts, usedNumbers, nextNumber: Math.min(...usedNumbers) - 1, facts };
}

/** Returns the first of `latestFirst` that the user has not abandoned by reactivating an earlier one. */
function findLatestScript(latestFirst: readonly Script[]): Script | undefined {
  const lastActivatedAt = Math.max(
    ...latestFirst
      .filter(script => script.savedState !== 'superseded')
      .map(script => script.activatedAt),
  );
  const isAbandoned = (script: Script) =>
    script.savedState === 'superseded' && script.activatedAt < lastActivatedAt;
  return latestFirst.find(script => !isAbandoned(script));
}

function createSupply(
  script: Script,
  savedScript: Script,
  { nextNumber, facts }: PrescriptionHistory,
): ScriptSupply {
  return {
    savedScript,
    isUsed: script.supplyNumber > nextNumber,
    pickupDate: findScriptPickup(script, facts)?.date ?? null,
    check: findScriptCheck(script, facts),
    ...script,
  };
}

/** An abandoned script is dropped once the prescription reaches its supply. */
function listSavedSupplies(latestScript: Script, history: PrescriptionHistory): ScriptSupply[] {
  const isAbandoned = (script: Script) => script.supplyNumber < latestScript.supplyNumber;
  const isReached = (script: Script) => script.supplyNumber >= history.nextNumber;
  return history.savedScripts
    .filter(script => !(isAbandoned(script) && isReached(script)))
    .map(script => createSupply(script, script, history));
}

/** Copies the script saved before `supplyNumber`, without its code. Null if there is none. */
function deriveSupply(supplyNumber: number, history: PrescriptionHistory): ScriptSupply | null {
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
  savedSupplies: readonly ScriptSupply[],
  history: PrescriptionHistory,
): ScriptSupply[] {
  const { usedNumbers, nextNumber, facts } = history;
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
  const supplies = orderBy([...savedSupplies, ...derivedSupplies], ['supplyNumber'], ['asc']);

  // The current supply is the later of the latest script's and the one after the last pickup.
  const currentNumber = Math.min(latestScript.supplyNumber, history.nextNumber);
  const currentSupply =
    supplies.find(supply => supply.supplyNumber >= currentNumber) ??
    createSupply(latestScript, latestScript, history);
  return { supplies, currentSupply };
}
