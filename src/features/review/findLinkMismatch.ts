import type { ReviewValues } from './reviewValues';
import { type ImportedFields, toIncomingScript } from '../../domain/importing/importedScript';
import { compareWithMedication } from '../../domain/medications/matching/compareWithMedication';
import { parseProduct } from '../../domain/medications/matching/parseProduct';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';

export type LinkMismatch = {
  linkName: string;
  formName: string;
  /** False for another ingredient, strength or form. Otherwise only the user can tell. */
  canBeSameProduct: boolean;
};

/** Compares a link's page with the product in Review. Returns null if they agree, or the page names none. */
export function findLinkMismatch(
  fields: ImportedFields,
  values: ReviewValues,
  savedMedication: Medication | undefined,
): LinkMismatch | null {
  if (!fields.name) {
    return null;
  }
  const script = toIncomingScript(fields);
  const { name, ingredient, strength, dosageForm } = values;
  // A new medication's form may still be the preselected one.
  const form = savedMedication && dosageForm.form;
  const { differences, hasOtherIngredient } = compareWithMedication(
    { name, ingredient, strength, form, aliases: savedMedication?.aliases ?? [] },
    parseProduct(script),
  );
  return differences.every(difference => difference === 'unknownStrength')
    ? null
    : {
        linkName: formatMedicationName(script),
        formName: formatMedicationName(values),
        canBeSameProduct:
          !hasOtherIngredient && !differences.includes('strength') && !differences.includes('form'),
      };
}
