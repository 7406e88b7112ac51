import { findCatalogProduct } from './findCatalogProduct';
import { parseNameTerms } from './parseNameTerms';

/**
 * Returns the ingredient of a script's `name`, or an empty string. For a name that the catalog
 * lacks, it relies on scripts printing an ingredient in lower case and a brand with a capital.
 */
export function inferIngredient(name: string): string {
  const terms = parseNameTerms(name);
  const bracketedIngredient = terms.slice(1).find(({ text }) => /^[a-z]/.test(text));
  return findCatalogProduct(terms)?.ingredient ?? bracketedIngredient?.text ?? '';
}
