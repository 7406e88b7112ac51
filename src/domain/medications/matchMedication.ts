import { filterByPreference } from '../collections';
import { compareWithMedication } from './matching/compareWithMedication';
import { inferIngredient } from './matching/inferIngredient';
import { listWords } from './matching/parseNameTerms';
import { parseProduct, type ProductFields } from './matching/parseProduct';
import type { Medication } from './medication';

export type MatchFields = ProductFields & Pick<Medication, 'prescriber'>;

/** With the same prescriber, updating the medication is the default; otherwise the user chooses. */
export type MedicationMatch = { medication: Medication; isSamePrescriber: boolean };

/** Ignores case and spacing. */
export function normalizeForMatching(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Also ignores the title and punctuation, so `Dr. A Lee` equals `A LEE`. */
export function normalizePrescriber(prescriber: string): string {
  return normalizeForMatching(prescriber.replace(/^\s*(dr|doctor)\b|[.,'’]/gi, ''));
}

export function hasName(medication: Pick<Medication, 'name' | 'aliases'>, name: string): boolean {
  return [medication.name, ...medication.aliases]
    .map(normalizeForMatching)
    .includes(normalizeForMatching(name));
}

/**
 * Returns the medication that is certainly the same product as a script with `fields`. Of several,
 * it prefers the one with the script's prescriber, and then the one with its exact name. A tie is
 * no match.
 */
export function matchMedication(
  medications: readonly Medication[],
  fields: MatchFields,
): MedicationMatch | null {
  const product = parseProduct(fields);
  const isSamePrescriber = ({ prescriber }: Medication) =>
    normalizePrescriber(prescriber) === normalizePrescriber(fields.prescriber);
  const [medication, ...equalMatches] = filterByPreference(
    medications.filter(saved => compareWithMedication(saved, product).differences.length === 0),
    [isSamePrescriber, saved => hasName(saved, fields.name)],
  );
  return medication && equalMatches.length === 0
    ? { medication, isSamePrescriber: isSamePrescriber(medication) }
    : null;
}

/** A whole brand or former name in `query`, such as Lasix or frusemide, finds its ingredient. */
export function matchesSearch(
  { name, ingredient, strength, aliases }: Medication,
  query: string,
): boolean {
  const normalizeSpelling = (text: string) => listWords(text).join('');
  // A name that was typed, or saved by version 1, has no stored ingredient.
  const knownIngredient = ingredient || inferIngredient(name);
  const strengthIndex = query.search(/\d|$/);
  const queryIngredient = inferIngredient(query.slice(0, strengthIndex));
  const isSameIngredient =
    queryIngredient !== '' &&
    normalizeSpelling(queryIngredient) === normalizeSpelling(knownIngredient);
  const queries = isSameIngredient
    ? [query, `${knownIngredient} ${query.slice(strengthIndex)}`]
    : [query];
  return [name, knownIngredient, ...aliases].some(candidate =>
    [normalizeForMatching, normalizeSpelling].some(normalize =>
      queries.some(text => normalize(`${candidate} ${strength}`).includes(normalize(text))),
    ),
  );
}
