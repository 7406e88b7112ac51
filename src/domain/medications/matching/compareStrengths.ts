import { zipWith } from 'es-toolkit/array';

import { normalizeText } from '../../importing/normalizeText';
import type { MedicationForm } from '../medication';

type Dimension = 'mass' | 'unit' | 'mmol';

type Amount = {
  /** As written, so that a number without a unit can be compared with it. */
  number: number;
  /** A mass is in milligrams. */
  value: number;
  /** Null for a number without a unit. */
  dimension: Dimension | null;
};

export type Strength = {
  /** One for each ingredient. Empty when the text has no number. */
  amounts: Amount[];
  /** The millilitres or grams that hold `amounts`. Null unless the strength is a concentration. */
  volume: number | null;
  text: string;
};

/** `unknown` means that one is missing, or that their units cannot be converted. */
export type StrengthComparison = 'same' | 'different' | 'unknown';

const UNITS: [pattern: RegExp, dimension: Dimension, factor: number][] = [
  [/^(mg|milligram)/, 'mass', 1],
  [/^(mcg|microg|[uμ]g)/, 'mass', 0.001],
  [/^(g|grams?)$/, 'mass', 1000],
  // 1% is 10 mg in each millilitre or gram.
  [/^%/, 'mass', 10],
  [/^(iu|u|units?|international)$/, 'unit', 1],
  [/^mmol/, 'mmol', 1],
];

const THOUSANDS_SEPARATOR_PATTERN = /(?<=[1-9]\d{0,2})(,(?=\d{3}\b)|,(?=000)| (?=000))/g;
/** People write the strength of an inhaler or a patch with or without this. */
const RATE_PATTERN =
  /(\/|per) ?[\d.]* ?(actuation|dose|puff|spray|inhalation|hours?|hrs?|h|day)\b/g;
const VOLUME_PATTERN = /(?:\/|per|\bin) ?(\d*\.?\d+)? ?ml\b|(?:\/|per) ?g\b/g;
const AMOUNT_PATTERN = /(\d*\.?\d+) ?([a-zμ%]*)/g;

/** The forms whose dose is measured out. For an injection, the volume is part of the product. */
const MEASURED_FORMS: readonly MedicationForm[] = ['liquid', 'drops', 'cream'];

export function parseStrength(strengthText: string): Strength {
  const text = normalizeText(strengthText)
    .toLowerCase()
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(/,(?=\d)/g, '.')
    .replace(RATE_PATTERN, '');
  const [volumeMatch] = text.matchAll(VOLUME_PATTERN);
  const amountMatches = [...text.replace(VOLUME_PATTERN, '').matchAll(AMOUNT_PATTERN)];
  // In "875/125 mg" the last unit applies to both numbers.
  const lastUnit = amountMatches.at(-1)?.[2] ?? '';
  const amounts = amountMatches.map(([, numberText, unit]): Amount => {
    const [, dimension = null, factor = 1] =
      UNITS.find(([pattern]) => pattern.test(unit || lastUnit)) ?? [];
    return { number: Number(numberText), value: Number(numberText) * factor, dimension };
  });
  const isConcentration = volumeMatch !== undefined || text.includes('%');
  return { amounts, volume: isConcentration ? Number(volumeMatch?.[1] ?? 1) : null, text };
}

function compareNumbers(left: number, right: number): StrengthComparison {
  return left.toPrecision(9) === right.toPrecision(9) ? 'same' : 'different';
}

/** `volumeRatio` is the volume that holds `left`, divided by the volume that holds `right`. */
function compareAmounts(left: Amount, right: Amount, volumeRatio: number): StrengthComparison {
  if (left.dimension === null || right.dimension === null) {
    const isSameNumber = left.number === right.number || left.value === right.value;
    return isSameNumber && volumeRatio === 1 ? 'same' : 'different';
  }
  return left.dimension === right.dimension
    ? compareNumbers(left.value, right.value * volumeRatio)
    : 'unknown';
}

function compareVolumes(left: Strength, right: Strength, form: MedicationForm): StrengthComparison {
  if (left.volume === right.volume) {
    return 'same';
  }
  const isMeasured = MEASURED_FORMS.includes(form);
  if (left.volume !== null && right.volume !== null) {
    return isMeasured ? 'same' : 'different';
  }
  if (form === 'tablet') {
    return 'different';
  }
  // A syringe of "60 mg/mL" is sold as 60 mg, but a liquid of "20 mg" may be per 1 mL or per 5 mL.
  return isMeasured ? 'unknown' : 'same';
}

export function compareStrengths(
  left: Strength,
  right: Strength,
  form: MedicationForm,
): StrengthComparison {
  if (left.amounts.length === 0 || right.amounts.length === 0) {
    return left.text === right.text ? 'same' : 'unknown';
  }
  if (left.amounts.length !== right.amounts.length) {
    return 'different';
  }
  const volumeRatio = left.volume && right.volume ? left.volume / right.volume : 1;
  const comparisons = [
    compareVolumes(left, right, form),
    ...zipWith(left.amounts, right.amounts, (leftAmount, rightAmount) =>
      compareAmounts(leftAmount, rightAmount, volumeRatio),
    ),
  ];
  if (comparisons.includes('different')) {
    return 'different';
  }
  return comparisons.includes('unknown') ? 'unknown' : 'same';
}
