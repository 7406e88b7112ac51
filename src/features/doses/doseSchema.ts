import { z } from 'zod';

import { type DoseContext, findUnchangedRegimen } from './doseContext';
import {
  createDoseFieldsSchema,
  createStartDateInput,
  type ParsedDoseFields,
  type ParsedDoseGroup,
} from './doseFieldsSchema';
import {
  type DoseFormValues,
  type DoseValues,
  type Frequency,
  isIntervalFrequency,
} from './doseValues';
import { findPastDose } from './findPastDose';
import { listDoseIssues } from './listDoseIssues';
import { continueInterval, createIntervalRecurrence } from '../../domain/schedules/recurrence';
import { AS_NEEDED_REGIMEN } from '../../domain/schedules/regimen';
import { type Dose, type Recurrence, SLOTS } from '../../domain/schedules/schedule';
import type { DoseChange } from '../../domain/schedules/scheduleChanges';
import {
  allowBlank,
  ignoreUnless,
  positiveQuantityInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

function buildRecurrence(
  fields: ParsedDoseFields,
  frequency: Frequency,
  group: ParsedDoseGroup,
  groupIndex: number,
): Recurrence {
  const { startDate, intervalCount, onDays, offDays, firstDate, lastDoseDate } = fields;
  const length =
    isIntervalFrequency(frequency) && intervalCount
      ? { count: intervalCount, unit: frequency }
      : null;
  if (length && lastDoseDate) {
    return continueInterval(length, lastDoseDate, startDate);
  }
  if (length && firstDate) {
    return createIntervalRecurrence(length, firstDate);
  }
  if (onDays && offDays && firstDate) {
    return { kind: 'cycle', onDays, offDays, firstDate };
  }
  if (frequency === 'alternating') {
    return { kind: 'alternating', dayParity: groupIndex };
  }
  return frequency === 'weekdays'
    ? { kind: 'weekdays', weekdays: group.weekdays }
    : { kind: 'daily' };
}

function buildDoseChange(fields: ParsedDoseFields, frequency: Frequency): DoseChange {
  function listDoses(groups: ParsedDoseGroup[]): Dose[] {
    return groups.flatMap((group, groupIndex) => {
      const recurrence = buildRecurrence(fields, frequency, group, groupIndex);
      return SLOTS.flatMap(slot => {
        const amount = group.amounts[slot];
        return amount ? { slot, amount, recurrence } : [];
      });
    });
  }

  return {
    startDate: fields.startDate,
    doses: listDoses(fields.groups),
    laterSteps: fields.laterSteps.map(({ startDate, groups }) => ({
      startDate,
      doses: listDoses(groups),
    })),
    endDate: fields.endDate,
    primingAmount: fields.primingAmount ?? 0,
    asNeededAmount: fields.asNeededAmount,
  };
}

/** The schema of `values.dose`. It depends on `values`, because a hidden field must not block saving. */
export function createDoseSchema(
  values: DoseFormValues,
  context: DoseContext,
): z.ZodType<DoseChange> {
  const { frequency } = values.dose;
  const { today } = context;
  // An unedited dose is not validated: a finished course's last day is a valid past date.
  const unchangedRegimen = findUnchangedRegimen(values.dose, values.dosageForm.unit, context);
  if (unchangedRegimen) {
    return z.transform(() => ({ ...unchangedRegimen, startDate: today }));
  }
  if (frequency === 'asNeeded') {
    return z
      .object({
        startDate: createStartDateInput(context),
        asNeededAmount: allowBlank(positiveQuantityInput),
      })
      .transform(fields => ({ ...AS_NEEDED_REGIMEN, ...fields }));
  }
  return createDoseFieldsSchema(values, context).transform((fields, parseContext) => {
    listDoseIssues(fields, frequency, today).forEach(issue =>
      parseContext.addIssue({ code: 'custom', ...issue }),
    );
    const pastDose = findPastDose(values.dose, context);
    if (pastDose?.isTaken === null) {
      const message = i18n.t('doses:errors.pastDoseRequired');
      parseContext.addIssue({ code: 'custom', path: ['pastDoseAnswers'], message });
    }
    const startDate = pastDose?.isTaken === false ? pastDose.dueDate : fields.startDate;
    return buildDoseChange({ ...fields, startDate }, frequency);
  });
}

export function createLowStockInput({ frequency }: DoseValues) {
  return ignoreUnless(frequency === 'asNeeded', allowBlank(quantityInput));
}
