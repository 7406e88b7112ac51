import { type CodeCheck, findCodeCheck } from './codeCheck';
import type { Script } from './script';
import type { Pickup } from '../stock/stockEvent';

/** What is known of codes, whichever prescription they are saved under. */
export type CodeFacts = {
  pickupsByCode: ReadonlyMap<string | null, Pickup>;
  codeChecks: readonly CodeCheck[];
};

/** Adds the pickups of one prescription, each under the number of the first supply that it used. */
export type DispensingFacts = CodeFacts & {
  pickupsByNumber: ReadonlyMap<number | undefined, Pickup>;
};

export function findScriptPickup(script: Script, facts: DispensingFacts): Pickup | undefined {
  return (
    facts.pickupsByNumber.get(script.supplyNumber) ??
    (script.code === null ? undefined : facts.pickupsByCode.get(script.code))
  );
}

/** A recorded pickup overrides what eRx said of the code. */
export function findScriptCheck(script: Script, facts: DispensingFacts): CodeCheck | null {
  return findScriptPickup(script, facts) ? null : findCodeCheck(facts.codeChecks, script.code);
}

function isDispensed(script: Script, facts: DispensingFacts): boolean {
  return (
    findScriptPickup(script, facts) !== undefined ||
    findScriptCheck(script, facts)?.status === 'dispensed'
  );
}

/** Returns the numbers of the supplies that a pickup used, or that eRx reported as dispensed. */
export function listUsedNumbers(
  scripts: readonly Script[],
  pickups: readonly Pickup[],
  facts: DispensingFacts,
): number[] {
  const usedNumbers = new Set<number>();
  for (const { supply, supplyCount } of pickups) {
    for (let offset = 0; supply && offset < supplyCount; offset++) {
      usedNumbers.add(supply.supplyNumber - offset);
    }
  }
  for (const script of scripts) {
    if (isDispensed(script, facts)) {
      usedNumbers.add(script.supplyNumber);
    }
  }
  return [...usedNumbers];
}
