import { NUMBER_PATTERN } from './splitAtStrength';
import type { MedicationForm } from '../../medications/medication';
import { parseQuantity } from '../../quantity/parseQuantity';
import { MAX_QUANTITY, ONE_UNIT, type Quantity, toUnits } from '../../quantity/quantity';
import { findUniqueValue } from '../findUniqueValue';
import { composePattern, toGlobalPattern } from '../patterns';

/** A prescribed count up to this may be of packs or devices instead of dose units. */
const MAX_PACK_COUNT = 5;

/** Pens, drops and creams are sold by volume or weight, which gives no count of doses. */
const DOSE_UNIT_PATTERNS: Partial<Record<MedicationForm, RegExp>> = {
  tablet: /^(tab|tablet|cap|capsule)s?$/i,
  patch: /^patch(es)?$/i,
  liquid: /^ml$/i,
  inhaler: /^(actuation|dose|puff)s$/i,
};

const SUPPLY_UNIT =
  /(?:tab|tablet|cap|capsule|actuation|dose|puff|pack|bottle)s?|(?:patch|box)(?:es)?|ml|g/;

/** Matches "30", "4 x 28" and "200 mL", and captures the multiplier, the number and the unit. */
export const SUPPLY_PATTERN = composePattern`(?:(\d{1,2}) ?[x×*] ?)?(${NUMBER_PATTERN})(?: ?(${SUPPLY_UNIT}))?(?![\w/%]|[.,]\d)`;

/** A further word, as in "2 tablets weekly" or "60-day", makes the number a dose or a duration. */
const PACK_SIZE_PATTERN = toGlobalPattern(
  composePattern`(?:(?:, ?|[[(]|\bx ?)${SUPPLY_PATTERN}| ${NUMBER_PATTERN} ?${SUPPLY_UNIT}\b)(?![ -][a-z])`,
);

type Supply = { amount: Quantity; unit: 'doseUnit' | 'other' | 'none' };

function parsePrintedSupply(text: string, form: MedicationForm): Supply | null {
  const [, multiplier = '1', numberText = '', unitText] = SUPPLY_PATTERN.exec(text) ?? [];
  const amount = Number(multiplier) * (parseQuantity(numberText) ?? 0);
  if (amount === 0) {
    return null;
  }
  if (!unitText) {
    return { amount, unit: 'none' };
  }
  return { amount, unit: DOSE_UNIT_PATTERNS[form]?.test(unitText) ? 'doseUnit' : 'other' };
}

/** A bare number counts dose units only for these forms. */
function isCountedForm(form: MedicationForm): boolean {
  return form === 'tablet' || form === 'patch';
}

function findPackSize(tail: string, form: MedicationForm): Quantity | undefined {
  const sizes = (tail.match(PACK_SIZE_PATTERN) ?? [])
    .flatMap(text => parsePrintedSupply(text, form) ?? [])
    .filter(
      ({ amount, unit }) =>
        amount > ONE_UNIT && (unit === 'doseUnit' || (unit === 'none' && isCountedForm(form))),
    );
  return findUniqueValue(sizes.map(size => size.amount));
}

function convertToDoseUnits(
  { amount, unit }: Supply,
  form: MedicationForm,
  packSize: Quantity | undefined,
): Quantity | undefined {
  const count = toUnits(amount);
  if (unit === 'doseUnit' || (unit === 'none' && amount === packSize)) {
    return amount;
  }
  if (unit === 'none' && isCountedForm(form) && count > 1) {
    return count > MAX_PACK_COUNT ? amount : undefined;
  }
  return packSize && Number.isInteger(count) && count <= MAX_PACK_COUNT
    ? count * packSize
    : undefined;
}

/**
 * Returns the dose units in one supply. `tail` is the description after its strength, which may
 * hold the pack size, and `prescribedText` is the value of a "Qty" label.
 */
export function resolveQuantity(
  form: MedicationForm,
  tail: string,
  prescribedText: string | undefined,
): Quantity | undefined {
  const packSize = findPackSize(tail, form);
  const supply = parsePrintedSupply(prescribedText ?? '1', form);
  const quantity = supply ? convertToDoseUnits(supply, form, packSize) : undefined;
  return quantity && quantity <= MAX_QUANTITY ? quantity : undefined;
}
