import { DURATION_UNIT, LABELS, QUANTITY_FIELD_PATTERN } from './fieldLabels';
import { findUniqueValue } from '../findUniqueValue';
import type { ImportedFields } from '../importedScript';
import { composePattern } from '../patterns';

type RepeatFields = Pick<ImportedFields, 'repeatsTotal' | 'repeatsLeft' | 'isFirstSupplyPending'>;

/** One or two digits that are not part of a date, a duration, a longer number or "2 of 5". */
const COUNT = composePattern`(?<![\w./$-]|\bof )\d{1,2}(?!\w|[./-]\d| of \d|${DURATION_UNIT})`;
const OTHER_REPEAT_WORDS = /left|remaining|no|number|interval|authori[sz]ation|used|dispensed/;

function createCountPattern(label: RegExp): RegExp {
  return composePattern`(?:(${COUNT}) )?\b${label}\b( ?:)? ?(${COUNT})?`;
}

const REPEATS_LEFT_PATTERN = createCountPattern(LABELS.repeatsLeft);
const SUPPLIES_LEFT_PATTERN = createCountPattern(LABELS.suppliesLeft);
const REPEATS_TOTAL_PATTERN = createCountPattern(
  composePattern`(?<!remaining )${LABELS.repeatsTotal}(?! ${OTHER_REPEAT_WORDS}\b)`,
);

/** The number in "Qty 30 repeats 5" would otherwise be a second candidate for the count. */
function removeQuantityField(line: string): string {
  return line.replace(QUANTITY_FIELD_PATTERN, ';');
}

/** "repeat(s)" becomes "repeats". */
function expandOptionalPlurals(line: string): string {
  return line.replace(/\(s\)/gi, 's');
}

/** "nil repeats" and "no repeats" become "0 repeats". */
function replaceZeroWords(line: string): string {
  return line.replace(/\b(nil|none|zero|no(?= repeats))\b/gi, '0');
}

/** "repeats: 2 of 5 left" becomes "repeats left: 2 of 5". */
function joinSplitLabel(line: string): string {
  return line.replace(/\brepeats ?: ?(\d+(?: of \d+)?) (?:left|remaining)/i, 'repeats left: $1');
}

/** "2 of 5 repeats left" becomes "repeats left: 2 of 5". */
function moveLabelBeforeCount(line: string): string {
  return line.replace(/\b(\d+ of \d+) (repeats|supplies) (?:left|remaining)/i, '$2 left: $1');
}

/** "supplies left: 2 of 6" becomes "supplies left: 2". */
function removeSuppliesTotal(line: string): string {
  return line.replace(/\b(supplies (?:left|remaining) ?:? ?\d+) of \d+/i, '$1');
}

/** "repeats left: 2 of 5" becomes "repeats left: 2; repeats: 5". */
function labelRepeatsTotal(line: string): string {
  return line.replace(/\b(repeats (?:left|remaining) ?:? ?\d+) of (\d+)/i, '$1; repeats: $2');
}

/** In order: each step matches the output of the steps before it. */
const NORMALIZATION_STEPS = [
  removeQuantityField,
  expandOptionalPlurals,
  replaceZeroWords,
  joinSplitLabel,
  moveLabelBeforeCount,
  removeSuppliesTotal,
  labelRepeatsTotal,
];

/** Rewrites each count in `line` as a label beside its digits. */
function normalizeCounts(line: string): string {
  return NORMALIZATION_STEPS.reduce((text, applyStep) => applyStep(text), line);
}

/** A count precedes or follows its label. With one on each side, only a colon says which it is. */
function findCount(lines: readonly string[], pattern: RegExp): number | undefined {
  const countTexts = lines.flatMap(line => {
    const [, precedingCount, colon, followingCount] = pattern.exec(line) ?? [];
    return colon ? [followingCount] : [precedingCount, followingCount];
  });
  return findUniqueValue(countTexts.filter(Boolean).map(Number));
}

/** `isFirstSupplyPending` is undefined when the source does not say. */
export function readRepeats(
  lines: readonly string[],
  isFirstSupplyPending: boolean | undefined,
): RepeatFields {
  const countLines = lines.filter(line => /repeat|rpt|suppl/i.test(line)).map(normalizeCounts);
  const repeatsTotal = findCount(countLines, REPEATS_TOTAL_PATTERN);

  // Only "supplies left" is guaranteed to include the supply that the current code allows.
  const suppliesLeft = findCount(countLines, SUPPLIES_LEFT_PATTERN);
  if (suppliesLeft) {
    return isFirstSupplyPending
      ? { repeatsTotal, repeatsLeft: suppliesLeft - 1, isFirstSupplyPending }
      : { repeatsTotal, repeatsLeft: suppliesLeft, isFirstSupplyPending: false };
  }
  const repeatsLeft =
    findCount(countLines, REPEATS_LEFT_PATTERN) ??
    (isFirstSupplyPending ? repeatsTotal : undefined);
  return { repeatsTotal, repeatsLeft, isFirstSupplyPending };
}
