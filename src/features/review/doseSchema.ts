import { z } from 'zod';

import type { DoseGroupValues, DoseValues, Frequency } from './doseValues';
import { type CalendarDate, WEEKDAYS } from '../../domain/calendar/calendarDate';
import { MAX_INTERVAL_DAYS } from '../../domain/limits';
import { canBePrimed, type MedicationForm } from '../../domain/medications/medication';
import { AS_NEEDED_REGIMEN } from '../../domain/schedules/regimen';
import {
  type Dose,
  type Recurrence,
  type Regimen,
  SLOTS,
  slotSchema,
} from '../../domain/schedules/schedule';
import { formatDate } from '../../shared/format/formatDate';
import {
  allowBlank,
  createIntegerInput,
  dateInput,
  ignoreUnless,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'review', 'dose');

const groupSchema = z.object({
  weekdays: z.array(z.literal(WEEKDAYS)),
  amounts: z.record(slotSchema, allowBlank(quantityInput)),
});

type DoseSchemaOptions = {
  frequency: Frequency;
  form: MedicationForm;
  today: CalendarDate;
  savedEndDate: CalendarDate | null;
};

function createFieldsSchema({ frequency, form }: DoseSchemaOptions) {
  const groupsSchema = z.preprocess(
    (groups: DoseGroupValues[]) => (frequency === 'weekdays' ? groups : groups.slice(0, 1)),
    z.array(groupSchema),
  );
  return z.object({
    everyNDays: ignoreUnless(frequency === 'interval', createIntegerInput(1, MAX_INTERVAL_DAYS)),
    firstDate: ignoreUnless(frequency === 'interval', dateInput),
    groups: groupsSchema,
    laterSteps: z.array(z.object({ startDate: dateInput, groups: groupsSchema })),
    endDate: allowBlank(dateInput),
    primingAmount: ignoreUnless(canBePrimed(form), allowBlank(quantityInput)),
  });
}

type Group = z.output<typeof groupSchema>;
type Fields = z.output<ReturnType<typeof createFieldsSchema>>;
type Issue = { path: (string | number)[]; message: string };

const hasAmount = (group: Group) => SLOTS.some(slot => group.amounts[slot]);

function listWeekdayIssues(groups: Group[], groupsPath: Issue['path']): Issue[] {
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

function listIssues(
  fields: Fields,
  { frequency, today, savedEndDate }: DoseSchemaOptions,
): Issue[] {
  const steps = [
    { startDate: today, groups: fields.groups, path: [] },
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

  const lastStartDate = fields.laterSteps.at(-1)?.startDate ?? today;
  const isFinishedCourse = fields.endDate === savedEndDate && fields.laterSteps.length === 0;
  if (fields.endDate && fields.endDate < lastStartDate && !isFinishedCourse) {
    issues.push({
      path: ['endDate'],
      message: t('endDateTooEarly', { date: formatDate(lastStartDate, today) }),
    });
  }
  return issues;
}

function buildRegimen(fields: Fields, frequency: Frequency): Regimen {
  const { everyNDays, firstDate } = fields;

  function getRecurrence({ weekdays }: Group): Recurrence {
    if (everyNDays && firstDate) {
      return { kind: 'interval', everyNDays, firstDate };
    }
    return frequency === 'weekdays' ? { kind: 'weekdays', weekdays } : { kind: 'daily' };
  }

  function listDoses(groups: Group[]): Dose[] {
    return groups.flatMap(group =>
      SLOTS.flatMap(slot => {
        const amount = group.amounts[slot];
        return amount ? { slot, amount, recurrence: getRecurrence(group) } : [];
      }),
    );
  }

  return {
    doses: listDoses(fields.groups),
    laterSteps: fields.laterSteps.map(({ startDate, groups }) => ({
      startDate,
      doses: listDoses(groups),
    })),
    endDate: fields.endDate,
    primingAmount: fields.primingAmount ?? 0,
    asNeededAmount: null,
  };
}

export function createDoseSchema(
  options: DoseSchemaOptions,
): z.ZodType<Regimen, Omit<DoseValues, 'frequency'>> {
  if (options.frequency === 'asNeeded') {
    return z.transform(() => AS_NEEDED_REGIMEN);
  }
  return createFieldsSchema(options).transform((fields, context) => {
    listIssues(fields, options).forEach(issue => context.addIssue({ code: 'custom', ...issue }));
    return buildRegimen(fields, options.frequency);
  });
}
