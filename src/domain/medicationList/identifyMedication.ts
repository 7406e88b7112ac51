import { uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import { isSameTerm, parseNameTerms } from '../medications/matching/parseNameTerms';
import { parseProduct } from '../medications/matching/parseProduct';
import type { Medication } from '../medications/medication';

export type MedicationIdentity = {
  /** The ingredient and its release form, or the saved name if that is not a known brand. */
  name: string;
  brands: string[];
  /** Equal for the strengths of one ingredient in one form. */
  productKey: string;
};

export function identifyMedication(medication: Medication): MedicationIdentity {
  const { terms, ingredient, releaseForm } = parseProduct(medication);
  const isBrandName = ingredient !== null && !isSameTerm(terms[0], ingredient);
  const titleTerms = isBrandName ? [ingredient] : terms;
  const otherNames = isBrandName ? [medication.name, ...medication.aliases] : medication.aliases;
  const brands = otherNames
    .flatMap(name => parseNameTerms(name))
    // A generic brand, such as APO-Atorvastatin, is the ingredient with a manufacturer.
    .filter(
      term => term.manufacturers.length > 0 || !titleTerms.some(other => isSameTerm(term, other)),
    )
    .map(term => term.text);

  return {
    name: isBrandName
      ? `${upperFirst(ingredient.text)} ${releaseForm?.toUpperCase() ?? ''}`.trim()
      : medication.name,
    brands: uniqBy(brands, brand => brand.toLowerCase()),
    productKey: [[...(ingredient ?? terms[0]).words].sort(), releaseForm, medication.form].join(),
  };
}
