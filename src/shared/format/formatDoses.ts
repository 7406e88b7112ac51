import { formatDate } from './formatDate';
import { formatNumber, formatQuantity } from './formatQuantity';
import { formatList } from './formatText';
import { type CalendarDate, WEEKDAYS } from '../../domain/calendar/calendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import { type DoseGroup, groupDosesByRecurrence } from '../../domain/schedules/regimen';
import type { Dose, Regimen } from '../../domain/schedules/schedule';
import { i18n } from '../i18n/i18n';

function formatDose({ slot, amount }: Dose, index: number, unit: DoseUnit): string {
  const isUnitImplied = index > 0 || unit === 'tablet' || unit === 'capsule';
  return i18n.t(`doses.${slot}`, {
    amount: isUnitImplied ? formatNumber(amount, unit) : formatQuantity(amount, unit),
  });
}

function formatDoseGroup(group: DoseGroup, unit: DoseUnit, today: CalendarDate): string {
  const { recurrence } = group;
  const doses = group.doses.map((dose, index) => formatDose(dose, index, unit)).join(', ');
  switch (recurrence.kind) {
    case 'daily':
      return doses;
    case 'weekdays': {
      const weekdays = WEEKDAYS.filter(weekday => recurrence.weekdays.includes(weekday));
      return i18n.t('doses.onWeekdays', {
        doses,
        weekdays: formatList(weekdays.map(weekday => i18n.t(`weekdays.${weekday}`))),
      });
    }
    case 'interval':
      return i18n.t('doses.fromDate', {
        doses: i18n.t('doses.interval', { doses, count: recurrence.everyNDays }),
        date: formatDate(recurrence.firstDate, today),
      });
  }
}

/** "½ morning, 1 evening" or "2 morning on Tue". */
export function formatDoses(doses: readonly Dose[], unit: DoseUnit, today: CalendarDate): string {
  const groups = groupDosesByRecurrence(doses).map(group => formatDoseGroup(group, unit, today));
  return groups.join('; ') || i18n.t('doses.none');
}

/** Today's doses, "As needed", or the start date of a course that has not begun. */
export function formatCurrentDoses(regimen: Regimen, unit: DoseUnit, today: CalendarDate): string {
  if (regimen.doses.length > 0) {
    return formatDoses(regimen.doses, unit, today);
  }
  const [firstStep] = regimen.laterSteps;
  return firstStep
    ? i18n.t('doses.startsOn', { date: formatDate(firstStep.startDate, today) })
    : i18n.t('doses.asNeeded');
}

/** One line for each dose change to come, and one for the last day. */
export function listCourseLines(
  { laterSteps, endDate }: Regimen,
  unit: DoseUnit,
  today: CalendarDate,
): string[] {
  const stepLines = laterSteps.map(step =>
    i18n.t('doses.laterStep', {
      date: formatDate(step.startDate, today),
      doses: formatDoses(step.doses, unit, today),
    }),
  );
  return endDate
    ? [...stepLines, i18n.t('doses.lastDay', { date: formatDate(endDate, today) })]
    : stepLines;
}
