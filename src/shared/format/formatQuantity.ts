import type { DoseUnit, Medication, MedicationForm } from '../../domain/medications/medication';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { ONE_UNIT, type Quantity, toUnits } from '../../domain/quantity/quantity';
import { i18n } from '../i18n/i18n';

const FRACTION_GLYPHS: Record<number, string> = { 250: '¼', 500: '½', 750: '¾' };

function formatDecimal(quantity: Quantity): string {
  return String(toUnits(quantity)).replace(/\d(?=(\d{3})+(\.|$))/g, '$&,');
}

/** "28", "1½", "1.1" or "1,000". A volume is always a decimal, as on its label. */
export function formatNumber(quantity: Quantity, unit?: DoseUnit): string {
  const remainder = quantity % ONE_UNIT;
  const glyph = unit === 'mL' ? undefined : FRACTION_GLYPHS[remainder];
  if (!glyph) {
    return formatDecimal(quantity);
  }
  return quantity < ONE_UNIT ? glyph : `${formatDecimal(quantity - remainder)}${glyph}`;
}

/** The text of a quantity field. */
export function formatQuantityInput(
  quantity: Quantity | null | undefined,
  unit?: DoseUnit,
): string {
  return typeof quantity === 'number' ? formatNumber(quantity, unit) : '';
}

/** "tablets", or "tablet" for a `quantity` of one or a part of one. */
export function formatUnit(unit: DoseUnit, quantity: Quantity = 0): string {
  const isSingular = quantity > 0 && quantity <= ONE_UNIT;
  return i18n.t(`units.${unit}`, { count: isSingular ? 1 : 2 });
}

/** "28 tablets" */
export function formatQuantity(quantity: Quantity, unit: DoseUnit): string {
  return `${formatNumber(quantity, unit)} ${formatUnit(unit, quantity)}`;
}

export type SupplyUnits = Pick<Medication, 'form' | 'unit' | 'usesPerUnit'> &
  Partial<Pick<Medication, 'unitsPerPack'>>;

/**
 * Returns what "1 pen" or "1 bottle" means in text. A liquid's pack is its bottle. Stock rules read
 * `usesPerUnit` instead, because a liquid that is not discarded after opening is counted as loose mL.
 */
export function getContainerSize({
  form,
  usesPerUnit,
  unitsPerPack = null,
}: SupplyUnits): Quantity | null {
  return usesPerUnit ?? (form === 'liquid' ? unitsPerPack : null);
}

/** "pens", or "pen" for a `count` of 1. */
export function formatContainer(form: MedicationForm, count = 2): string {
  return i18n.t(`containers.${form}`, { count });
}

/** "1 inhaler = 200 puffs" for whole containers, and otherwise as `formatQuantity`. */
export function formatSupply(quantity: Quantity, medication: SupplyUnits): string {
  const text = formatQuantity(quantity, medication.unit);
  const containerSize = getContainerSize(medication);
  if (!containerSize || quantity === 0 || quantity % containerSize !== 0) {
    return text;
  }
  const count = quantity / containerSize;
  return `${count} ${formatContainer(medication.form, count)} = ${text}`;
}

/** Parses a quantity in dose units, "7,500" or "7,500 units", or in containers, "25 pens". */
export function parseSupply(text: string, medication: SupplyUnits): Quantity | null {
  const { form, unit } = medication;
  const wordIndex = text.search(/[a-z]|$/i);
  const amount = parseQuantity(text.slice(0, wordIndex));
  const word = text.slice(wordIndex).trim().toLowerCase();
  const isNamed = (...names: string[]) => names.some(name => name.toLowerCase() === word);
  if (amount === null || isNamed('', formatUnit(unit), formatUnit(unit, ONE_UNIT))) {
    return amount;
  }
  const containerSize = getContainerSize(medication);
  return containerSize && isNamed(formatContainer(form), formatContainer(form, 1))
    ? Math.round(toUnits(amount) * containerSize)
    : null;
}

/** Reads a typed supply back in containers, or gives the size of one. Undefined without containers. */
export function formatSupplyHint(text: string, medication: SupplyUnits): string | undefined {
  const containerSize = getContainerSize(medication);
  if (!containerSize) {
    return undefined;
  }
  const quantity = parseSupply(text, medication);
  return formatSupply(
    quantity && quantity % containerSize === 0 ? quantity : containerSize,
    medication,
  );
}
