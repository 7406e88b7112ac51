import { z } from 'zod';

import { type DoseContext, isLastDoseRequired } from './doseContext';
import { type DoseFormValues, isIntervalFrequency } from './doseValues';
import { DAYS_PER_WEEK, WEEKDAYS } from '../../domain/calendar/calendarDate';
import { MAX_INTERVAL_DAYS } from '../../domain/limits';
import { canBePrimed } from '../../domain/medications/medication';
import type { IntervalUnit } from '../../domain/schedules/recurrence';
import { MAX_INTERVAL_MONTHS, slotSchema } from '../../domain/schedules/schedule';
import { formatDate } from '../../shared/format/formatDate';
import {
  allowBlank,
  createIntegerInput,
  createPastDateInput,
  dateInput,
  ignoreUnless,
  positiveQuantityInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

const MAX_INTERVAL_COUNTS: Record<IntervalUnit, number> = {
  days: MAX_INTERVAL_DAYS,
  weeks: Math.floor(MAX_INTERVAL_DAYS / DAYS_PER_WEEK),
  months: MAX_INTERVAL_MONTHS,
};

const dayCountInput = createIntegerInput(1, MAX_INTERVAL_DAYS);

const groupsSchema = z.array(
  z.object({
    weekdays: z.array(z.literal(WEEKDAYS)),
    amounts: z.record(slotSchema, allowBlank(quantityInput)),
  }),
);

export function createIntervalCountInput(unit: IntervalUnit) {
  return createIntegerInput(1, MAX_INTERVAL_COUNTS[unit]);
}

/** Parses each field of a regular dose on its own. A field that the form hides gives null. */
export function createDoseFieldsSchema({ dose, dosageForm }: DoseFormValues, context: DoseContext) {
  const { frequency } = dose;
  const hasInterval = isIntervalFrequency(frequency);
  const hasCycle = frequency === 'cycle';
  const hasLastDose = isLastDoseRequired(dose, dosageForm.unit, context);
  return z.object({
    startDate: createStartDateInput(context),
    intervalCount: ignoreUnless(
      hasInterval,
      createIntervalCountInput(hasInterval ? frequency : 'days'),
    ),
    onDays: ignoreUnless(hasCycle, dayCountInput),
    offDays: ignoreUnless(hasCycle, dayCountInput),
    firstDate: ignoreUnless(hasCycle || (hasInterval && !hasLastDose), dateInput),
    lastDoseDate: ignoreUnless(hasLastDose, createPastDateInput(context.today)),
    groups: groupsSchema,
    laterSteps: z.array(z.object({ startDate: dateInput, groups: groupsSchema })),
    endDate: allowBlank(dateInput),
    primingAmount: ignoreUnless(canBePrimed(dosageForm.unit), allowBlank(quantityInput)),
    asNeededAmount: ignoreUnless(dose.hasExtraDoses, positiveQuantityInput),
  });
}

export type ParsedDoseFields = z.output<ReturnType<typeof createDoseFieldsSchema>>;
export type ParsedDoseGroup = ParsedDoseFields['groups'][number];

export function createStartDateInput({
  today,
  defaultStartDate,
  minStartDate,
  maxStartDate,
}: DoseContext) {
  return allowBlank(dateInput).transform((typedDate, parseContext) => {
    const date = typedDate ?? defaultStartDate;
    if (minStartDate && date < minStartDate) {
      parseContext.addIssue(
        i18n.t('doses:errors.dateTooEarly', { date: formatDate(minStartDate, today) }),
      );
    } else if (maxStartDate && date > maxStartDate) {
      parseContext.addIssue(
        i18n.t('doses:errors.dateTooLate', { date: formatDate(maxStartDate, today) }),
      );
    }
    return date;
  });
}
