import { LABELS } from '../fields/fieldLabels';
import { DATE_PATTERN } from '../fields/readDates';
import { composePattern, listCaptures } from '../patterns';

const UNUSABLE_STATUSES = ['ceased', 'cancelled', 'dispensed', 'expired'] as const;
export type UnusableStatus = (typeof UNUSABLE_STATUSES)[number];

const STATUS_WORD = /ceased|cancell?ed|dispensed|expired/;
const SUBJECT = /(?:electronic |e-?)?(?:prescription|script|token|code|repeat|item|medicine)/;
/** "Your previous repeat" is another code. */
const CURRENT_SUBJECT = composePattern`(?<!(?:previous|last|original|earlier|old) (?:electronic |e-)?)\b${SUBJECT}|^it(?= has| was)`;
const AUXILIARIES = /(?:(?:has|was|is|been|already|now|fully) ){0,4}/;

const STATUS_FIELD_PATTERN = composePattern`^${LABELS.status}\b(.+)`;
const STATUS_VALUE_PATTERN = composePattern`(?<!\b(?:not|never|yet|be|until) (?:been )?)\b(${STATUS_WORD})`;
export const STATUS_HEADING_PATTERN = composePattern`^\W{0,4}${AUXILIARIES}(${STATUS_WORD})(?: ${SUBJECT})?\W{0,4}$`;
const STATUS_AS_LABEL_PATTERN = composePattern`^(${STATUS_WORD})(?: on)?:? (?:yes|${DATE_PATTERN})`;
const STATEMENT_PATTERN = composePattern`${CURRENT_SUBJECT} (?:for .{1,120}? (?=has|was|is))?${AUXILIARIES}(${STATUS_WORD})\b(?!:| \d\d? (?:of|times?)\b)`;
/** The ways of saying "dispensed" without that word. */
const USED_CODE_PATTERN = composePattern`${CURRENT_SUBJECT} ${AUXILIARIES}already (?:been )?(?:used|supplied)\b|^${LABELS.status}\W+(?:used|supplied)$|^${LABELS.suppliesLeft}\W+0\b`;
const CONDITION_PATTERN = /\b(if|once|when|after|until|unless|before|whether)\b.*/i;
/** A past-tense main clause states a fact: "After review, this script was cancelled". */
const PAST_MAIN_CLAUSE_PATTERN = /^(?:after|when) [^,]{1,80}, (?=(?:\S+ ){1,4}(?:was|has been) )/i;
const COUNT_OR_NEGATION_PATTERN = /^(\d\d?( of \d\d?| times?)?|no|never|not yet)$/i;
const USABLE_STATUS_PATTERN = /^\W*(active|available|ready|valid)\b/i;

/** Removes questions and conditions: help text such as "Once this script is dispensed" states no fact. */
function listStatements(lines: readonly string[]): string[] {
  return lines
    .flatMap(line => line.split(/(?<=[.!?]) /))
    .filter(sentence => !sentence.endsWith('?'))
    .map(sentence => sentence.replace(PAST_MAIN_CLAUSE_PATTERN, '').replace(CONDITION_PATTERN, ''));
}

/** Returns why the page says that its code cannot be used, or null if it does not say so. */
export function findUnusableStatus(lines: readonly string[]): UnusableStatus | null {
  const statusValues = listCaptures(lines, STATUS_FIELD_PATTERN);
  // Above a count, "Dispensed" is a label. Beside an active status, its date is an earlier supply's.
  const headings = lines.filter(
    (_, index) => !COUNT_OR_NEGATION_PATTERN.test(lines[index + 1] ?? ''),
  );
  const datedLines = statusValues.some(value => USABLE_STATUS_PATTERN.test(value)) ? [] : lines;
  const statements = listStatements(lines);
  const statusWords = [
    ...listCaptures(statusValues, STATUS_VALUE_PATTERN),
    ...listCaptures(headings, STATUS_HEADING_PATTERN),
    ...listCaptures(datedLines, STATUS_AS_LABEL_PATTERN),
    ...listCaptures(statements, STATEMENT_PATTERN),
  ].map(word => word.toLowerCase().replace('canceled', 'cancelled'));
  if (statements.some(statement => USED_CODE_PATTERN.test(statement))) {
    statusWords.push('dispensed');
  }
  return UNUSABLE_STATUSES.find(status => statusWords.includes(status)) ?? null;
}
