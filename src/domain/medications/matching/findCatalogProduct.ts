import { isSubset, maxBy } from 'es-toolkit/array';

import { isSameTerm, listWords, type NameTerm, parseNameTerm } from './parseNameTerms';
import catalog from '../../catalog/catalog.json';
import type { CatalogIngredient } from '../../catalog/catalogSchema';
import { splitWords } from '../../catalog/splitWords';
import { filterByPreference, groupBy } from '../../collections';
import { RELEASE_FORM_PATTERN } from '../../importing/description/buildMedicationName';
import { findUniqueValue } from '../../importing/findUniqueValue';

type CatalogName = { name: string; ingredient: string; isModifiedRelease: boolean };
type KnownProduct = Omit<CatalogName, 'name'>;

let namesByFirstWord: Map<string | undefined, CatalogName[]> | undefined;

function listCatalogNames({ ingredient, products }: CatalogIngredient): CatalogName[] {
  const brandNames = products.flatMap(({ brands, release }) =>
    brands.map(name => ({
      name,
      ingredient,
      // A brand with a suffix such as XR may have an immediate-release version without it.
      isModifiedRelease: release !== undefined && !RELEASE_FORM_PATTERN.test(name),
    })),
  );
  return [{ name: ingredient, ingredient, isModifiedRelease: false }, ...brandNames];
}

function listNamesOfTerm(term: NameTerm): CatalogName[] {
  namesByFirstWord ??= groupBy(
    (catalog as CatalogIngredient[]).flatMap(listCatalogNames),
    ({ name }) => splitWords(name)[0],
  );
  const names = namesByFirstWord.get(splitWords(term.words.join(' '))[0]) ?? [];
  // Minax and Minax XL are one term, but have different ingredients.
  return filterByPreference(
    names.filter(({ name }) => isSameTerm(parseNameTerm(name), term)),
    [({ name }) => listWords(name).join() === listWords(term.text).join()],
  );
}

/** Returns the catalog data of a brand, or else of an ingredient, that is one of `terms`. */
export function findCatalogProduct(terms: readonly NameTerm[]): KnownProduct | undefined {
  const names = terms.flatMap(listNamesOfTerm);
  const brands = names.filter(({ name, ingredient }) => name !== ingredient);
  const ingredient = findUniqueValue(brands.map(brand => brand.ingredient));
  if (ingredient) {
    return { ingredient, isModifiedRelease: brands.every(brand => brand.isModifiedRelease) };
  }
  // Of "metoprolol" and "metoprolol succinate", this takes the longest that the name states.
  const words = terms.flatMap(term => listWords(term.text));
  return maxBy(
    names.filter(known => isSubset(words, listWords(known.ingredient))),
    known => known.ingredient.length,
  );
}
