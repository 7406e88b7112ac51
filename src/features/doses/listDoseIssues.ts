import type { ParsedDoseFields, ParsedDoseGroup } from './doseFieldsSchema';
import type { Frequency } from './doseValues';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { SLOTS } from '../../domain/schedules/schedule';
import { formatDate } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'doses', 'errors');

type Issue = { path: (string | number)[]; message: string };

const hasAmount = (group: ParsedDoseGroup) => SLOTS.some(slot => group.amounts[slot]);

function listWeekdayIssues(groups: ParsedDoseGroup[], groupsPath: Issue['path']): Issue[] {
  return groups.flatMap((group, index) => {
    const path = [...groupsPath, index, 'weekdays'];
    if (hasAmount(group) && group.weekdays.length === 0) {
      return { path, message: t('weekdaysRequired') };
    }
    const earlierWeekdays = groups.slice(0, index).flatMap(earlierGroup => earlierGroup.weekdays);
    const isRepeated = group.weekdays.some(weekday => earlierWeekdays.includes(weekday));
    return isRepeated ? { path, message: t('weekdayRepeated') } : [];
  });
}

/** Applies the rules that involve more than one field. */
export function listDoseIssues(
  fields: ParsedDoseFields,
  frequency: Frequency,
  today: CalendarDate,
): Issue[] {
  const steps = [
    { startDate: fields.startDate, groups: fields.groups, path: [] },
    ...fields.laterSteps.map((step, index) => ({ ...step, path: ['laterSteps', index] })),
  ];
  const issues: Issue[] = [];
  steps.forEach(({ startDate, groups, path }, index) => {
    const previousStep = steps[index - 1];
    if (previousStep && startDate <= previousStep.startDate) {
      const date = formatDate(previousStep.startDate, today);
      issues.push({ path: [...path, 'startDate'], message: t('stepNotLater', { date }) });
    }
    if (frequency === 'weekdays') {
      issues.push(...listWeekdayIssues(groups, [...path, 'groups']));
    }
    // An earlier step may be empty: a course that starts later, or a break between doses.
    if (index === steps.length - 1 && !groups.some(hasAmount)) {
      const message = t(previousStep ? 'lastStepRequired' : 'amountRequired');
      issues.push({ path: [...path, 'groups', 0, 'amounts', 'morning'], message });
    }
  });

  const lastStartDate = fields.laterSteps.at(-1)?.startDate ?? fields.startDate;
  if (fields.endDate && fields.endDate < lastStartDate) {
    const date = formatDate(lastStartDate, today);
    issues.push({ path: ['endDate'], message: t('dateTooEarly', { date }) });
  }
  return issues;
}
