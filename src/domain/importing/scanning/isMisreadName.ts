import { hasApproximatePrefix } from '../../catalog/hasApproximatePrefix';
import { loadCatalogIndex } from '../../catalog/loadCatalogIndex';
import { splitWords } from '../../catalog/splitWords';
import { isFirstProductWord, isProductWord } from '../fields/productWords';

/** A shorter brand that the catalog lacks is often one edit from a brand that it has. */
const MIN_MISSPELLING_LENGTH = 6;
const TERM_SEPARATOR_PATTERN = /[()+/&]| with | and /i;
const BRACKETED_TEXT_PATTERN = /\([^()]*\)/g;
/** A pharmacy's own brand, whose earlier words can be anything. */
const PHARMACY_BRAND_PATTERN = /^.*\b(chemist|pharmacy)\b/i;

function isUnknownWord(word: string): boolean {
  return /[a-z]/.test(word) && !isProductWord(word);
}

/** The word is not corrected, because it may be a similar name that the catalog lacks. */
function isMisspelledWord(word: string): boolean {
  return (
    word.length >= MIN_MISSPELLING_LENGTH &&
    isUnknownWord(word) &&
    loadCatalogIndex().words.some(
      catalogWord =>
        Math.abs(catalogWord.length - word.length) <= 1 &&
        hasApproximatePrefix(catalogWord, word, 1) &&
        hasApproximatePrefix(word, catalogWord, 1),
    )
  );
}

function hasUnknownPrefix(term: string): boolean {
  const words = splitWords(term.replace(PHARMACY_BRAND_PATTERN, ''));
  const productIndex = words.findIndex(isFirstProductWord);
  return productIndex > 0 && words.slice(0, productIndex).some(isUnknownWord);
}

function hasUnknownBracket(name: string): boolean {
  const bracketedTexts = name.match(BRACKETED_TEXT_PATTERN) ?? [];
  return (
    splitWords(name).some(isFirstProductWord) &&
    bracketedTexts.some(text => splitWords(text).every(isUnknownWord))
  );
}

/**
 * True when `name` is a known product with a wrong letter, or with unknown words before it or in
 * its brackets. Those words may be the name of a patient who was not detected.
 */
export function isMisreadName(name: string): boolean {
  return (
    splitWords(name).some(isMisspelledWord) ||
    name.split(TERM_SEPARATOR_PATTERN).some(hasUnknownPrefix) ||
    hasUnknownBracket(name)
  );
}
