import { formatDate } from './formatDate';
import { formatQuantity } from './formatQuantity';
import { formatList } from './formatText';
import { formatWeekdays } from './formatWeekdays';
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  fromEpochDay,
  toEpochDay,
  type Weekday,
} from '../../domain/calendar/calendarDate';
import { groupBy } from '../../domain/collections';
import type { DoseUnit } from '../../domain/medications/medication';
import {
  type DoseTimeline,
  findNextDoseDay,
  findSpacingDays,
} from '../../domain/schedules/doseTimeline';
import {
  getIntervalLength,
  getSpacingDays,
  type IntervalRecurrence,
  LONG_SPACING_DAYS,
} from '../../domain/schedules/recurrence';
import {
  type DoseGroup,
  groupDosesByRecurrence,
  UNKNOWN_REGIMEN,
} from '../../domain/schedules/regimen';
import type { Dose, Regimen } from '../../domain/schedules/schedule';
import { i18n } from '../i18n/i18n';

const t = i18n.getFixedT(null, 'doses', 'phrase');

/** "2 puffs morning and evening", or "½ tablet in the morning, 1 tablet at bedtime". */
function formatDay(doses: readonly Dose[], unit: DoseUnit): string {
  const phrases = [...groupBy(doses, dose => dose.amount).values()].map(group => {
    const amount = formatQuantity(group[0].amount, unit);
    return group.length === 1
      ? t(`oneSlot.${group[0].slot}`, { amount })
      : t('slots', { amount, slots: formatList(group.map(dose => t(`slotNames.${dose.slot}`))) });
  });
  return phrases.join(', ');
}

function formatWeekdayDoses(
  doses: DoseGroup['doses'],
  weekdays: readonly Weekday[],
  unit: DoseUnit,
): string {
  const [firstWeekday] = weekdays;
  if (firstWeekday && weekdays.length === 1) {
    const weekday = i18n.t(`weekdayNames.${firstWeekday}`);
    const [{ slot, amount }] = doses;
    return doses.length === 1
      ? t(`oneWeekdaySlot.${slot}`, { amount: formatQuantity(amount, unit), weekday })
      : t('oneWeekday', { doses: formatDay(doses, unit), weekday });
  }
  return weekdays.length === DAYS_PER_WEEK
    ? formatDay(doses, unit)
    : t('weekdays', { doses: formatDay(doses, unit), weekdays: formatWeekdays(weekdays) });
}

function formatIntervalDoses(
  doses: DoseGroup['doses'],
  recurrence: IntervalRecurrence,
  unit: DoseUnit,
  isOnlyDose: boolean,
): string {
  // The slot is omitted for doses that are weeks apart.
  const isSlotOmitted = isOnlyDose && getSpacingDays(doses) >= LONG_SPACING_DAYS;
  const text = isSlotOmitted ? formatQuantity(doses[0].amount, unit) : formatDay(doses, unit);
  const length = getIntervalLength(recurrence);
  return length.unit === 'days' && length.count === 2
    ? t('everySecondDay', { doses: text })
    : t(length.unit, { doses: text, count: length.count });
}

function formatRecurringDoses(
  { recurrence, doses }: DoseGroup,
  unit: DoseUnit,
  isOnlyDose: boolean,
): string {
  switch (recurrence.kind) {
    case 'daily':
      return formatDay(doses, unit);
    case 'weekdays':
      return formatWeekdayDoses(doses, recurrence.weekdays, unit);
    case 'interval':
    case 'monthly':
      return formatIntervalDoses(doses, recurrence, unit, isOnlyDose);
    case 'cycle':
      return t('cycle', {
        doses: formatDay(doses, unit),
        onDays: i18n.t('dates.dayCount', { count: recurrence.onDays }),
        offDays: i18n.t('dates.dayCount', { count: recurrence.offDays }),
      });
    case 'alternating':
      return t('everySecondDay', { doses: formatDay(doses, unit) });
  }
}

/** Each amount names its days, since in "1 in the morning, 2 at bedtime on Mondays" the first reads as daily. */
function formatDoseGroup({ recurrence, doses }: DoseGroup, unit: DoseUnit): string {
  return [...groupBy(doses, dose => dose.amount).values()]
    .map(group => formatRecurringDoses({ recurrence, doses: group }, unit, doses.length === 1))
    .join(recurrence.kind === 'daily' ? ', ' : '; ');
}

/** "1 tablet on Sunday mornings" or "1 injection every 6 months". Every amount names its unit. */
export function formatDoses(doses: readonly Dose[], unit: DoseUnit): string {
  const groups = groupDosesByRecurrence(doses);
  if (groups.length === 2 && groups.every(group => group.recurrence.kind === 'alternating')) {
    const [first, second] = groups.map(group => formatDay(group.doses, unit));
    return t('alternating', { first, second });
  }
  return groups.map(group => formatDoseGroup(group, unit)).join('; ') || t('none');
}

/** Today's doses with any taken as needed, or the start date of a course that has not begun. */
export function formatCurrentDoses(regimen: Regimen, unit: DoseUnit, today: CalendarDate): string {
  if (regimen === UNKNOWN_REGIMEN) {
    return i18n.t('damage:unknownDose');
  }
  const {
    doses,
    laterSteps: [nextStep],
    asNeededAmount,
  } = regimen;
  const amount = asNeededAmount && formatQuantity(asNeededAmount, unit);
  if (doses.length > 0) {
    const text = formatDoses(doses, unit);
    const isSameAmount = doses.every(dose => dose.amount === asNeededAmount);
    return amount
      ? t(isSameAmount ? 'andAsNeeded' : 'andAmountAsNeeded', { doses: text, amount })
      : text;
  }
  if (nextStep) {
    return t('startsOn', { date: formatDate(nextStep.startDate, today) });
  }
  return amount ? t('amountAsNeeded', { amount }) : t('asNeeded');
}

/** "Next dose Thu 15 Apr", for doses at least `minSpacingDays` apart. Null for any other. */
export function formatNextDose(
  timeline: DoseTimeline,
  today: CalendarDate,
  minSpacingDays = LONG_SPACING_DAYS,
): string | null {
  const day = findNextDoseDay(timeline, toEpochDay(today));
  if (day === null || (findSpacingDays(timeline, day) ?? 0) < minSpacingDays) {
    return null;
  }
  const date = fromEpochDay(day);
  return date === today ? t('nextDoseToday') : t('nextDose', { date: formatDate(date, today) });
}

/** One line for each dose change to come, and one for the last day. */
export function listCourseLines(
  { laterSteps, endDate }: Regimen,
  unit: DoseUnit,
  today: CalendarDate,
): string[] {
  const stepLines = laterSteps.map(step =>
    t('laterStep', {
      date: formatDate(step.startDate, today),
      doses: formatDoses(step.doses, unit),
    }),
  );
  return endDate ? [...stepLines, t('lastDay', { date: formatDate(endDate, today) })] : stepLines;
}
