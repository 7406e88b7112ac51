import { UNUSABLE_STATUSES, type UnusableStatus } from '../../scripts/codeCheck';
import { LABELS } from '../fields/fieldLabels';
import { DATE_PATTERN } from '../fields/readDates';
import { composePattern, listCaptures } from '../patterns';

const STATUS_WORD = /ceased|cancell?ed|dispensed|expired/;
const USED_WORD = /used|supplied|filled|redeemed/;
const INACTIVE_WORD =
  /inactive|invalid|void(?:ed)?|withdrawn|revoked|no longer (?:valid|active|available)/;
const SUBJECT = /(?:electronic |e-?)?(?:prescription|script|token|code|link|repeat|item|medicine)/;
/** "Your previous repeat" is another code. */
const CURRENT_SUBJECT = composePattern`(?<!(?:previous|last|original|earlier|old) (?:electronic |e-)?)\b${SUBJECT}(?: for .{1,120}?(?= has| was| is))?|^(?:it|this)(?= has| was| is no)`;
const AUXILIARIES = /(?:(?:has|was|is|been|already|now|fully) ){0,4}/;
const NO_NEGATION = /(?<!(?:\b(?:not|never|yet|be|until)|n't) (?:been )?)/;
const NO_COUNT = /(?!:| \d\d? (?:of|times?)\b)/;
/** "Your medicine is dispensed by a pharmacist" describes the process. */
const NO_PROCESS_DESCRIPTION = /(?!is dispensed (?:by|at|in|from|as|with)\b)/;
const MONTH = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/;
const DATE_WITHOUT_YEAR = composePattern`\d\d?(?:/\d|(?:st|nd|rd|th)? ${MONTH})|${MONTH}[a-z]{0,6} \d\d?\b|today|yesterday`;

const STATUS_FIELD_PATTERN = composePattern`^${LABELS.status}\b\W*(\w.*)`;
export const STATUS_HEADING_PATTERN = composePattern`^\W{0,4}${AUXILIARIES}(${STATUS_WORD}|${INACTIVE_WORD}|(?<=already |been )${USED_WORD})(?: ${SUBJECT})?\W{0,4}$`;
/** "Dispensed by Example Pharmacy on 3 Jan". */
const DATED_STATUS_PATTERN = composePattern`(?:^|[.!] )(${STATUS_WORD}|supplied)(?:(?: (?:by|at)\b.{1,120}?)?(?: on)?:? (?:[a-z]{3,9},? )?(?:${DATE_PATTERN}|${DATE_WITHOUT_YEAR})|:? yes)`;
const STATUS_VALUE_PATTERNS = [
  composePattern`${NO_NEGATION}\b(${STATUS_WORD})`,
  composePattern`^${AUXILIARIES}(${USED_WORD}|${INACTIVE_WORD}|not (?:active|valid)$)\b${NO_COUNT}`,
];
const STATEMENT_PATTERNS = [
  // "This script was cancelled"
  composePattern`${CURRENT_SUBJECT} ${NO_PROCESS_DESCRIPTION}${AUXILIARIES}(${STATUS_WORD})\b${NO_COUNT}`,
  // "This code has been used"
  composePattern`${CURRENT_SUBJECT} (?=has|was|(?:is )?already)${AUXILIARIES}(${USED_WORD})\b${NO_COUNT}`,
  // "This script is no longer valid"
  composePattern`${CURRENT_SUBJECT} ${AUXILIARIES}(${INACTIVE_WORD}|can no longer be used)\b(?! without| outside)`,
  // "This script cannot be used". Any further word, as in "cannot be used twice", makes it a rule.
  composePattern`${CURRENT_SUBJECT} (?:is )?(not valid|(?:cannot|can't|no longer able to) be)(?: used| dispensed)?[.!]?$`,
  // "All repeats have been used"
  composePattern`^all (?:repeats|supplies) (?:have been|were) (dispensed|${USED_WORD})`,
  // "Your doctor has cancelled this prescription"
  composePattern`${NO_NEGATION}(?<!\b(?:that|who|which) (?:has )?)\b(${STATUS_WORD}|stopped|withdrawn|revoked) (?:this|your|the) ${SUBJECT}`,
  // "Cancelled by your doctor". Without a date, "Dispensed by" may name the usual pharmacy.
  /^(ceased|cancell?ed) by\b/i,
];
const NO_SUPPLIES_PATTERN = composePattern`^${LABELS.suppliesLeft}\W+0\b`;
const ACTIVE_STATUS_PATTERN = /^(?:active|available|ready|valid|current|not (?:yet )?dispensed)\b/i;
const WORDS_BY_STATUS: Record<UnusableStatus, RegExp> = {
  ceased: /ceased|stopped/i,
  cancelled: /cancel/i,
  dispensed: composePattern`^(?:dispensed|${USED_WORD})`,
  expired: /expired/i,
  inactive: composePattern`${INACTIVE_WORD}|^not |no longer|cannot|can't`,
};

const CONDITION_PATTERN = /\b(?:if|in case|once|when|after|until|unless|before|whether)\b.*/i;
/** A present-tense clause that its condition follows: "The code is no longer valid once it is used". */
const GENERAL_RULE_PATTERN = composePattern`\b(?:is|can no longer) [^,;]{1,60} (?:if|once|when|after)\b`;
/** A past-tense main clause states a fact: "After review, this script was cancelled". */
const PAST_MAIN_CLAUSE_PATTERN = /^(?:after|when) [^,]{1,80}, (?=(?:\S+ ){1,4}(?:was|has been) )/i;
const COUNT_OR_NEGATION_PATTERN = /^(\d\d?( of \d\d?| times?)?|no|never|not yet)$/i;

/** Removes questions and conditions: help text such as "Once this script is dispensed" states no fact. */
function listStatements(lines: readonly string[]): string[] {
  return lines
    .flatMap(line => line.split(/(?<=[.!?]) /))
    .filter(sentence => !sentence.endsWith('?') && !GENERAL_RULE_PATTERN.test(sentence))
    .map(sentence => sentence.replace(PAST_MAIN_CLAUSE_PATTERN, '').replace(CONDITION_PATTERN, ''));
}

/** Classifies the page's status field. Only a known word counts as `active`. */
export function readAvailability(lines: readonly string[]): 'active' | 'unstated' | 'unknown' {
  const statusValues = listCaptures(lines, STATUS_FIELD_PATTERN);
  if (statusValues.length === 0) {
    return 'unstated';
  }
  return statusValues.every(value => ACTIVE_STATUS_PATTERN.test(value)) ? 'active' : 'unknown';
}

/** Returns why the page says that its code cannot be used, or null if it does not say so. */
export function findUnusableStatus(lines: readonly string[]): UnusableStatus | null {
  const statusValues = listCaptures(lines, STATUS_FIELD_PATTERN);
  // Above a count, "Dispensed" is a label. Beside an active status, its date is an earlier supply's.
  const headings = lines.filter(
    (_, index) => !COUNT_OR_NEGATION_PATTERN.test(lines[index + 1] ?? ''),
  );
  const datedLines = readAvailability(lines) === 'active' ? [] : lines;
  const statements = listStatements(lines);
  const statusWords = [
    ...STATUS_VALUE_PATTERNS.flatMap(pattern => listCaptures(statusValues, pattern)),
    ...listCaptures(headings, STATUS_HEADING_PATTERN),
    ...listCaptures(datedLines, DATED_STATUS_PATTERN),
    ...STATEMENT_PATTERNS.flatMap(pattern => listCaptures(statements, pattern)),
  ];
  if (statements.some(statement => NO_SUPPLIES_PATTERN.test(statement))) {
    statusWords.push('dispensed');
  }
  return (
    UNUSABLE_STATUSES.find(status =>
      statusWords.some(word => WORDS_BY_STATUS[status].test(word)),
    ) ?? null
  );
}
