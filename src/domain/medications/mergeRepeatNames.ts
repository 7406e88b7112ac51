import { listDifferences } from './matching/listDifferences';
import { parseProduct, type ProductFields } from './matching/parseProduct';
import type { Medication } from './medication';
import { MAX_NAME_LENGTH } from '../limits';

type RepeatNames = { names: Pick<Medication, 'name' | 'ingredient' | 'strength'>; alias: string };

/**
 * Returns how `medication` is named after a repeat for `fields`. It keeps its own name and only
 * gains what it lacks. `alias` makes the next script with `fields` match.
 */
export function mergeRepeatNames(medication: Medication, fields: ProductFields): RepeatNames {
  const savedProduct = parseProduct(medication);
  const differences = listDifferences(savedProduct, parseProduct(fields));
  const hasOtherUnits = medication.strength !== '' && differences.includes('unknownStrength');
  // Under another name, only the alias links the two, so that removing it undoes a wrong choice.
  const ingredient = differences.includes('name') ? '' : (fields.ingredient ?? '');
  return {
    names: {
      name: medication.name,
      ingredient: medication.ingredient || ingredient,
      strength: savedProduct.strength.text ? medication.strength : fields.strength,
    },
    alias: (hasOtherUnits ? `${fields.name} ${fields.strength}` : fields.name)
      .slice(0, MAX_NAME_LENGTH)
      .trim(),
  };
}
