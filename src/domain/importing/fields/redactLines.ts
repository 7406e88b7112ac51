import { uniq } from 'es-toolkit/array';

import { MAX_LINE_LENGTH } from './fieldLabels';
import { findPatientText, listPatientNames, PERSONAL_LABEL } from './listPatientNames';
import { removePatientWords, splitNameWords } from './patientWords';

/** Ten or more digits in any spacing: a Medicare number or an IHI. */
const IDENTIFIER_PATTERN = /\d(?:[ .-]{0,3}\d){9}/;
const ADDRESS_PATTERN =
  /^(unit|flat|apt|lot|level|po box) \d|\b(nsw|vic|qld|sa|wa|tas|nt|act),? \d{4}\b|\b(street|st|road|rd|avenue|ave|drive|court|ct|place|lane|parade|crescent|highway)(,|$)/i;
const FULL_NAME_PATTERN = /^[A-ZÀ-Þ].* [A-ZÀ-Þ]/;

/** A script names one patient. The limit keeps the cost linear for any input. */
const MAX_PATIENT_WORD_COUNT = 40;

export type RedactedText = {
  lines: string[];
  /** The words of the patient's name, as `splitNameWords` returns them. `lines` may still have some. */
  patientWords: string[];
  /** The patient's full name was found. Otherwise any name in `lines` may be theirs. */
  isPatientIdentified: boolean;
};

function isPersonalLine(line: string): boolean {
  return (
    IDENTIFIER_PATTERN.test(line) ||
    PERSONAL_LABEL.test(line) ||
    findPatientText(line) !== undefined ||
    (/\d/.test(line) && ADDRESS_PATTERN.test(line))
  );
}

/**
 * Returns the distinct lines that may hold a field and do not identify the patient. It cannot
 * detect a name with no title or label, so only recognised fields may leave a parser.
 */
export function redactLines(allLines: readonly string[]): RedactedText {
  const lines = uniq(allLines).filter(line => line.length <= MAX_LINE_LENGTH);
  const patientNames = listPatientNames(lines);
  const patientWords = uniq(patientNames.flatMap(splitNameWords)).filter(word => word.length > 1);
  if (Math.max(patientNames.length, patientWords.length) > MAX_PATIENT_WORD_COUNT) {
    return { lines: [], patientWords: [], isPatientIdentified: false };
  }

  const fullNames = patientNames.filter(name => FULL_NAME_PATTERN.test(name));
  const hasFullName = (line: string) =>
    fullNames.some(name => line.toLowerCase().includes(name.toLowerCase()));
  return {
    lines: lines
      .filter(line => !isPersonalLine(line))
      .map(line => (patientWords.length > 0 ? removePatientWords(line, patientWords) : line))
      .filter(line => !hasFullName(line)),
    patientWords,
    isPatientIdentified: fullNames.length > 0,
  };
}
