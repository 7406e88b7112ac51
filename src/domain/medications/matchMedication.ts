import type { Medication } from './medication';

type MatchFields = Pick<Medication, 'name' | 'strength' | 'prescriber'>;

/** With the same prescriber, updating the card is the default; otherwise the user chooses. */
export type MedicationMatch = { medication: Medication; isSamePrescriber: boolean };

/** Ignores case and spacing. A release form such as XR is part of the name, so it must match. */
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

/** Returns the medication, among those of one profile, that a script with `fields` is a repeat of. */
export function matchMedication(
  medications: readonly Medication[],
  fields: MatchFields,
): MedicationMatch | null {
  const strength = normalizeForMatching(fields.strength);
  const prescriber = normalizePrescriber(fields.prescriber);
  const matches = medications
    .filter(medication => hasName(medication, fields.name))
    .filter(medication => normalizeForMatching(medication.strength) === strength)
    .map(medication => ({
      medication,
      isSamePrescriber: normalizePrescriber(medication.prescriber) === prescriber,
    }));
  return matches.find(match => match.isSamePrescriber) ?? matches[0] ?? null;
}

export function matchesSearch({ name, strength, aliases }: Medication, query: string): boolean {
  const normalizedQuery = normalizeForMatching(query);
  return [name, ...aliases].some(candidate =>
    normalizeForMatching(candidate + strength).includes(normalizedQuery),
  );
}
