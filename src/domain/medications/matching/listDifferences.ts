import { isSubset } from 'es-toolkit/array';

import { compareStrengths, type Strength } from './compareStrengths';
import { DISTINCT_SALTS, SALTS } from './nameVocabulary';
import { isSameTerm, type NameTerm } from './parseNameTerms';
import type { Product } from './parseProduct';
import { isSameFormVariant } from '../../importing/description/formVariants';
import type { MedicationForm } from '../medication';

/** A reason why a script may not be for a medication. */
export type Difference =
  | 'name'
  | 'form'
  | 'strength'
  | 'formVariant'
  | 'releaseForm'
  | 'salt'
  | 'unknownStrength'
  | 'brand';

/** A script may call a pen an injection, and an injection may have been saved as `other`. */
const COMPATIBLE_FORMS: readonly (readonly MedicationForm[])[] = [
  ['pen', 'injection'],
  ['injection', 'other'],
];

/** Returns the term that both products are known by, as each of them writes it. */
function findSharedTerm(left: Product, right: Product): [NameTerm, NameTerm] | undefined {
  if (left.ingredient && right.ingredient && isSameTerm(left.ingredient, right.ingredient)) {
    return [left.ingredient, right.ingredient];
  }
  const pairs = listAllTerms(left)
    .flatMap(leftTerm => listAllTerms(right).map((term): [NameTerm, NameTerm] => [leftTerm, term]))
    .filter(pair => isSameTerm(...pair));
  const sharedTerms = pairs.flat();
  // One shared term is not enough: `Insulin (NovoRapid)` is not `Insulin (Optisulin)`.
  const isIdentified = ({ terms, ingredient }: Product) =>
    isSubset(sharedTerms, terms) || (ingredient !== null && sharedTerms.includes(ingredient));
  return isIdentified(left) || isIdentified(right) ? pairs[0] : undefined;
}

export function listAllTerms({ terms, ingredient }: Product): NameTerm[] {
  return ingredient ? [...terms, ingredient] : terms;
}

/** True when each product has a salt that the other lacks. */
function hasSaltConflict(left: Product, right: Product): boolean {
  const hasOwnSalt = (product: Product, other: Product) =>
    product.words.some(word => SALTS.has(word) && !other.words.includes(word));
  return hasOwnSalt(left, right) && hasOwnSalt(right, left);
}

function isSameSalt(left: Product, right: Product): boolean {
  const distinctSalts = left.words
    .filter(word => right.words.includes(word))
    .flatMap(word => DISTINCT_SALTS.get(word) ?? []);
  return (
    !hasSaltConflict(left, right) &&
    distinctSalts.every(salt => left.words.includes(salt) === right.words.includes(salt))
  );
}

function isSameForm(left: Product, right: Product): boolean {
  const forms = [left.form, right.form].filter(form => form !== undefined);
  return new Set(forms).size < 2 || COMPATIBLE_FORMS.some(group => isSubset(group, forms));
}

/** Scripts by ingredient call every kind MR. Two named kinds, such as SR and XR, are two products. */
function isSameReleaseForm({ releaseForm: left }: Product, { releaseForm: right }: Product) {
  return left === right || (left !== null && right !== null && (left === 'mr' || right === 'mr'));
}

/** Puts the amounts of a combination that is written as `term` in the order of `targetTerm`. */
function reorderStrength(strength: Strength, [targetTerm, term]: [NameTerm, NameTerm]): Strength {
  const amounts = targetTerm.words.flatMap(
    word => strength.amounts[term.words.indexOf(word)] ?? [],
  );
  return amounts.length === strength.amounts.length ? { ...strength, amounts } : strength;
}

/** Returns how two products differ, most significant first. Their brands are not compared. */
export function listDifferences(saved: Product, incoming: Product): Difference[] {
  const sharedTerm = findSharedTerm(saved, incoming);
  const strengthComparison = compareStrengths(
    saved.strength,
    sharedTerm ? reorderStrength(incoming.strength, sharedTerm) : incoming.strength,
    saved.form ?? 'other',
  );
  const checks: [Difference, boolean][] = [
    ['name', !sharedTerm],
    ['form', !isSameForm(saved, incoming)],
    ['strength', strengthComparison === 'different'],
    ['formVariant', !isSameFormVariant(saved.formVariant, incoming.formVariant)],
    ['releaseForm', !isSameReleaseForm(saved, incoming)],
    ['salt', !isSameSalt(saved, incoming)],
    ['unknownStrength', strengthComparison === 'unknown'],
  ];
  return checks.filter(([, isDifferent]) => isDifferent).map(([difference]) => difference);
}
