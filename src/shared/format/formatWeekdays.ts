import { formatList } from './formatText';
import { type Weekday, WEEKDAYS } from '../../domain/calendar/calendarDate';
import { groupBy } from '../../domain/collections';
import { i18n } from '../i18n/i18n';

const MIN_RANGE_DAYS = 3;

/** "Mon–Fri", "Sat and Sun" or "Mon–Wed and Fri". */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  const sortedWeekdays = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  // Consecutive weekdays have the same difference from their index.
  const ranges = groupBy(sortedWeekdays, weekday => weekday - sortedWeekdays.indexOf(weekday));
  return formatList(
    [...ranges.values()].flatMap(range => {
      const names = range.map(weekday => i18n.t(`weekdays.${weekday}`));
      return names.length < MIN_RANGE_DAYS
        ? names
        : i18n.t('doses:phrase.weekdayRange', { first: names[0], last: names.at(-1) });
    }),
  );
}
