import { LABELS } from './fieldLabels';
import { type CalendarDate, countDaysBetween } from '../../calendar/calendarDate';
import { parseCalendarDate } from '../../calendar/parseCalendarDate';
import { getDefaultExpiryDate } from '../../scripts/script';
import { findUniqueValue } from '../findUniqueValue';
import type { ImportedFields } from '../importedScript';
import { composePattern, listCaptures } from '../patterns';

export const DATE_PATTERN =
  /\b(?:\d{4}[/.-]\d\d?[/.-]\d\d?|\d\d?(?:st|nd|rd|th)?[ /.-]{1,3}(?:\d\d?|[a-z]{3,9})[ /.,-]{1,3}(?:\d{4}|\d\d(?! \d\d?(?![\d:]))))(?!\d)/;
const WEEKDAY = /(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? /;

function createDatePattern(label: RegExp): RegExp {
  return composePattern`\b${label} ?:? ?${WEEKDAY}?(${DATE_PATTERN})`;
}

const SCRIPT_DATE_PATTERN = createDatePattern(LABELS.scriptDate);
const EXPIRY_DATE_PATTERN = createDatePattern(LABELS.expiryDate);
const GENERIC_DATE_LABEL_PATTERN = /^date ?:? ?(?=\d)/i;
const UNLABELLED_DATE_PATTERN = composePattern`^(${DATE_PATTERN})`;

function listDates(lines: readonly string[], pattern: RegExp): CalendarDate[] {
  return listCaptures(lines, pattern).flatMap(text => parseCalendarDate(text) ?? []);
}

/** A date with no label may be a birth or supply date, so the expiry date must confirm it. */
function findUnlabelledScriptDate(lines: readonly string[], expiryDate: CalendarDate) {
  return findUniqueValue(
    listDates(lines, UNLABELLED_DATE_PATTERN).filter(
      date => Math.abs(countDaysBetween(getDefaultExpiryDate(date), expiryDate)) <= 1,
    ),
  );
}

export function readDates(
  allLines: readonly string[],
  isRepeat: boolean,
): Pick<ImportedFields, 'scriptDate' | 'expiryDate'> {
  // On a repeat, "Date" alone may label the last supply, so its value counts as unlabelled.
  const lines = isRepeat
    ? allLines.map(line => line.replace(GENERIC_DATE_LABEL_PATTERN, ''))
    : allLines;
  const expiryDate = findUniqueValue(listDates(lines, EXPIRY_DATE_PATTERN));
  const scriptDate =
    findUniqueValue(listDates(lines, SCRIPT_DATE_PATTERN)) ??
    (expiryDate && findUnlabelledScriptDate(lines, expiryDate));
  const isMisread = scriptDate && expiryDate && expiryDate < scriptDate;
  return isMisread ? {} : { scriptDate, expiryDate };
}
