import { loadCatalogIndex } from '../../catalog/loadCatalogIndex';
import { FILLER_WORDS, MANUFACTURERS, SALTS } from '../../medications/matching/nameVocabulary';
import { findForm } from '../description/formKeywords';

/** Shorter first words, such as the "co" of Co-Diovan, also occur within other names. */
const MIN_FIRST_WORD_LENGTH = 4;

/** True when the lower-case `word` is known to occur in descriptions of medications. */
export function isProductWord(word: string): boolean {
  const vocabularies = [loadCatalogIndex().entriesByWord, SALTS, MANUFACTURERS, FILLER_WORDS];
  return vocabularies.some(vocabulary => vocabulary.has(word)) || findForm(word) !== undefined;
}

/** True when a brand or an ingredient of the catalog starts with the lower-case `word`. */
export function isFirstProductWord(word: string): boolean {
  const entries = loadCatalogIndex().entriesByWord.get(word) ?? [];
  return (
    word.length >= MIN_FIRST_WORD_LENGTH &&
    !SALTS.has(word) &&
    entries.some(({ words }) => words[0] === word)
  );
}
