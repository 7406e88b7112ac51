import { monthsInYear } from 'date-fns/constants';

import { addDays, addMonths, type CalendarDate } from './calendarDate';
import { parseCalendarDate } from './parseCalendarDate';

const LABEL_PATTERN = /^\s*(exp[a-z]*\.?( date)?|use by|best before)\W*/;
const SEPARATOR_PATTERN = /[\s/.,\u2010-\u2015-]+/;
const UNSEPARATED_PATTERN = /^(\d\d)(\d\d|20\d\d)$/;

function splitDateParts(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(LABEL_PATTERN, '')
    .trim()
    .replace(UNSEPARATED_PATTERN, '$1 $2')
    .replace(/[a-z]{3,}/, ' $& ')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

/**
 * Parses a use-by date as a pack prints it: `31/5/27`, `05/27`, `EXP MAY27` or `2027-05`. A month
 * without a day means its last day. Returns null for any other text.
 */
export function parseUseByDate(text: string): CalendarDate | null {
  const parts = splitDateParts(text);
  if (parts.length !== 2) {
    return parseCalendarDate(parts.join(' '));
  }
  const isYearFirst = /^\d{4}$/.test(parts[0] ?? '');
  const [month, year] = isYearFirst ? parts.reverse() : parts;
  // `12/01` is more likely 12 January without its year than December 2001.
  if (Number(year) <= monthsInYear) {
    return null;
  }
  const firstDate = parseCalendarDate(`1 ${month} ${year}`);
  return firstDate && addDays(addMonths(firstDate, 1), -1);
}
