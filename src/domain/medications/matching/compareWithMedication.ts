import { sortBy } from 'es-toolkit/array';

import { inferIngredient } from './inferIngredient';
import { type Difference, listDifferences } from './listDifferences';
import { BRAND_SPECIFIC_INGREDIENTS } from './nameVocabulary';
import { isSameTerm, type NameTerm } from './parseNameTerms';
import { parseProduct, type Product, type ProductFields } from './parseProduct';
import { splitAtStrength } from '../../importing/description/splitAtStrength';
import type { Medication } from '../medication';

export type MedicationComparison = {
  /** Most significant first. Empty when the script is for the medication. */
  differences: Difference[];
  /** Both ingredients are known, and they have no word in common. */
  hasOtherIngredient: boolean;
  /** The script's brand, unless the medication is named after it. */
  otherBrand: string | null;
  /** The medication has been saved under other brands only. */
  isBrandChanged: boolean;
};

type SavedProductFields = ProductFields & Pick<Medication, 'aliases'>;

/** Review compares every medication on each keystroke. */
const productCache = new WeakMap<SavedProductFields, [Product, ...Product[]]>();

/** Without `ingredient`, only a manufacturer marks a term as a brand. */
function findBrand(terms: readonly NameTerm[], ingredient: NameTerm | null): NameTerm | null {
  const isBrand = (term: NameTerm) =>
    term.manufacturers.length > 0 || (ingredient !== null && !isSameTerm(term, ingredient));
  return terms.find(isBrand) ?? null;
}

function isSameBrand(left: NameTerm, right: NameTerm): boolean {
  return isSameTerm(left, right) && left.manufacturers.join() === right.manufacturers.join();
}

function areUnrelated(left: NameTerm | null, right: NameTerm | null): boolean {
  return left !== null && right !== null && !left.words.some(word => right.words.includes(word));
}

/** An alias states a strength only if its script wrote that in other units than the medication. */
function parseAlias({ strength, form }: ProductFields, alias: string): Product {
  return parseProduct({
    name: alias,
    ingredient: inferIngredient(alias),
    strength: splitAtStrength(alias) ? '' : strength,
    form,
  });
}

/** Returns the product of the medication's name, then that of each alias. */
function parseSavedProducts(medication: SavedProductFields): [Product, ...Product[]] {
  const product = parseProduct(medication);
  const aliases = medication.aliases.map(alias => parseAlias(medication, alias));
  // A confirmed script shows which variant a name without one denotes.
  const { formVariant } = [product, ...aliases].find(saved => saved.formVariant) ?? product;
  return [{ ...product, formVariant }, ...aliases];
}

export function listSavedProducts(medication: SavedProductFields): [Product, ...Product[]] {
  const products = productCache.get(medication) ?? parseSavedProducts(medication);
  productCache.set(medication, products);
  return products;
}

/** Compares `product` with the closest of the medication's name and aliases. */
export function compareWithMedication(
  medication: SavedProductFields,
  product: Product,
): MedicationComparison {
  const savedProducts = listSavedProducts(medication);
  const [namedProduct] = savedProducts;
  const [differences = []] = sortBy(
    savedProducts.map(savedProduct => listDifferences(savedProduct, product)),
    [list => list.includes('name'), list => list.length],
  );

  const brand = findBrand(product.terms, product.ingredient);
  const savedBrands = savedProducts.flatMap(
    ({ terms, ingredient }) => findBrand(terms, ingredient ?? product.ingredient) ?? [],
  );
  const isBrandChanged =
    brand !== null &&
    savedBrands.length > 0 &&
    !savedBrands.some(savedBrand => isSameBrand(brand, savedBrand));
  const isBrandSpecific = product.words.some(word => BRAND_SPECIFIC_INGREDIENTS.has(word));
  return {
    differences: isBrandChanged && isBrandSpecific ? [...differences, 'brand'] : differences,
    hasOtherIngredient: areUnrelated(namedProduct.ingredient, product.ingredient),
    otherBrand:
      brand && !namedProduct.terms.some(term => isSameBrand(brand, term)) ? brand.text : null,
    isBrandChanged,
  };
}
