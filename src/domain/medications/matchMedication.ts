import type { Medication } from './medication';

type MatchFields = Pick<Medication, 'name' | 'strength' | 'prescriber'>;

/** With the same prescriber, updating the medication is the default; otherwise the user chooses. */
export type MedicationMatch = { medication: Medication; isSamePrescriber: boolean };

const RELEASE_FORM_PATTERN = /\b(XR|SR|MR|CR|ER|XL|LA|CD|[a-z]+[ -]release)\b/i;
const BRACKETED_NAME_PATTERN = /^([^()]+)\(([^()]+)\)\s*$/;

/** Ignores case and spacing. A release form such as XR is part of the name, so it must match. */
export function normalizeForMatching(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Also ignores the title and punctuation, so `Dr. A Lee` equals `A LEE`. */
export function normalizePrescriber(prescriber: string): string {
  return normalizeForMatching(prescriber.replace(/^\s*(dr|doctor)\b|[.,'’]/gi, ''));
}

/** Also ignores notation: `100 micrograms` equals `100 µg`, and `875 mg + 125 mg` equals `875/125 mg`. */
export function normalizeStrength(strength: string): string {
  return normalizeForMatching(strength)
    .replace(/micrograms?|[μu]g/g, 'mcg')
    .replace(/milligrams?/g, 'mg')
    .replace(/,(?=\d{3})/g, '')
    .replace(/\+/g, '/')
    .replace(/(mg|mcg)(?=\/[\d.]+\1)/g, '');
}

export function hasName(medication: Pick<Medication, 'name' | 'aliases'>, name: string): boolean {
  return [medication.name, ...medication.aliases]
    .map(normalizeForMatching)
    .includes(normalizeForMatching(name));
}

/** Splits `Diabex XR (metformin)` into `Diabex XR` and `metformin XR`, both normalized. */
function listNameParts(name: string): string[] {
  const releaseForm = RELEASE_FORM_PATTERN.exec(name)?.[0] ?? '';
  const parts = BRACKETED_NAME_PATTERN.exec(name.replace(RELEASE_FORM_PATTERN, ''))?.slice(1) ?? [];
  return parts.map(part => normalizeForMatching(part + releaseForm));
}

/** A part must equal a whole name: `Coumadin (warfarin)` and `Marevan (warfarin)` are different products. */
function hasNamePart(medication: Medication, name: string): boolean {
  return [medication.name, ...medication.aliases].some(
    savedName =>
      listNameParts(name).includes(normalizeForMatching(savedName)) ||
      listNameParts(savedName).includes(normalizeForMatching(name)),
  );
}

/** Returns the medication, among those of one profile, that a script with `fields` is a repeat of. */
export function matchMedication(
  medications: readonly Medication[],
  fields: MatchFields,
): MedicationMatch | null {
  const strength = normalizeStrength(fields.strength);
  const prescriber = normalizePrescriber(fields.prescriber);
  const candidates = medications.filter(
    medication => normalizeStrength(medication.strength) === strength,
  );
  const exactMatches = candidates.filter(medication => hasName(medication, fields.name));
  const partialMatches = candidates.filter(medication => hasNamePart(medication, fields.name));
  const matches = (exactMatches.length > 0 ? exactMatches : partialMatches).map(medication => ({
    medication,
    isSamePrescriber: normalizePrescriber(medication.prescriber) === prescriber,
  }));
  return matches.find(match => match.isSamePrescriber) ?? matches[0] ?? null;
}

export function matchesSearch(
  { name, ingredient, strength, aliases }: Medication,
  query: string,
): boolean {
  const normalizedQuery = normalizeForMatching(query);
  return [name, ingredient, ...aliases].some(candidate =>
    normalizeForMatching(candidate + strength).includes(normalizedQuery),
  );
}
