import { orderBy, uniq, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { type CodeCheck, findCodeCheck } from './codeCheck';
import { countRepeatsAfterPickup, type Script, type ScriptSupply } from './script';
import { getSupplyId } from './supply';
import type { Pickup } from '../stock/stockEvent';

export type Prescription = {
  /** The supplies that are saved or collected, and the one after the last collected. Latest first. */
  supplies: ScriptSupply[];
  /** The supply to collect next, or the last one if none is left. */
  currentSupply: ScriptSupply;
};

/** What is known of codes, whichever prescription they are saved under. */
export type CodeFacts = {
  pickupsByCode: ReadonlyMap<string | null, Pickup>;
  codeChecks: readonly CodeCheck[];
};

/** Returns the first of `latestFirst` that the user has not abandoned by reactivating an earlier one. */
function findLatestScript(latestFirst: readonly Script[]): Script | undefined {
  const lastActivatedAt = Math.max(
    ...latestFirst
      .filter(script => script.savedState !== 'superseded')
      .map(script => script.activatedAt),
  );
  return latestFirst.find(
    script => script.savedState !== 'superseded' || script.activatedAt >= lastActivatedAt,
  );
}

function listUsedNumbers({ supply, supplyCount }: Pickup): number[] {
  return supply ? range(supplyCount).map(offset => supply.supplyNumber - offset) : [];
}

/**
 * Lists the supplies of one prescription from its saved `scripts` and its `pickups`. The supplies
 * left are those of the latest script, minus the ones that were used from that script on.
 */
export function buildPrescription(
  scripts: readonly [Script, ...Script[]],
  pickups: readonly Pickup[],
  { pickupsByCode, codeChecks }: CodeFacts,
): Prescription {
  const pickupsByNumber = new Map(pickups.map(pickup => [pickup.supply?.supplyNumber, pickup]));
  const findPickup = ({ supplyNumber, code }: Script) =>
    pickupsByNumber.get(supplyNumber) ?? (code === null ? undefined : pickupsByCode.get(code));
  const findCheck = (script: Script) =>
    findPickup(script) ? null : findCodeCheck(codeChecks, script.code);

  const savedScripts = uniqBy(
    orderBy(scripts, ['supplyNumber', 'activatedAt', 'id'], ['asc', 'desc']),
    script => script.supplyNumber,
  );
  const latestScript = findLatestScript(savedScripts) ?? scripts[0];
  const usedNumbers = uniq([
    ...pickups.flatMap(listUsedNumbers),
    ...savedScripts
      .filter(script => findPickup(script) ?? findCheck(script)?.status === 'dispensed')
      .map(script => script.supplyNumber),
  ]);
  // Infinity until a supply is used.
  const nextNumber = Math.min(...usedNumbers) - 1;

  function createSupply(script: Script, savedScript: Script): ScriptSupply {
    return {
      savedScript,
      isUsed: script.supplyNumber > nextNumber,
      pickupDate: findPickup(script)?.date ?? null,
      check: findCheck(script),
      ...script,
    };
  }

  /** Returns no supply if no saved script precedes `supplyNumber`. */
  function deriveSupply(supplyNumber: number): ScriptSupply[] {
    const source = findLatestScript(
      savedScripts.filter(script => script.supplyNumber > supplyNumber),
    );
    if (!source) {
      return [];
    }
    const { prescriptionId } = source;
    const usedCount = usedNumbers.filter(
      number => number > supplyNumber && number <= source.supplyNumber,
    ).length;
    // Two devices saved one code under different prescriptions. The one with the pickup continues.
    const isDuplicate = (findPickup(source)?.supply ?? source).prescriptionId !== prescriptionId;
    const script: Script = {
      ...source,
      id: getSupplyId({ prescriptionId, supplyNumber }),
      supplyNumber,
      code: null,
      link: null,
      repeatsLeft: countRepeatsAfterPickup(source, usedCount),
      isFirstSupplyPending: false,
      savedState: isDuplicate ? 'superseded' : source.savedState,
      supersededSupplyId: null,
    };
    return [createSupply(script, source)];
  }

  // An abandoned script is dropped once the prescription reaches its supply.
  const savedSupplies = savedScripts
    .filter(
      ({ supplyNumber }) => supplyNumber >= latestScript.supplyNumber || supplyNumber < nextNumber,
    )
    .map(script => createSupply(script, script));
  const savedNumbers = new Set(savedSupplies.map(supply => supply.supplyNumber));
  const derivedSupplies = [...usedNumbers.filter(number => pickupsByNumber.has(number)), nextNumber]
    .filter(number => !savedNumbers.has(number))
    .flatMap(deriveSupply)
    .filter(supply => supply.isUsed || supply.repeatsLeft > 0);
  const supplies = orderBy([...savedSupplies, ...derivedSupplies], ['supplyNumber'], ['asc']);
  const currentNumber = Math.min(latestScript.supplyNumber, nextNumber);
  return {
    supplies,
    currentSupply:
      supplies.find(supply => supply.supplyNumber >= currentNumber) ??
      createSupply(latestScript, latestScript),
  };
}
