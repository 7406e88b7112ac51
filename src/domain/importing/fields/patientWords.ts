import { deburr } from 'es-toolkit/string';

import { isFirstProductWord, isProductWord } from './productWords';
import { hasApproximatePrefix } from '../../catalog/hasApproximatePrefix';
import { MANUFACTURERS } from '../../medications/matching/nameVocabulary';

/** A shorter name occurs inside, or within one edit of, too many unrelated words. */
const MIN_DISTINCTIVE_LENGTH = 5;
/** Recognition may join initials to a name, as in "MJCITIZEN". */
const MAX_INITIAL_COUNT = 2;
const BRACKETED_TEXT_PATTERN = / ?[([]([^()[\]]+)[)\]]/g;

/** Returns the words of `text` without case, accents, apostrophes or digits misread for letters. */
export function splitNameWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .replace(/'s\b|'/g, '')
    .split(/[^a-z\d]+/)
    .filter(word => /[a-z]/.test(word))
    .map(word => word.replace(/0/g, 'o').replace(/1/g, 'i'));
}

/** True when `word` is `patientWord`, or may be that word misread or joined to another. */
function matchesPatientWord(word: string, patientWord: string): boolean {
  const isSimilar =
    patientWord.length < MIN_DISTINCTIVE_LENGTH
      ? word.startsWith(patientWord) || word.endsWith(patientWord)
      : word.includes(patientWord) ||
        hasApproximatePrefix(word, patientWord, 1) ||
        hasApproximatePrefix(word.slice(1), patientWord, 1);
  // "Candesartan" is not a misreading of "Tan".
  return word === patientWord || (isSimilar && !isProductWord(word));
}

export function hasPatientWord(text: string, patientWords: readonly string[]): boolean {
  return splitNameWords(text).some(word =>
    patientWords.some(patientWord => matchesPatientWord(word, patientWord)),
  );
}

/** True when `text` has only initials and the patient's words, and no part of a product's name. */
function isPatientText(text: string, patientWords: readonly string[]): boolean {
  const isPatientWord = (word: string) =>
    patientWords.some(
      patientWord =>
        word.length <= patientWord.length + MAX_INITIAL_COUNT &&
        matchesPatientWord(word, patientWord),
    ) && !isProductWord(word);
  const words = splitNameWords(text);
  return words.length > 0 && words.every(word => word.length === 1 || isPatientWord(word));
}

/**
 * Removes the patient's name where the rest of the item is certain to be intact: alone in brackets,
 * or before a known product. Elsewhere it stays, and the field that has it must be omitted.
 */
export function removePatientWords(line: string, patientWords: readonly string[]): string {
  const tokens = line
    .replace(BRACKETED_TEXT_PATTERN, (match, text: string) =>
      hasPatientWord(text, patientWords) && isPatientText(text, patientWords) ? '' : match,
    )
    .trim()
    .split(' ');
  const itemIndex = tokens.findIndex(token => !isPatientText(token, patientWords));
  const [itemWord = ''] = splitNameWords(tokens[itemIndex] ?? '');
  const isBeforeProduct =
    itemIndex > 0 && (isFirstProductWord(itemWord) || MANUFACTURERS.has(itemWord));
  return tokens.slice(isBeforeProduct ? itemIndex : 0).join(' ');
}
