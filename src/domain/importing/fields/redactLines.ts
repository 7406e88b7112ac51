import { LABELS, MAX_LINE_LENGTH } from './fieldLabels';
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
const CAPITALISED_DOCTOR_PATTERN = /^DR\.? [^a-z\d]+$/;

/** A script names one patient. The limit keeps the cost linear for any input. */
const MAX_PATIENT_NAME_COUNT = 10;

function isPersonalLine(line: string): boolean {
  return (
    IDENTIFIER_PATTERN.test(line) ||
    PERSONAL_LABEL_PATTERN.test(line) ||
    PATIENT_NAME_PATTERN.test(line) ||
    (/\d/.test(line) && ADDRESS_PATTERN.test(line))
  );
}

function listPatientNames(lines: readonly string[]): string[] {
  const fullNames = listCaptures(lines, PATIENT_NAME_PATTERN)
    .map(name => name.trim().toLowerCase())
    .filter(name => name.includes(' '));
  return [...new Set(fullNames)].slice(0, MAX_PATIENT_NAME_COUNT);
}

/**
 * Returns the distinct lines that may hold a field and do not identify the patient. It cannot
 * detect a name with no title or label, so only recognised fields may leave a parser.
 */
export function redactLines(allLines: readonly string[]): string[] {
  const lines = [...new Set(allLines)].filter(line => line.length <= MAX_LINE_LENGTH);
  const patientNames = listPatientNames(lines);
  // A paper repeat prints the patient in capitals, and the patient may be a doctor.
  const mayNamePatient = (line: string) =>
    patientNames.length === 0
      ? CAPITALISED_DOCTOR_PATTERN.test(line)
      : patientNames.some(name => line.toLowerCase().includes(name));
  return lines.filter(line => !isPersonalLine(line) && !mayNamePatient(line));
}
