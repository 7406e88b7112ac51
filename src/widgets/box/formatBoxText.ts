import { sumForwardedQuantity } from '../../domain/box/allocateCells';
import type { ReadinessItem } from '../../domain/box/assessReadiness';
import type { Fill } from '../../domain/box/box';
import { getLastDate, type Period } from '../../domain/box/boxCycle';
import type { BoxModel } from '../../domain/box/boxModel';
import type { Instruction, WeekInstructions } from '../../domain/box/buildInstructions';
import { type FillStep, listSessionFills } from '../../domain/box/listFillSteps';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  fromEpochDay,
  getEarlierDate,
  getLaterDate,
  getWeekday,
} from '../../domain/calendar/calendarDate';
import type { Slot } from '../../domain/schedules/schedule';
import { formatDate, formatDatePattern } from '../../shared/format/formatDate';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { formatList, joinDetails } from '../../shared/format/formatText';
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
function formatWeekNumbers(weekNumbers: readonly number[], weekCount: number): string {
  const count = weekNumbers.length;
  return count === weekCount
    ? t('step.everyWeek', { count })
    : t('step.weeks', { count, weeks: formatRanges(weekNumbers, String) });
}

/** Names the cycle if `step` covers several, and the weeks if the cycle has several. May be empty. */
export function formatWeekHeading(
  step: FillStep,
  { cycle, weekNumbers }: WeekInstructions,
  today: CalendarDate,
): string {
  const weekCount = cycle.lengthDays / DAYS_PER_WEEK;
  const hasOtherCycle = step.cells.some(cell => cell.fill.startDate !== cycle.startDate);
  return joinDetails(
    hasOtherCycle && formatRemainingDates(cycle, today),
    weekCount > 1 && formatWeekNumbers(weekNumbers, weekCount),
  );
}

/** The dates from today on that the session of `fill` covers. */
export function formatSessionDates(model: BoxModel, fill: Fill): string {
  const fills = listSessionFills(model, fill);
  const startDate = fills.map(cycle => cycle.startDate).reduce(getEarlierDate);
  return formatDateRange(
    getLaterDate(startDate, model.today),
    fills.map(getLastDate).reduce(getLaterDate),
  );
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
export function formatRequiredStock({ packQuantity, requiredQuantity }: ReadinessItem): string {
  return t('readiness.requiredStock', {
    required: formatNumber(requiredQuantity),
    stock: formatNumber(packQuantity),
  });
}

/** "After tonight’s dose, you will be 3 short.", or undefined if the fill lacks no more than `item.shortfall`. */
export function formatTotalShortfall(item: ReadinessItem): string | undefined {
  const packCause = item.reservedQuantity > 0 ? item.reservedPeriod : 'other';
  const cause = item.isLimitedByExpiry ? 'useBy' : packCause;
  return item.unsuppliedQuantity > item.shortfall
    ? t(`readiness.totalShortfall.${cause}`, { quantity: formatNumber(item.unsuppliedQuantity) })
    : undefined;
}

/** "You need 10½ tablets", or undefined if `step` only moves tablets between slots. */
export function formatMovedQuantity({ entry, cells, movedQuantity }: FillStep): string | undefined {
  if (movedQuantity === 0) {
    const forwardedQuantity = sumForwardedQuantity(cells);
    return forwardedQuantity > 0
      ? t('step.forward', { quantity: formatQuantity(forwardedQuantity, entry.medication.unit) })
      : undefined;
  }
  const quantity = formatQuantity(Math.abs(movedQuantity), entry.medication.unit);
  return t(movedQuantity > 0 ? 'step.fromPacks' : 'step.fromBox', { quantity });
}
