import { abbreviateReleaseForm, buildMedicationName } from './description/buildMedicationName';
import { findForm } from './description/formKeywords';
import { resolveQuantity } from './description/resolveQuantity';
import { splitAtStrength } from './description/splitAtStrength';
import { MAX_LINE_LENGTH, QUANTITY_FIELD_PATTERN } from './fields/fieldLabels';
import type { ImportedFields } from './importedScript';
import { normalizeText } from './normalizeText';
import { DISTINCT_SALTS } from '../medications/matching/nameVocabulary';

export type MedicationDescription = Pick<ImportedFields, 'name' | 'strength' | 'form' | 'quantity'>;

const TUBE_WEIGHT_PATTERN = /[ ,]+[\d.]+ ?g\b(?!\/)/i;
const PACK_SIZE_START_PATTERN = /, ?\d|$/;

/** Without a strength, the name ends at the form or at the pack size. */
function splitAtForm(description: string) {
  const words = description.slice(0, description.search(PACK_SIZE_START_PATTERN)).split(' ');
  const formIndex = words.findIndex(findForm);
  const head = (formIndex === -1 ? words : words.slice(0, formIndex)).join(' ');
  return { head, strength: undefined, tail: description.slice(head.length) };
}

/** Parses "atorvastatin 40 mg tablet, 30" or "LIPITOR TABLETS 40MG (ATORVASTATIN) Qty 30". */
export function parseMedicationDescription(text: string): MedicationDescription {
  const line = normalizeText(text.replace(/\*\*+|[®™]/g, ' '));
  if (line.length > MAX_LINE_LENGTH) {
    return {};
  }
  const quantityField = QUANTITY_FIELD_PATTERN.exec(line);
  const product = abbreviateReleaseForm(
    removeSaltNotes(line.slice(0, quantityField?.index).trim()),
  );
  const form = findForm(product);
  // The weight of a tube would otherwise read as a strength.
  const description = form === 'cream' ? product.replace(TUBE_WEIGHT_PATTERN, '') : product;
  const { head, strength, tail } = splitAtStrength(description) ?? splitAtForm(description);

  return {
    name: buildMedicationName(head, tail),
    strength,
    form,
    quantity: form && resolveQuantity(form, tail, quantityField?.[1]),
  };
}

const SALT_NOTE_PATTERN = / ?\(as ([a-z ]+)\)/gi;

/**
 * Removes notes such as "(as oxalate)", which can occur inside a strength. A salt that makes a
 * different product moves behind its ingredient.
 */
export function removeSaltNotes(description: string): string {
  const salts = [...description.matchAll(SALT_NOTE_PATTERN)].map(([, salt = '']) => salt);
  return description.replace(SALT_NOTE_PATTERN, '').replace(/[a-z]+/gi, word => {
    const distinctSalts = DISTINCT_SALTS.get(word.toLowerCase());
    const salt = salts.find(candidate => distinctSalts?.includes(candidate.toLowerCase()));
    return salt ? `${word} ${salt}` : word;
  });
}
