import { formatUnit } from './formatQuantity';
import { joinDetails } from './formatText';
import type { Medication } from '../../domain/medications/medication';
import { ONE_UNIT } from '../../domain/quantity/quantity';
import { i18n } from '../i18n/i18n';

/** "capsule", "pen". The unit is the more exact name for the two forms that group several kinds. */
export function formatDosageForm({ form, unit }: Pick<Medication, 'form' | 'unit'>): string {
  const isNamedByUnit = form === 'tablet' || (form === 'other' && unit !== 'dose');
  return isNamedByUnit ? formatUnit(unit, ONE_UNIT) : i18n.t(`forms.${form}`).toLowerCase();
}

/** "atorvastatin · tablet". An ingredient that `name` already states is left out. */
export function formatProductDetails(
  product: Pick<Medication, 'name' | 'ingredient' | 'form' | 'unit'>,
): string {
  const { name, ingredient } = product;
  const isIngredientNamed = name.toLowerCase().startsWith(ingredient.toLowerCase());
  return joinDetails(!isIngredientNamed && ingredient, formatDosageForm(product));
}
