import { LABELS } from './fieldLabels';
import { normalizePrescriber } from '../../medications/matchMedication';
import { findUniqueValue } from '../findUniqueValue';
import { composePattern, listCaptures } from '../patterns';

const TITLE = /(?:dr|prof)(?:\. ?| )/;
const LABELLED_NAME_PATTERN = composePattern`^(?:${LABELS.prescriber}(?: ?: ?| (?=${TITLE}))|prescribed by )(.+)`;
// After other words "Dr" abbreviates "Drive", so the title must start the line or follow the repeats.
const TITLED_NAME_PATTERN = composePattern`(?:^|${LABELS.repeatsLeft} |rpt no\.? ?\d+ )(${TITLE}.+)`;
const NAME_END_PATTERN =
  /[\d,(*|;]| - |\b(MBBS|MBChB|BMed|MD|FRAC\w+|rpts?|repeats?|(no|nil) repeats|deferred|prescriber|provider|ph|phone|tel|valid|qty|date|on|at|of)\b|$/i;
const NAME_WORD_PATTERN = /^[A-ZÀ-Þ][A-Za-zÀ-ž'-]{1,24}$/;
const MINOR_WORD_PATTERN = /^([A-Z]\.?|D[Rr]\.?|Prof\.?|PROF\.?|van|von|der|de|di|da|al|el|bin)$/;
const MAX_WORD_COUNT = 7;

/** More words than this suggest that recognition merged the name with other text. */
const MAX_NAME_WORD_COUNT = 3;

function parseName(text: string): string | null {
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
    nameWords.length <= MAX_NAME_WORD_COUNT &&
    nameWords.every(word => NAME_WORD_PATTERN.test(word));
  if (!isName) {
    return null;
  }
  return name === name.toUpperCase()
    ? name.replace(/[^ '-]+/g, word => word.charAt(0) + word.slice(1).toLowerCase())
    : name;
}

function listNames(lines: readonly string[], pattern: RegExp): string[] {
  return listCaptures(lines, pattern).flatMap(text => parseName(text) ?? []);
}

/** Of two unlabelled doctors one may be the patient, so neither is returned. */
export function readPrescriber(lines: readonly string[]): string | undefined {
  const labelledNames = listNames(lines, LABELLED_NAME_PATTERN);
  const names = labelledNames.length > 0 ? labelledNames : listNames(lines, TITLED_NAME_PATTERN);
  return findUniqueValue(names.map(normalizePrescriber)) ? names[0] : undefined;
}
