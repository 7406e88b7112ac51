import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  toCalendarDate,
  WEEKDAYS,
} from './calendarDate';

export function getMonthStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(`${date.slice(0, 7)}-01`);
}

/** Returns the month's weeks from Monday to Sunday, with null for the days of other months. */
export function listMonthWeeks(monthStart: CalendarDate): (CalendarDate | null)[][] {
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));
  const firstWeekday = getWeekday(monthStart);
  const weekCount = Math.ceil((firstWeekday - 1 + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map(weekday => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + weekday - firstWeekday;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(monthStart, dayOffset) : null;
    }),
  );
}
