import {
  CURRENT_NAMES,
  FILLER_WORDS,
  APPLICATION_SITES,
  MANUFACTURERS,
  SALTS,
} from './nameVocabulary';
import {
  abbreviateReleaseForm,
  RELEASE_FORM_PATTERN,
} from '../../importing/description/buildMedicationName';
import { findForm } from '../../importing/description/formKeywords';
import { normalizeText } from '../../importing/normalizeText';

/** One brand or ingredient in a name. `Lipitor (atorvastatin calcium)` has two. */
export type NameTerm = {
  text: string;
  /** The words that identify it: no salt, manufacturer, form, release form or strength. */
  words: string[];
  manufacturers: string[];
};

const FORMER_NAME_PATTERN = new RegExp(`\\b(${[...CURRENT_NAMES.keys()].join('|')})\\b`, 'g');
const SEPARATOR_PATTERN = /[\s()+&/,;:'-]+|\.(?!\d)/;
const BRACKET_PATTERN = /\([^()]*\)/g;

/** Returns the words of `text` in lower case and in their current spelling. */
export function listWords(text: string): string[] {
  return abbreviateReleaseForm(normalizeText(text.replace(/[®™]/g, '')))
    .toLowerCase()
    .replace(FORMER_NAME_PATTERN, name => CURRENT_NAMES.get(name) ?? name)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

function isDescriptiveWord(word: string): boolean {
  return (
    FILLER_WORDS.has(word) ||
    MANUFACTURERS.has(word) ||
    APPLICATION_SITES.has(word) ||
    RELEASE_FORM_PATTERN.test(word) ||
    findForm(word) !== undefined
  );
}

/** `strengthNumbers` are dropped, because a brand may repeat its strength, as `Noten 50` does. */
export function parseNameTerm(text: string, strengthNumbers: readonly number[] = []): NameTerm {
  const allWords = listWords(text);
  const words = allWords.filter(
    word => !isDescriptiveWord(word) && !strengthNumbers.includes(Number(word)),
  );
  // The name of a mineral, such as potassium chloride, consists of salts.
  const isMineral = words.every(word => SALTS.has(word));
  return {
    text: normalizeText(text),
    words: isMineral ? words : words.filter(word => !SALTS.has(word)),
    manufacturers: allWords.filter(word => MANUFACTURERS.has(word)),
  };
}

/** Returns the term outside the brackets, then each bracket that holds a brand or an ingredient. */
export function parseNameTerms(
  name: string,
  strengthNumbers: readonly number[] = [],
): [NameTerm, ...NameTerm[]] {
  const mainTerm = parseNameTerm(name.replace(BRACKET_PATTERN, ' '), strengthNumbers);
  const bracketedTerms = (name.match(BRACKET_PATTERN) ?? [])
    .map(bracket => parseNameTerm(bracket.slice(1, -1), strengthNumbers))
    .filter(({ words }) => words.some(word => !SALTS.has(word)));
  // A name such as "Eye drops" has only descriptive words.
  const words = mainTerm.words.length > 0 ? mainTerm.words : listWords(name);
  return [{ ...mainTerm, words }, ...bracketedTerms];
}

/** Ignores spacing, and the order of a combination's ingredients. */
export function isSameTerm({ words: left }: NameTerm, { words: right }: NameTerm): boolean {
  return (
    left.length > 0 &&
    (left.join('') === right.join('') || [...left].sort().join() === [...right].sort().join())
  );
}
