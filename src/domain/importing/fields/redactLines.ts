import { LABELS, MAX_LINE_LENGTH } from './fieldLabels';
import { findForm } from '../description/formKeywords';
import { composePattern, listCaptures } from '../patterns';

/** Ten or more digits in any spacing: a Medicare number or an IHI. */
const IDENTIFIER_PATTERN = /\d(?:[ .-]{0,3}\d){9}/;
const PERSONAL_LABEL_PATTERN =
  /\b(patient|medicare|m\/c|ihi|dva|concession|entitlement|safety net|address|d\.?o\.?b|birth|born)\b/i;
const ADDRESS_PATTERN =
  /^(unit|flat|apt|lot|level|po box) \d|\b(nsw|vic|qld|sa|wa|tas|nt|act),? \d{4}\b|\b(street|st|road|rd|avenue|ave|drive|court|ct|place|lane|parade|crescent|highway)(,|$)/i;
// MS Contin and MS Mono are brands.
const TITLE = /(?:mr|mrs|ms(?! contin\b| mono\b)|miss|master|mstr|mx)(?:\. ?| )/;
const PATIENT_NAME_PATTERN = composePattern`^[^a-z]*(?:${LABELS.patientName} ?: ?|(?=patient)${LABELS.patientName} (?!medicare|address)|(?=${TITLE}))(?:${TITLE}|dr\.? )?(\D*)`;
const FULL_NAME_PATTERN = /^[A-ZÀ-Þ].* [A-ZÀ-Þ]/;
/** The rest of a printed label, as in "Patient's or Agent's Signature". */
const LABEL_WORD_PATTERN = /\b(agent|signature|pharmacist|copy|information|contribution)\b/i;
/** Captures the two words after a title anywhere in a line. */
const EMBEDDED_TITLE_PATTERN = composePattern`\b${TITLE}(?!blister|bottle|film)([a-zà-ÿ'-]+ [a-zà-ÿ'-]+)`;

/** A script names one patient. The limit keeps the cost linear for any input. */
const MAX_PATIENT_NAME_COUNT = 10;

export type RedactedText = {
  lines: string[];
  /** The patient's name was found and removed. Otherwise any name in `lines` may be theirs. */
  isPatientIdentified: boolean;
};

/** Before a form, as in "DIAMICRON MR TABLETS", MR is a release form and not a title. */
function hasTitledName(line: string): boolean {
  const name = EMBEDDED_TITLE_PATTERN.exec(line)?.[1];
  return name !== undefined && findForm(name) === undefined;
}

function isPersonalLine(line: string): boolean {
  return (
    IDENTIFIER_PATTERN.test(line) ||
    PERSONAL_LABEL_PATTERN.test(line) ||
    PATIENT_NAME_PATTERN.test(line) ||
    hasTitledName(line) ||
    (/\d/.test(line) && ADDRESS_PATTERN.test(line))
  );
}

function listPatientNames(lines: readonly string[]): string[] {
  const fullNames = listCaptures(lines, PATIENT_NAME_PATTERN)
    .filter(name => FULL_NAME_PATTERN.test(name) && !LABEL_WORD_PATTERN.test(name))
    .map(name => name.trim().toLowerCase());
  return [...new Set(fullNames)].slice(0, MAX_PATIENT_NAME_COUNT);
}

/**
 * Returns the distinct lines that may hold a field and do not identify the patient. It cannot
 * detect a name with no title or label, so only recognised fields may leave a parser.
 */
export function redactLines(allLines: readonly string[]): RedactedText {
  const lines = [...new Set(allLines)].filter(line => line.length <= MAX_LINE_LENGTH);
  const patientNames = listPatientNames(lines);
  const hasPatientName = (line: string) =>
    patientNames.some(name => line.toLowerCase().includes(name));
  return {
    lines: lines.filter(line => !isPersonalLine(line) && !hasPatientName(line)),
    isPatientIdentified: patientNames.length > 0,
  };
}
