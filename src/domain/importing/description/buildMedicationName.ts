import { findForm } from './formKeywords';
import { appendFormVariant } from './formVariants';
import { MAX_NAME_LENGTH } from '../../limits';

const RELEASE_ABBREVIATIONS: [RegExp, string][] = [
  [/\b((mod\.?|modified|prolonged)[ -]rel(ease)?|m\/r)\b/gi, 'MR'],
  [/\b(ext\.?|extended)[ -]rel(ease)?\b/gi, 'XR'],
  [/\b((sust\.?|sustained|slow)[ -]rel(ease)?|s\/r)\b/gi, 'SR'],
  [/\b(controlled[ -]rel(ease)?|c\/r)\b/gi, 'CR'],
];
export const RELEASE_FORM_PATTERN = /\b(XR|SR|MR|CR|ER|XL|LA|CD)\b/i;
const FORM_QUALIFIER_PATTERN =
  /^\(?(oral|eye|ear|eye\/ear|nasal|nose|topical|transdermal|chewable|for|film|enteric|coated|(film|enteric)-coated|[-,:(]*)\)?$/i;
const INGREDIENT_PATTERN = /\((?!as |blister|bottle|pack|r?pbs)[a-z][a-z /+&,-]{3,}\)/i;
const NAME_PATTERN = /^[a-zà-ÿ][a-zà-ÿ\d ()+&/'.,-]+$/i;
const ACRONYM_PATTERN = /^(CFC|HCT|ODT)$/;

function isFormWord(word: string): boolean {
  return findForm(word) !== undefined;
}

function trimFormWords(head: string): string {
  const words = head.split(' ');
  const isNameWord = (word: string) =>
    !isFormWord(word) && !FORM_QUALIFIER_PATTERN.test(word.replace(RELEASE_FORM_PATTERN, ''));
  return words.slice(0, words.map(isNameWord).lastIndexOf(true) + 1).join(' ');
}

/** Shortens "Metformin tablet containing metformin hydrochloride" to its last two words. */
function removeFormPhrase(head: string): string {
  const [product = '', contents] = head.split(/ containing /i).map(trimFormWords);
  if (!contents) {
    return product;
  }
  const [firstWord = ''] = product.toLowerCase().split(' ');
  return contents.toLowerCase().includes(firstWord) ? contents : `${product} (${contents})`;
}

/** A name that is printed in capitals becomes "Lipitor (atorvastatin)". */
function normalizeCase(name: string): string {
  if (name !== name.toUpperCase()) {
    return name.charAt(0).toUpperCase() + name.slice(1);
  }
  return name
    .replace(/[A-Z]{3,}/g, word =>
      ACRONYM_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/\([^()]+\)/g, ingredient => ingredient.toLowerCase());
}

export function abbreviateReleaseForm(description: string): string {
  return RELEASE_ABBREVIATIONS.reduce(
    (text, [pattern, abbreviation]) => text.replace(pattern, abbreviation),
    description,
  );
}

/**
 * Builds the name from the text on each side of the strength. It keeps the release form and the
 * form's variant, because such a product must never match the plain one.
 */
export function buildMedicationName(head: string, tail: string): string | undefined {
  const baseName = removeFormPhrase(head)
    .replace(/[,:-]$/, '')
    .replace(/\([^()]+$/, '$&)');
  if (!NAME_PATTERN.test(baseName)) {
    return undefined;
  }
  const releaseForm = RELEASE_FORM_PATTERN.test(baseName)
    ? undefined
    : RELEASE_FORM_PATTERN.exec(`${head} ${tail}`)?.[0].toUpperCase();
  const ingredient = INGREDIENT_PATTERN.exec(tail)?.[0];
  const productName = normalizeCase([baseName, releaseForm, ingredient].filter(Boolean).join(' '));
  const name = appendFormVariant(productName, `${head} ${tail}`);
  return name.length <= MAX_NAME_LENGTH ? name : undefined;
}
