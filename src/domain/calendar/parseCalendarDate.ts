import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { toDate } from 'date-fns/toDate';
import { sortBy } from 'es-toolkit/array';

import { type CalendarDate, countDaysBetween, getLocalDate } from './calendarDate';

const DAY_FIRST_FORMATS = ['d M yy', 'd M yyyy', 'd MMMM yy', 'd MMMM yyyy'];
const YEAR_FIRST_FORMATS = ['yyyy M d'];
const DAY_FIRST_PATTERN = /^\d{1,2} (\d{1,2}|[a-z]{3,9}) (\d\d|(19|20)\d\d)$/;
const YEAR_FIRST_PATTERN = /^(19|20)\d\d \d{1,2} \d{1,2}$/;

// date-fns resolves a two-digit year to within 50 years of this date, so `27` is 2027.
const REFERENCE_DATE = new Date(2050, 0, 1);

// date-fns can mistake its default context, an arrow function, for a constructor on Hermes.
const PARSE_OPTIONS = { in: toDate };

function listCandidateFormats(text: string): string[] {
  if (DAY_FIRST_PATTERN.test(text)) {
    return DAY_FIRST_FORMATS;
  }
  return YEAR_FIRST_PATTERN.test(text) ? YEAR_FIRST_FORMATS : [];
}

/** Parses a day-first or ISO date. Returns null for any other text, or a date that does not exist. */
export function parseCalendarDate(text: string): CalendarDate | null {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s/.,\u2010-\u2015-]+/g, ' ')
    .trim();
  const date = listCandidateFormats(normalizedText)
    .map(format => parse(normalizedText, format, REFERENCE_DATE, PARSE_OPTIONS))
    .find(isValid);
  return date ? getLocalDate(date) : null;
}

export type DateRange = { minDate?: CalendarDate; maxDate?: CalendarDate };

/**
 * Parses a day and month, such as `14 Jan` or `14/1`, as the date in the range that is nearest to
 * `today`. If none is in the range, it returns the nearest outside it. Returns null for any other text.
 */
export function parseDayAndMonth(
  text: string,
  today: CalendarDate,
  { minDate, maxDate }: DateRange = {},
): CalendarDate | null {
  function clampDate(date: CalendarDate): CalendarDate {
    if (minDate && date < minDate) {
      return minDate;
    }
    return maxDate && date > maxDate ? maxDate : date;
  }

  const referenceDate = clampDate(today);
  const year = Number(referenceDate.slice(0, 4));
  const candidates = [year - 1, year, year + 1].flatMap(
    candidateYear => parseCalendarDate(`${text} ${candidateYear}`) ?? [],
  );
  const [nearest] = sortBy(
    candidates.map(date => ({ date })),
    [
      ({ date }) => clampDate(date) !== date,
      ({ date }) => Math.abs(countDaysBetween(referenceDate, date)),
    ],
  );
  return nearest?.date ?? null;
}
