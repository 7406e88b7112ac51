import type { ReadinessItem } from '../../domain/box/assessReadiness';
import { getLastDate, type Period } from '../../domain/box/boxCycle';
import type { Instruction } from '../../domain/box/buildInstructions';
import type { FillStep } from '../../domain/box/listFillSteps';
import {
  type CalendarDate,
  countDaysBetween,
  fromEpochDay,
  getLaterDate,
  getWeekday,
} from '../../domain/calendar/calendarDate';
import type { Slot } from '../../domain/schedules/schedule';
import { formatDate, formatDatePattern } from '../../shared/format/formatDate';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { formatList } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'box');

const MIN_RANGE_LENGTH = 3;

/** "11 – 17 January", "28 Jan – 3 Feb" or "11 January". */
export function formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate): string {
  if (firstDate === lastDate) {
    return formatDatePattern(firstDate, 'd MMMM');
  }
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return t('dateRange', {
    first: formatDatePattern(firstDate, isSameMonth ? 'd' : 'd MMM'),
    last: formatDatePattern(lastDate, isSameMonth ? 'd MMMM' : 'd MMM'),
  });
}

/** The dates of `period` from `today` on. */
export function formatRemainingDates(period: Period, today: CalendarDate): string {
  return formatDateRange(getLaterDate(period.startDate, today), getLastDate(period));
}

/** "Mon" */
export function formatWeekday(date: CalendarDate): string {
  return i18n.t(`weekdays.${getWeekday(date)}`);
}

/** "Mon–Wed, Fri and Sat". `values` are ascending integers; only consecutive ones form a range. */
function formatRanges(values: readonly number[], formatValue: (value: number) => string): string {
  const runs: string[][] = [];
  values.forEach((value, index) => {
    if (values[index - 1] !== value - 1) {
      runs.push([]);
    }
    runs.at(-1)?.push(formatValue(value));
  });
  return formatList(
    runs.flatMap(run =>
      run.length < MIN_RANGE_LENGTH ? run : t('shortRange', { first: run[0], last: run.at(-1) }),
    ),
  );
}

/** "Mon–Sun Morning" */
export function formatInstructionCells({ days, slot }: Instruction): string {
  const weekdays = formatRanges(days, day => formatWeekday(fromEpochDay(day)));
  return `${weekdays} ${i18n.t(`slots.${slot}`)}`;
}

/** "In each of the 4 weeks", "In weeks 1 and 3" or "In week 2 only". */
export function formatWeekNumbers(weekNumbers: readonly number[], weekCount: number): string {
  const count = weekNumbers.length;
  return count === weekCount
    ? t('step.everyWeek', { count })
    : t('step.weeks', { count, weeks: formatRanges(weekNumbers, String) });
}

/** "Fill day is tomorrow" or "Next fill Mon 18 Jan". */
export function formatFillDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  switch (dayCount) {
    case 0:
      return t('nextFill.today');
    case 1:
      return t('nextFill.tomorrow');
    default:
      return t(dayCount < 0 ? 'nextFill.late' : 'nextFill.upcoming', {
        date: formatDate(dueDate, today),
      });
  }
}

/** A cell's accessible name: "Monday 11 January, Morning: 3 tablets". */
export function formatCellLabel(
  { date, slot }: { date: CalendarDate; slot: Slot },
  contents: string,
  today: CalendarDate,
): string {
  const dateText = formatDatePattern(date, 'EEEE d MMMM');
  return t('grid.cell', {
    date: date === today ? t('grid.today', { date: dateText }) : dateText,
    slot: i18n.t(`slots.${slot}`),
    contents,
  });
}

/** "Need 7 · 5 in packs" */
export function formatRequiredStock({ entry, requiredQuantity }: ReadinessItem): string {
  return t('readiness.requiredStock', {
    required: formatNumber(requiredQuantity),
    stock: formatNumber(entry.packQuantity),
  });
}

/** "You need 10½ tablets", or undefined if `step` leaves the boxed quantity unchanged. */
export function formatMovedQuantity({ entry, movedQuantity }: FillStep): string | undefined {
  if (movedQuantity === 0) {
    return undefined;
  }
  const quantity = formatQuantity(Math.abs(movedQuantity), entry.medication.unit);
  return t(movedQuantity > 0 ? 'step.fromPacks' : 'step.fromBox', { quantity });
}
