import type { DoseUnit, Medication } from '../../domain/medications/medication';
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

export type SupplyUnits = Pick<Medication, 'form' | 'unit' | 'usesPerUnit'>;

/** "1 inhaler = 200 puffs" for whole containers, and otherwise as `formatQuantity`. */
export function formatSupply(quantity: Quantity, { form, unit, usesPerUnit }: SupplyUnits): string {
  const text = formatQuantity(quantity, unit);
  if (!usesPerUnit || quantity === 0 || quantity % usesPerUnit !== 0) {
    return text;
  }
  const count = quantity / usesPerUnit;
  return `${count} ${i18n.t(`containers.${form}`, { count })} = ${text}`;
}

/** Reads a typed supply back in containers, or gives the size of one. Undefined without containers. */
export function formatSupplyHint(text: string, medication: SupplyUnits): string | undefined {
  const { usesPerUnit } = medication;
  if (!usesPerUnit) {
    return undefined;
  }
  const quantity = parseQuantity(text);
  return formatSupply(
    quantity && quantity % usesPerUnit === 0 ? quantity : usesPerUnit,
    medication,
  );
}
