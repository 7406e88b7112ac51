import { useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { z } from 'zod';

import {
  createCorrectionContext,
  createDoseContext,
  createNewCourseContext,
  type DoseContext,
  findUnchangedRegimen,
} from './doseContext';
import { createDoseSchema, createLowStockInput } from './doseSchema';
import { createDoseValues, type DoseFormValues } from './doseValues';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findFinishedDate } from '../../domain/schedules/finishedCourse';
import type { DoseDraft } from '../../domain/schedules/planDoseSave';
import type { Schedule } from '../../domain/schedules/schedule';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../runtime/runtimeSelectors';

function chooseContext(
  summary: MedicationSummary,
  schedule: Schedule | undefined,
  today: CalendarDate,
): DoseContext {
  const { schedules } = summary.records;
  if (schedule) {
    return createCorrectionContext(schedules, schedule, today);
  }
  const finishedDate = findFinishedDate(summary.regimen, today);
  return finishedDate
    ? createNewCourseContext(summary.records, finishedDate, today)
    : createDoseContext(summary, today);
}

function createFormValues(
  { form, unit, lowStockLevel }: Medication,
  context: DoseContext,
): DoseFormValues {
  const dose = createDoseValues(context.savedRegimen, unit);
  const firstDate = context.mode === 'newCourse' ? '' : dose.firstDate;
  const startDate = context.mode === 'change' ? '' : formatDateInput(context.defaultStartDate);
  return {
    dose: { ...dose, startDate, firstDate },
    dosageForm: { form, unit },
    lowStockLevel: formatQuantityInput(lowStockLevel, unit),
  };
}

/** The form of the Dose screen. With `scheduleId` it corrects that schedule instead of adding one. */
export function useDoseForm(summary: MedicationSummary, scheduleId: string | undefined) {
  const today = useAppSelector(selectToday);
  // Saving changes `summary`, which must not change the form's mode while the screen closes.
  const [initialSummary] = useState(summary);
  const { medication, records } = initialSummary;
  const schedule = records.schedules.find(candidate => candidate.id === scheduleId);
  const context = chooseContext(initialSummary, schedule, today);

  function createSchema(values: DoseFormValues) {
    return z
      .object({
        dose: createDoseSchema(values, context),
        lowStockLevel: createLowStockInput(values.dose),
      })
      .transform(({ dose, lowStockLevel }): DoseDraft => ({
        medicationId: medication.id,
        scheduleId,
        // Only what was edited is saved, so that a sync's changes meanwhile are kept.
        change: findUnchangedRegimen(values.dose, medication.unit, context) ? undefined : dose,
        lowStockLevel:
          values.dose.frequency === 'asNeeded' && lowStockLevel !== medication.lowStockLevel
            ? lowStockLevel
            : undefined,
      }));
  }

  const form = useForm({
    defaultValues: createFormValues(medication, context),
    resolver: createDependentResolver(createSchema),
  });
  useRevalidation(form);
  return { form, context, createSchema };
}

/** For the dose fields, which render inside the `FormProvider` of Review or of the Dose screen. */
export const useDoseFormContext = useFormContext<DoseFormValues>;
