import { PRESCRIBER_TITLE, LABELS } from './fieldLabels';
import { isProductWord } from './productWords';
import { findForm } from '../description/formKeywords';
import { composePattern } from '../patterns';

export const PERSONAL_LABEL =
  /\b(?:patient|medicare|m\/c|ihi|dva|concession|entitlement|safety net|address|d\.?o\.?b|birth|born)\b/i;

// MS Contin and MS Mono are brands.
const TITLE = /(?:mr|mrs|ms(?! contin\b| mono\b)|miss|master|mstr|mx)(?:\. ?| )/;
const LEADING_LABEL = composePattern`^[^a-z]*(?:${LABELS.patientName} ?: ?|(?=patient)${LABELS.patientName} (?!medicare|address)|(?=${TITLE}))`;
/** Within a line, "Name:" may follow "Medicine", and MR, MS or MX may be part of a brand. */
const EMBEDDED_LABEL = composePattern`\b(?:(?=patient)${LABELS.patientName} ?: ?|(?=mrs|miss|mstr)(?=${TITLE}))`;
const LABELLED_NAME_PATTERN = composePattern`(?:${LEADING_LABEL}|${EMBEDDED_LABEL})(?:${TITLE}|${PRESCRIBER_TITLE})?(.*)`;
/** Captures the two words after a title anywhere in a line. */
const TITLED_NAME_PATTERN = composePattern`\b${TITLE}(?!blister|bottle|film)([a-zà-ÿ'-]+\.? [a-zà-ÿ'-]+)`;

/** A number, another field, or the rest of a label such as "Patient's or Agent's Signature". */
const NAME_END_PATTERN = composePattern`\b\d|${PERSONAL_LABEL}|\b${PRESCRIBER_TITLE}|\b(?:or|and|name|date|details|agent|signature|pharmacist|copy|information|contribution)\b|$`;
const STRENGTH_PATTERN = /\d ?(mg|mcg|microgram|%)/i;

/** Returns the text of `line` from the start of the patient's name, if the line has one. */
export function findPatientText(line: string): string | undefined {
  const titledName = TITLED_NAME_PATTERN.exec(line)?.[1];
  // Before a form, as in "DIAMICRON MR TABLETS", MR is a release form and not a title.
  const isTitled = titledName !== undefined && findForm(titledName) === undefined;
  return LABELLED_NAME_PATTERN.exec(line)?.[1] ?? (isTitled ? titledName : undefined);
}

function parsePatientName(line: string): string {
  const text = findPatientText(line) ?? '';
  const isSentence = /^patient [a-z]/i.test(line) && /^[a-z]/.test(text) && !line.includes(':');
  if (isSentence) {
    return '';
  }
  const words = text.slice(0, text.search(NAME_END_PATTERN)).trim().split(' ');
  const isJoinedToItem = STRENGTH_PATTERN.test(text);
  return words.filter(word => !isJoinedToItem || !isProductWord(word.toLowerCase())).join(' ');
}

/** Returns each distinct name that follows a title or a patient label. */
export function listPatientNames(lines: readonly string[]): string[] {
  return [...new Set(lines.map(parsePatientName))].filter(Boolean);
}
