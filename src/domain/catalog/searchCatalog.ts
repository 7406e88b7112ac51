import { dropWhile, uniq } from 'es-toolkit/array';

import { hasApproximatePrefix } from './hasApproximatePrefix';
import type { CatalogEntry } from './listCatalogEntries';
import { type IndexedEntry, loadCatalogIndex } from './loadCatalogIndex';
import { splitWords } from './splitWords';
import { normalizeText } from '../importing/normalizeText';
import { MAX_NAME_LENGTH } from '../limits';
import { FILLER_WORDS, MANUFACTURERS } from '../medications/matching/nameVocabulary';

const MAX_RESULT_COUNT = 20;
/** A shorter term is within that many edits of unrelated names. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Drops a manufacturer's prefix, as in "APO-Atorvastatin". The last term may still be incomplete. */
function parseQuery(query: string): string[] {
  const terms = splitWords(normalizeText(query).slice(0, MAX_NAME_LENGTH));
  return dropWhile(
    terms,
    (term, index) =>
      index < terms.length - 1 && (MANUFACTURERS.has(term) || FILLER_WORDS.has(term)),
  );
}

/** Returns the catalog's words that start with `term`, allowing no more edits than it needs. */
function listCompletions(term: string): string[] {
  const { words } = loadCatalogIndex();
  const exactWords = words.filter(word => word.startsWith(term));
  if (exactWords.length > 0 || term.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return exactWords;
  }
  const oneEditWords = words.filter(word => hasApproximatePrefix(word, term, 1));
  if (oneEditWords.length > 0 || term.length < MIN_LENGTH_FOR_TWO_EDITS) {
    return oneEditWords;
  }
  return words.filter(word => word[0] === term[0] && hasApproximatePrefix(word, term, 2));
}

function hasTerm({ entry, words }: IndexedEntry, term: string): boolean {
  return (
    words.some(word => word.startsWith(term)) ||
    entry.form.startsWith(term) ||
    `${entry.unit}s`.startsWith(term) ||
    entry.strengths.some(strength => strength.startsWith(term))
  );
}

/** A term that no entry has, such as a salt or "mg", is ignored. */
function filterByTerm(entries: IndexedEntry[], term: string): IndexedEntry[] {
  const matches = entries.filter(entry => hasTerm(entry, term));
  return matches.length > 0 ? matches : entries;
}

function compareSortKeys(left: IndexedEntry, right: IndexedEntry): number {
  if (left.sortKey === right.sortKey) {
    return 0;
  }
  return left.sortKey < right.sortKey ? -1 : 1;
}

/**
 * Returns the entries for a partly typed name, best first. The first term of `query` selects them
 * by name, ingredient or former spelling, and each later term narrows the selection.
 */
export function searchCatalog(query: string): CatalogEntry[] {
  const terms = parseQuery(query);
  const [firstTerm, ...otherTerms] = terms;
  if (!firstTerm) {
    return [];
  }
  const { entriesByWord } = loadCatalogIndex();
  const completions = listCompletions(firstTerm);
  const candidates = uniq(completions.flatMap(word => entriesByWord.get(word) ?? []));
  const matches = otherTerms.reduce(filterByTerm, candidates).sort(compareSortKeys);
  const compactQuery = terms.join('');
  const exactMatches = matches.filter(({ compactName }) => compactName === compactQuery);
  const completionSet = new Set(completions);
  const nameMatches = matches.filter(({ words }) => completionSet.has(words[0] ?? ''));
  return uniq([...exactMatches, ...nameMatches, ...matches])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry }) => entry);
}

/** Returns the entry that fills exactly this name, form and unit. */
export function findCatalogEntry({
  name,
  form,
  unit,
}: Pick<CatalogEntry, 'name' | 'form' | 'unit'>): CatalogEntry | undefined {
  return searchCatalog(name).find(
    entry => entry.name === name && entry.form === form && entry.unit === unit,
  );
}
