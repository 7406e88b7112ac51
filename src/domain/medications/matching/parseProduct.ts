import { parseStrength, type Strength } from './compareStrengths';
import { MODIFIED_RELEASE_BRANDS } from './nameVocabulary';
import { listWords, type NameTerm, parseNameTerm, parseNameTerms } from './parseNameTerms';
import { RELEASE_FORM_PATTERN } from '../../importing/description/buildMedicationName';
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
};

const TRAILING_NUMBER_PATTERN = / \d[\d./]*$/;

/** People often type the strength into the name. */
function separateStrength({ name, strength }: ProductFields): ProductFields {
  const split = splitAtStrength(name);
  return split?.head
    ? { name: `${split.head} ${split.tail}`, strength: strength.trim() || split.strength }
    : { name, strength: strength.trim() || (TRAILING_NUMBER_PATTERN.exec(name.trim())?.[0] ?? '') };
}

function findReleaseForm(words: readonly string[]): string | null {
  const suffix = words.find(word => RELEASE_FORM_PATTERN.test(word));
  if (suffix) {
    return suffix === 'er' || suffix === 'xl' ? 'xr' : suffix;
  }
  return words.some(word => MODIFIED_RELEASE_BRANDS.has(word)) ? 'mr' : null;
}

export function parseProduct(fields: ProductFields): Product {
  const { name, strength: strengthText } = separateStrength(fields);
  const strength = parseStrength(strengthText);
  const terms = parseNameTerms(
    name,
    strength.amounts.flatMap(({ number, value }) => [number, value]),
  );
  const ingredientText = fields.ingredient?.trim() ?? '';
  const words = listWords(`${name} ${ingredientText}`);
  return {
    terms,
    ingredient: ingredientText ? parseNameTerm(ingredientText) : null,
    words,
    releaseForm: findReleaseForm([...words, ...listWords(strengthText)]),
    strength,
    form: fields.form,
  };
}
