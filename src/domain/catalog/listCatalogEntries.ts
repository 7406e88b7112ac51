import { groupBy, uniq } from 'es-toolkit/array';

import type { CatalogIngredient, CatalogProduct } from './catalogSchema';
import type { Medication } from '../medications/medication';

/** An ingredient or a brand in one form. `name`, `form` and `unit` together identify it. */
export type CatalogEntry = Pick<Medication, 'name' | 'ingredient' | 'form' | 'unit'> & {
  /** In ascending order. Empty when the product has none, or none was confirmed. */
  strengths: readonly string[];
  isBrand: boolean;
};

const DOSAGE_FORMS: Record<CatalogProduct['form'], Pick<Medication, 'form' | 'unit'>> = {
  tablet: { form: 'tablet', unit: 'tablet' },
  capsule: { form: 'tablet', unit: 'capsule' },
  liquid: { form: 'liquid', unit: 'mL' },
  insulinPen: { form: 'pen', unit: 'unit' },
  pen: { form: 'pen', unit: 'dose' },
  injection: { form: 'injection', unit: 'injection' },
  inhaler: { form: 'inhaler', unit: 'puff' },
  drops: { form: 'drops', unit: 'drop' },
  cream: { form: 'cream', unit: 'application' },
  patch: { form: 'patch', unit: 'patch' },
  sachet: { form: 'other', unit: 'sachet' },
  spray: { form: 'other', unit: 'spray' },
  suppository: { form: 'other', unit: 'suppository' },
  other: { form: 'other', unit: 'dose' },
};

const MILLIGRAMS_BY_UNIT: Record<string, number> = { mcg: 0.001, g: 1000 };

/** Returns the first number of `strength`, converted to milligrams if it is a mass. */
function getLeadingAmount(strength: string): number {
  const [, unit = ''] = strength.split(' ');
  return parseFloat(strength) * (MILLIGRAMS_BY_UNIT[unit] ?? 1);
}

/** Merges the products that differ only in their brands and strengths. */
function mergeProducts(products: CatalogProduct[]): CatalogProduct[] {
  return Object.values(groupBy(products, ({ form, release }) => `${form} ${release}`)).map(group =>
    group.reduce((mergedProduct, { strengths }) => ({
      ...mergedProduct,
      strengths: uniq([...mergedProduct.strengths, ...strengths]).sort(
        (left, right) => getLeadingAmount(left) - getLeadingAmount(right),
      ),
    })),
  );
}

/** A brand has its own strengths only. The ingredient has those of every brand in that form. */
export function listCatalogEntries({ ingredient, products }: CatalogIngredient): CatalogEntry[] {
  function createEntry(name: string, product: CatalogProduct, isBrand: boolean): CatalogEntry {
    const { form, unit } = DOSAGE_FORMS[product.form];
    return { name, ingredient, form, unit, strengths: product.strengths, isBrand };
  }

  const name = ingredient.charAt(0).toUpperCase() + ingredient.slice(1);
  return [
    ...mergeProducts(products).map(product =>
      createEntry(product.release ? `${name} ${product.release}` : name, product, false),
    ),
    ...products.flatMap(product => product.brands.map(brand => createEntry(brand, product, true))),
  ];
}
