import { normalizeText } from '../normalizeText';

/** A run of digits and letters O that ends a word or precedes a unit. */
const NUMERIC_RUN_PATTERN = /(?<![\w./])[\dO][\dO./]{0,15}(?=(?:mg|mcg|ml|g|iu)?(?!\w))/gi;
const LONE_ZERO_PATTERN = /\bO(?= repeats\b)|(?<=\b(?:repeats|left|remaining):? )O\b|^O$/gi;

/** "1 0MG" may be 10 mg or 1.0 mg, and "2-5MG" 2.5 mg or a combination. */
const SPLIT_STRENGTH_PATTERN = /\b\d{1,4}(?:[.,]? |[-:·])(?!000)\d{1,4} ?(?:mg|mcg)\b/gi;
const SPLIT_QUANTITY_PATTERN = /(?<=\b(?:qty|quantity):? )\d{1,3} \d{1,3}(?= ?\*|$)/gi;
const SPLIT_REPEATS_PATTERN = /^\d \d(?= repeats)/i;

/** The two copies of a computer-printed prescription may be recognised as one line. */
function removeSecondCopy(line: string): string {
  const firstHalf = line.slice(0, Math.floor(line.length / 2));
  return line === `${firstHalf} ${firstHalf}` ? firstHalf : line;
}

/** Corrects the recognition errors that have one reading, and removes those that have several. */
export function correctScannedText(text: string): string {
  const line = normalizeText(text)
    .replace(NUMERIC_RUN_PATTERN, run => (/\d/.test(run) ? run.replace(/O/gi, '0') : run))
    .replace(LONE_ZERO_PATTERN, '0')
    .replace(SPLIT_STRENGTH_PATTERN, '')
    .replace(SPLIT_QUANTITY_PATTERN, '')
    .replace(SPLIT_REPEATS_PATTERN, '');
  return removeSecondCopy(line);
}
