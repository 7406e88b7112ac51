import { sortBy, uniq } from 'es-toolkit/array';

import type { Strength } from '../medications/matching/compareStrengths';
import {
  compareWithMedication,
  listSavedProducts,
} from '../medications/matching/compareWithMedication';
import { listAllTerms } from '../medications/matching/listDifferences';
import { isActiveMedication, type Medication } from '../medications/medication';

/** The earlier `createdAt` first. */
export type DuplicatePair = [Medication, Medication];

const ABSENT_STRENGTH_KEY = 'absent';
const ANY_STRENGTH_KEY = 'any';

/** A strength that cannot be compared counts as equal, because the user is then asked. */
function isSameProduct(left: Medication, right: Medication): boolean {
  return listSavedProducts(right).some(product =>
    compareWithMedication(left, product).differences.every(kind => kind === 'unknownStrength'),
  );
}

/** True for one person's two active medications of one product, unless the user keeps both. */
export function areDuplicates(left: Medication, right: Medication): boolean {
  return (
    left.profileId === right.profileId &&
    isActiveMedication(left) &&
    isActiveMedication(right) &&
    !left.separateMedicationIds.includes(right.id) &&
    !right.separateMedicationIds.includes(left.id) &&
    isSameProduct(left, right)
  );
}

/** Equal strengths share a key: their numbers as written, in milligrams, or per millilitre. */
function listStrengthKeys({ amounts, volume }: Strength): string[] {
  const toKey = (numbers: number[]) =>
    numbers
      .map(number => number.toPrecision(9))
      .sort()
      .join();
  return [
    toKey(amounts.map(({ number }) => number)),
    toKey(amounts.map(({ value }) => value)),
    toKey(amounts.map(({ value }) => value / (volume ?? 1))),
  ];
}

/** Returns the keys under which `medication` is indexed, and those under which a duplicate would be. */
function listProductKeys(medication: Medication) {
  const indexKeys: string[] = [];
  const lookupKeys: string[] = [];
  for (const product of listSavedProducts(medication)) {
    const hasStrength = product.strength.amounts.length > 0;
    const strengthKeys = hasStrength ? listStrengthKeys(product.strength) : [ABSENT_STRENGTH_KEY];
    const nameKeys = listAllTerms(product).flatMap(({ words }) => [
      words.join(''),
      [...words].sort().join(''),
    ]);
    const addName = (strengthKey: string) => nameKeys.map(nameKey => `${nameKey}/${strengthKey}`);
    indexKeys.push(...[...strengthKeys, ANY_STRENGTH_KEY].flatMap(addName));
    lookupKeys.push(
      ...(hasStrength ? [...strengthKeys, ABSENT_STRENGTH_KEY] : [ANY_STRENGTH_KEY]).flatMap(
        addName,
      ),
    );
  }
  return { indexKeys: uniq(indexKeys), lookupKeys: uniq(lookupKeys) };
}

/**
 * Pairs each of one profile's `medications` with an earlier duplicate, if it has one. Only those that
 * share a name and a strength key are compared, so the cost is linear in the number of products.
 */
export function listDuplicatePairs(medications: readonly Medication[]): DuplicatePair[] {
  const medicationsByKey = new Map<string, Medication[]>();
  const pairs: DuplicatePair[] = [];
  for (const medication of sortBy(medications.filter(isActiveMedication), ['createdAt', 'id'])) {
    const { indexKeys, lookupKeys } = listProductKeys(medication);
    const earlierMedication = lookupKeys
      .map(key => medicationsByKey.get(key)?.find(other => areDuplicates(other, medication)))
      .find(other => other !== undefined);
    if (earlierMedication) {
      pairs.push([earlierMedication, medication]);
    }
    for (const key of indexKeys) {
      const group = medicationsByKey.get(key) ?? [];
      group.push(medication);
      medicationsByKey.set(key, group);
    }
  }
  return pairs;
}
