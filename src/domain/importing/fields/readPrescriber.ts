import { PRESCRIBER_TITLE, LABELS } from './fieldLabels';
import type { RedactedText } from './redactLines';
import { normalizePrescriber } from '../../medications/matchMedication';
import { findUniqueValue } from '../findUniqueValue';
import { composePattern, listCaptures } from '../patterns';

const PRESCRIBER_DETAIL = /MBBS|MBChB|BMed|MD|FRAC\w+|rpts?|repeats?|deferred|prescriber|provider/;
const PRESCRIBER_DETAIL_PATTERN = composePattern`\b${PRESCRIBER_DETAIL}\b`;
const LABELLED_NAME_PATTERN = composePattern`^(?:${LABELS.prescriber}(?: ?: ?| (?=${PRESCRIBER_TITLE}))|prescribed by )(.+)`;
// After other words "Dr" abbreviates "Drive", so the title must start the line or follow the repeats.
const TITLED_NAME_PATTERN = composePattern`(?:^|${LABELS.repeatsLeft} |rpt no\.? ?\d+ )(${PRESCRIBER_TITLE}.+)`;
const NAME_END_PATTERN = composePattern`[\d,(*|;]| - |\b(${PRESCRIBER_DETAIL}|(no|nil) repeats|ph|phone|tel|valid|qty|date|on|at|of|not|unknown)\b|$`;
const NAME_WORD_PATTERN = /^[A-ZÀ-Þ][A-Za-zÀ-ž'-]{1,24}$/;
const MINOR_WORD_PATTERN = /^([A-Z]\.?|D[Rr]\.?|Prof\.?|PROF\.?|van|von|der|de|di|da|al|el|bin)$/;
const MAX_WORD_COUNT = 7;

/** More words than this suggest that recognition merged the name with other text. */
const MAX_NAME_WORD_COUNT = 3;
/** Three words may be a prescriber's family name and the name of an unidentified patient. */
const MAX_UNAMBIGUOUS_WORD_COUNT = 2;

function parseName(text: string, maxNameWordCount: number): string | null {
  const name = text
    .slice(0, text.search(NAME_END_PATTERN))
    .replace(/\.(?=\S)/g, '. ')
    .trim()
    .replace(/\.$/, '');
  const words = name.split(' ');
  const nameWords = words.filter(word => !MINOR_WORD_PATTERN.test(word));
  const isName =
    words.length <= MAX_WORD_COUNT &&
    nameWords.length > 0 &&
    nameWords.length <= maxNameWordCount &&
    nameWords.every(word => NAME_WORD_PATTERN.test(word));
  if (!isName) {
    return null;
  }
  return name === name.toUpperCase()
    ? name.replace(/[^ '-]+/g, word => word.charAt(0) + word.slice(1).toLowerCase())
    : name;
}

function listNames(
  lines: readonly string[],
  pattern: RegExp,
  maxNameWordCount = MAX_NAME_WORD_COUNT,
): string[] {
  return listCaptures(lines, pattern).flatMap(text => parseName(text, maxNameWordCount) ?? []);
}

function findUniqueName(names: readonly string[]): string | undefined {
  return findUniqueValue(names.map(normalizePrescriber)) ? names[0] : undefined;
}

/**
 * A patient may be titled "Dr" too. An unlabelled titled name must be the only one, and either
 * the patient is identified or the name's line has a detail that only a prescriber's has.
 */
export function readPrescriber({ lines, isPatientIdentified }: RedactedText): string | undefined {
  const labelledNames = listNames(lines, LABELLED_NAME_PATTERN);
  if (labelledNames.length > 0) {
    return findUniqueName(labelledNames);
  }
  const name = findUniqueName(listNames(lines, TITLED_NAME_PATTERN));
  const detailLines = lines.filter(line => PRESCRIBER_DETAIL_PATTERN.test(line));
  const hasPrescriberDetail =
    listNames(detailLines, TITLED_NAME_PATTERN, MAX_UNAMBIGUOUS_WORD_COUNT).length > 0;
  return isPatientIdentified || hasPrescriberDetail ? name : undefined;
}
