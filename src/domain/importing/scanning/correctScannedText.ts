import { isProductWord } from '../fields/productWords';
import { normalizeText } from '../normalizeText';

/** A run of digits and letters O that ends a word or precedes a unit. */
const NUMERIC_RUN_PATTERN = /(?<![\w./])[\dO][\dO./]{0,15}(?=(?:mg|mcg|ml|g|iu)?(?!\w))/gi;
const LONE_ZERO_PATTERN = /\bO(?= repeats\b)|(?<=\b(?:repeats|left|remaining):? )O\b|^O$/gi;

/** "1 0MG" may be 10 mg or 1.0 mg, and "2-5MG" 2.5 mg or a combination. */
const SPLIT_STRENGTH_PATTERN = /\b\d{1,4}(?:[.,]? |[-:·])(?!000)\d{1,4} ?(?:mg|mcg)\b/gi;
const SPLIT_QUANTITY_PATTERN = /(?<=\b(?:qty|quantity):? )\d{1,3} \d{1,3}(?= ?\*|$)/gi;
const SPLIT_REPEATS_PATTERN = /^\d \d(?= repeats)/i;

/** Recognition reads a wide gap or a ruled line as these. */
const NOISE_PATTERN = /(?<!\S)[~|_«»]+(?!\S)/g;
/** If unrecognised, these labels would make the repeats left a total, and leave the script date unchecked. */
const MISREAD_LEFT_PATTERN = /(?<=\brepeats )l\w{1,3}\b/gi;
const MISREAD_VALID_TO_PATTERN = /\bva\w{1,2}d [t1][o0](?= \d+\/)/gi;
/** "**Qty 30**" with misread asterisks. Captures the count, and what the last two were read as. */
const STARRED_QUANTITY_PATTERN = /(?:[*+«»“"]+k? ?){1,3}q\Sy:? ?(\d*)(\D{0,4})$/i;
const ASTERISK_READINGS_PATTERN = /^[^a-z]*[ekx]*[^a-z]*$/i;
/** Two shorter words too often make a product's word by chance. */
const MIN_JOINED_WORD_LENGTH = 6;

function correctStarredQuantity(match: string, count: string, suffix: string): string {
  if (count && !ASTERISK_READINGS_PATTERN.test(suffix)) {
    return match;
  }
  // An asterisk is also read as 4, so "24+" may be "2**" or "24**".
  const isAmbiguous = /\d4$/.test(count) && suffix.trim().length < 2;
  return `**Qty ${isAmbiguous ? '' : count}**`;
}

function isSplitWord(left: string, right: string): boolean {
  const word = left + right;
  return (
    word.length >= MIN_JOINED_WORD_LENGTH &&
    /^[a-z]+$/.test(word) &&
    isProductWord(word) &&
    !(isProductWord(left) && isProductWord(right))
  );
}

/** Restores "TABLE TS" and "PERINDO PRIL". */
function joinSplitWords(line: string): string {
  return line.replace(/(?<!\S)(\S+) (?=(\S+))/g, (match, left: string, right: string) =>
    isSplitWord(left.toLowerCase(), right.toLowerCase()) ? left : match,
  );
}

/** The two copies of a computer-printed prescription may be recognised as one line. */
function removeSecondCopy(line: string): string {
  const firstHalf = line.slice(0, Math.floor(line.length / 2));
  return line === `${firstHalf} ${firstHalf}` ? firstHalf : line;
}

/** Corrects the recognition errors that have one reading, and removes those that have several. */
export function correctScannedText(text: string): string {
  const line = normalizeText(text.replace(NOISE_PATTERN, ''))
    .replace(NUMERIC_RUN_PATTERN, run => (/\d/.test(run) ? run.replace(/O/gi, '0') : run))
    .replace(LONE_ZERO_PATTERN, '0')
    .replace(MISREAD_LEFT_PATTERN, 'left')
    .replace(MISREAD_VALID_TO_PATTERN, 'Valid to')
    .replace(STARRED_QUANTITY_PATTERN, correctStarredQuantity)
    .replace(SPLIT_STRENGTH_PATTERN, '')
    .replace(SPLIT_QUANTITY_PATTERN, '')
    .replace(SPLIT_REPEATS_PATTERN, '');
  return removeSecondCopy(joinSplitWords(line));
}
