import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

const isoDateSchema = z.iso.date().brand<'CalendarDate'>();

/** A century either side of what a user can type, so arithmetic on it keeps a four-digit year. */
export const calendarDateSchema = isoDateSchema.refine(
  date => date >= '1800-01-01' && date <= '2199-12-31',
  'date must be in the years 1800 to 2199',
);

/** A local date, `YYYY-MM-DD`. It is never an instant, and it compares with `<` and `>`. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Days since 1970-01-01. Date arithmetic uses it, so a clock change cannot shift a result. */
export type EpochDay = number;

/** ISO weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

export function toCalendarDate(text: string): CalendarDate {
  return isoDateSchema.parse(text);
}

// Forecasts convert the same few hundred dates many times, so both conversions are memoized.

/** ECMAScript parses a date-only ISO string as UTC. */
export const toEpochDay = memoize((date: CalendarDate): EpochDay => Date.parse(date) / MS_PER_DAY);

export const fromEpochDay = memoize((day: EpochDay): CalendarDate => {
  const instant = new Date(day * MS_PER_DAY);
  const month = String(instant.getUTCMonth() + 1).padStart(2, '0');
  const dayOfMonth = String(instant.getUTCDate()).padStart(2, '0');
  return `${instant.getUTCFullYear()}-${month}-${dayOfMonth}` as CalendarDate;
});

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonthsToDate(toLocalInstant(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getEarlierDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left < right ? left : right;
}

export function findEarliestDate(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.reduce(
    (earliest, date) => (earliest && date ? getEarlierDate(earliest, date) : (earliest ?? date)),
    null,
  );
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

export function getWeekday(date: CalendarDate): Weekday {
  return (new Date(date).getUTCDay() || DAYS_PER_WEEK) as Weekday;
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd') as CalendarDate;
}

/** Returns the instant at `time` (`HH:mm`) on `date` in the device's time zone. */
export function toLocalInstant(date: CalendarDate, time = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}
