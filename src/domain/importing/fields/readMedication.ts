import { LABELS, QUANTITY_FIELD_PATTERN } from './fieldLabels';
import { readActuationCount } from './readActuationCount';
import type { RedactedText } from './redactLines';
import { normalizeForMatching } from '../../medications/matchMedication';
import type { Quantity } from '../../quantity/quantity';
import { RELEASE_FORM_PATTERN } from '../description/buildMedicationName';
import { findUniqueValue } from '../findUniqueValue';
import type { ImportedFields } from '../importedScript';
import {
  type MedicationDescription,
  parseMedicationDescription,
} from '../parseMedicationDescription';
import { composePattern, listCaptures, toGlobalPattern } from '../patterns';

const DESCRIPTION_LABEL_PATTERN = composePattern`^(?:${LABELS.description}|rx|\d[.)])(?: ?: ?| )`;
const STRENGTH_FIELD_PATTERN = composePattern`^${LABELS.strength} ?: ?(.+)`;
const FORM_FIELD_PATTERN = composePattern`^${LABELS.form} ?: ?(.+)`;
/** Directions, sentences and labelled strengths also hold a strength or a form, but are not the item. */
const NON_ITEM_PATTERN =
  /^(strength|directions?|dose|dosage|instructions?|notes?|sig|each|contains)\b|\b(take|give|apply|use|inhale|inject|instil|insert|swallow|chew|dissolve|then|reduce|increase|max|maximum|daily|weekly(?! \d+ ?mg| tab)|twice|morning|night|every|your)\b/i;
const QUANTITY_LABEL_PATTERN = composePattern`\b${LABELS.quantity}`;
const MASS_STRENGTH_PATTERN = /mg|mcg|microgram|IU/;
/** Two capitalised words before a third, as in "Margaret Citizen Lipitor", or a possessive. */
const MERGED_NAME_PATTERN = /[A-ZÀ-Þ]\S* [A-ZÀ-Þ]\S+ (- )?[A-Za-z]{3}|'s /;
/** These words lengthen a product's name and are not part of a person's. */
const PRODUCT_WORD_PATTERN = toGlobalPattern(
  composePattern` (?:${RELEASE_FORM_PATTERN}|inhaler|once|weekly|plus|forte|vitamin|acid|sodium|potassium|calcium|hydrochloride|arginine)\b`,
);

/** A name or an address can hold a word such as "Patch", so a form alone identifies no medication. */
function isMedication({ strength, form }: MedicationDescription, line: string): boolean {
  if (DESCRIPTION_LABEL_PATTERN.test(line) || QUANTITY_FIELD_PATTERN.test(line)) {
    return strength !== undefined || form !== undefined;
  }
  if (strength === undefined) {
    return false;
  }
  const hasUnit = /[a-z%]/.test(strength);
  return hasUnit
    ? form !== undefined || MASS_STRENGTH_PATTERN.test(strength)
    : form === 'tablet' || form === 'inhaler';
}

function isLabelledDescription(line: string): boolean {
  return DESCRIPTION_LABEL_PATTERN.test(line) && line.includes(':');
}

function mayIncludePersonName({ line, name = '' }: { line: string; name?: string }): boolean {
  return (
    !isLabelledDescription(line) && MERGED_NAME_PATTERN.test(name.replace(PRODUCT_WORD_PATTERN, ''))
  );
}

/** Appends a strength and a form that have labels of their own to the labelled description. */
function mergeSeparateFields(lines: readonly string[]): string[] {
  const separateValues = [STRENGTH_FIELD_PATTERN, FORM_FIELD_PATTERN].flatMap(
    pattern => findUniqueValue(listCaptures(lines, pattern)) ?? [],
  );
  return lines.map(line =>
    isLabelledDescription(line) ? [line, ...separateValues].join(' ') : line,
  );
}

function parseLine(line: string): MedicationDescription {
  return parseMedicationDescription(line.replace(DESCRIPTION_LABEL_PATTERN, ''));
}

function readQuantity(line: string, quantityText: string | undefined): Quantity | undefined {
  if (quantityText) {
    return parseLine(`${line} ; Qty ${quantityText}`).quantity;
  }
  // An unread count may be of several packs, so the pack size is not the quantity.
  return QUANTITY_LABEL_PATTERN.test(line) ? undefined : parseLine(line).quantity;
}

type MedicationReading = {
  description: MedicationDescription & Pick<ImportedFields, 'usesPerUnit'>;
  hasSeveralItems: boolean;
};

/**
 * Reads the script's item. With several different names, `description` is empty. Different
 * quantities also imply several items, of which only one was recognised.
 */
export function readMedication({ lines, isPatientIdentified }: RedactedText): MedicationReading {
  const items = mergeSeparateFields(lines)
    .filter(line => !NON_ITEM_PATTERN.test(line))
    .map(line => ({ line, ...parseLine(line) }))
    .filter(item => item.name && isMedication(item, item.line));
  const names = new Set(items.map(({ name = '' }) => normalizeForMatching(name)));
  if (names.size !== 1) {
    return { description: {}, hasSeveralItems: names.size > 1 };
  }

  const quantityTexts = listCaptures(lines, QUANTITY_FIELD_PATTERN);
  const quantityText = findUniqueValue(quantityTexts);
  const hasQuantityConflict = quantityTexts.length > 0 && quantityText === undefined;
  const quantities = items.map(({ line }) => readQuantity(line, quantityText));
  const form = findUniqueValue(items.map(item => item.form));
  const isNameUncertain = !isPatientIdentified && items.every(mayIncludePersonName);
  return {
    description: {
      name: isNameUncertain ? undefined : items[0]?.name,
      strength: findUniqueValue(items.map(item => item.strength)),
      form,
      quantity: hasQuantityConflict ? undefined : findUniqueValue(quantities),
      usesPerUnit:
        form === 'inhaler' ? readActuationCount(items.map(item => item.line)) : undefined,
    },
    hasSeveralItems: hasQuantityConflict,
  };
}
