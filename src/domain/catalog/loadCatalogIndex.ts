import catalog from './catalog.json';
import type { CatalogIngredient } from './catalogSchema';
import { type CatalogEntry, listCatalogEntries } from './listCatalogEntries';
import { splitWords } from './splitWords';

export type IndexedEntry = {
  entry: CatalogEntry;
  /** The name in lower case, without spaces or punctuation. */
  compactName: string;
  /** The words of the name, then `compactName`, then those of the ingredient and its other names. */
  words: string[];
  /** Orders single ingredients before combinations, ingredients before brands, then by name. */
  sortKey: string;
};

type CatalogIndex = { entriesByWord: ReadonlyMap<string, IndexedEntry[]>; words: string[] };

let catalogIndex: CatalogIndex | undefined;

function indexIngredient(catalogIngredient: CatalogIngredient): IndexedEntry[] {
  const { ingredient, otherNames = [] } = catalogIngredient;
  const ingredientWords = splitWords(`${ingredient} ${otherNames.join(' ')}`);
  const ingredientCount = ingredient.split('+').length;
  return listCatalogEntries(catalogIngredient).map(entry => {
    const nameWords = splitWords(entry.name);
    const compactName = nameWords.join('');
    return {
      entry,
      compactName,
      words: nameWords.concat(compactName, ingredientWords),
      sortKey: `${ingredientCount} ${Number(entry.isBrand)} ${compactName}`,
    };
  });
}

function buildCatalogIndex(): CatalogIndex {
  // A test validates the file against `catalogSchema`, which is too slow to repeat at run time.
  const indexedEntries = (catalog as CatalogIngredient[]).flatMap(indexIngredient);
  const entriesByWord = new Map<string, IndexedEntry[]>();
  for (const indexedEntry of indexedEntries) {
    for (const word of indexedEntry.words) {
      const entries = entriesByWord.get(word) ?? [];
      entries.push(indexedEntry);
      entriesByWord.set(word, entries);
    }
  }
  return { entriesByWord, words: [...entriesByWord.keys()] };
}

/** Builds the index on the first call. A name field calls it on focus, ahead of the first keystroke. */
export function loadCatalogIndex(): CatalogIndex {
  catalogIndex ??= buildCatalogIndex();
  return catalogIndex;
}
