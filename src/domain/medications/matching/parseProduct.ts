import { parseStrength, type Strength } from './compareStrengths';
import { findCatalogProduct } from './findCatalogProduct';
import { listWords, type NameTerm, parseNameTerm, parseNameTerms } from './parseNameTerms';
import { RELEASE_FORM_PATTERN } from '../../importing/description/buildMedicationName';
import { findFormVariant } from '../../importing/description/formVariants';
import { splitAtStrength } from '../../importing/description/splitAtStrength';
import type { Medication, MedicationForm } from '../medication';

/** What identifies a product. A script may leave out its ingredient and its form. */
export type ProductFields = Pick<Medication, 'name' | 'strength'> &
  Partial<Pick<Medication, 'ingredient' | 'form'>>;

export type Product = {
  terms: [NameTerm, ...NameTerm[]];
  ingredient: NameTerm | null;
  /** Every word of the name and the ingredient, salts included. */
  words: string[];
  /** `mr` is any modified release. Null means immediate release. */
  releaseForm: string | null;
  strength: Strength;
  form: MedicationForm | undefined;
  formVariant: string | null;
};

const TRAILING_NUMBER_PATTERN = / \d[\d./]*$/;

/** People often type the strength into the name. */
function separateStrength({ name, strength }: ProductFields): ProductFields {
  const split = splitAtStrength(name);
  return split?.head
    ? { name: `${split.head} ${split.tail}`, strength: strength.trim() || split.strength }
    : { name, strength: strength.trim() || (TRAILING_NUMBER_PATTERN.exec(name.trim())?.[0] ?? '') };
}

function findReleaseSuffix(words: readonly string[]): string | undefined {
  const suffix = words.find(word => RELEASE_FORM_PATTERN.test(word));
  return suffix === 'er' || suffix === 'xl' ? 'xr' : suffix;
}

export function parseProduct(fields: ProductFields): Product {
  const { name, strength: strengthText } = separateStrength(fields);
  const strength = parseStrength(strengthText);
  const terms = parseNameTerms(
    name,
    strength.amounts.flatMap(({ number, value }) => [number, value]),
  );
  // A number may belong to the brand, as in Microgynon 30.
  const knownProduct = findCatalogProduct(parseNameTerms(name)) ?? findCatalogProduct(terms);
  const ingredientText = fields.ingredient?.trim() || (knownProduct?.ingredient ?? '');
  const words = listWords(`${name} ${ingredientText}`);
  return {
    terms,
    ingredient: ingredientText ? parseNameTerm(ingredientText) : null,
    words,
    releaseForm:
      findReleaseSuffix([...words, ...listWords(strengthText)]) ??
      (knownProduct?.isModifiedRelease ? 'mr' : null),
    strength,
    form: fields.form,
    formVariant: findFormVariant(`${name} ${strengthText}`, fields.form),
  };
}
