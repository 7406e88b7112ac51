import { ONE_UNIT, type Quantity, toQuantity } from './quantity';

const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+\.?|\d*\.\d{1,3}0*)$/;
const FRACTION_PATTERN = /^(?:(\d+(?:,\d{3})*) )?(\d+) ?\/ ?(\d+)$/;

function normalizeNumberText(text: string): string {
  // The space keeps `1½` from becoming `11⁄2` when NFKC expands the fraction.
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text: string): Quantity | null {
  const decimalText = GROUPED_THOUSANDS_PATTERN.test(text)
    ? text.replace(/[, ]/g, '')
    : text.replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? toQuantity(Number(decimalText)) : null;
}

function parseFraction(text: string): Quantity | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  // `11/2` is more likely a mistyped `1 1/2` than 5.5, so an improper fraction is rejected.
  if (numerator >= denominator) {
    return null;
  }
  return Number(match[1]?.replace(/,/g, '') ?? 0) * ONE_UNIT + (numerator * ONE_UNIT) / denominator;
}

/**
 * Parses a typed decimal or fraction into thousandths. Returns null for words, negative numbers
 * and values that thousandths cannot represent exactly.
 */
export function parseQuantity(text: string): Quantity | null {
  const normalizedText = normalizeNumberText(text);
  const quantity = parseDecimal(normalizedText) ?? parseFraction(normalizedText);
  return Number.isSafeInteger(quantity) ? quantity : null;
}
