import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createCollectionInput } from './createCollectionInput';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { type Slot, slotSchema } from '../../domain/schedules/schedule';
import {
  getMaxCorrectedQuantity,
  getStoredDate,
  type StockEventCorrection,
} from '../../domain/stock/historyChanges';
import { findLatestRecount } from '../../domain/stock/pickupQueries';
import type { Recount, StockEvent } from '../../domain/stock/stockEvent';
import { formatDateInput, formatUseByInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import {
  allowContainers,
  createPastDateInput,
  createSupplyInput,
  dateInput,
  ignoreUnless,
  optionalUseByInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** A History entry, as typed. `isInRecount` is null until the user answers. */
type CorrectionValues = {
  quantity: string;
  date: string;
  useByDate: string;
  takenSlots: Slot[];
  isInRecount: boolean | null;
};

/** Returns what the user has already said about `event` and `recount`, or null. */
function getStoredAnswer(event: StockEvent, recount: Recount | null): boolean | null {
  if (event.kind === 'pickup' && event.isAlreadyCounted && event.date === recount?.date) {
    return true;
  }
  return recount && event.excludedFromRecountId === recount.id ? false : null;
}

function createQuantityInput(summary: MedicationSummary, event: StockEvent) {
  const { medication } = summary;
  switch (event.kind) {
    case 'pickup':
      return createSupplyInput(quantityInput, medication);
    case 'collection':
      return createCollectionInput(medication, getMaxCorrectedQuantity(summary, event));
    default:
      return allowContainers(quantityInput, medication);
  }
}

export function useCorrectionForm(
  summary: MedicationSummary,
  event: StockEvent,
  today: CalendarDate,
) {
  const recount = findLatestRecount(summary, today);
  const storedDate = getStoredDate(summary, event);
  const initialValues: CorrectionValues = {
    quantity: formatQuantityInput(Math.abs(event.quantity), summary.medication.unit),
    date: formatDateInput(storedDate),
    useByDate: formatUseByInput(event.kind === 'adjust' ? null : event.useByDate),
    takenSlots: event.kind === 'recount' ? event.takenSlots : [],
    isInRecount: getStoredAnswer(event, recount),
  };

  /** True when `values` move the event onto or back across the recount, or it has an answer. */
  function isAnswerNeeded(values: CorrectionValues): boolean {
    const date = parseCalendarDate(values.date);
    if (!recount || !date || date > recount.date) {
      return false;
    }
    return date === storedDate
      ? initialValues.isInRecount !== null
      : date === recount.date || event.date >= recount.date;
  }

  function createSchema(
    values: CorrectionValues,
  ): z.ZodType<StockEventCorrection, CorrectionValues> {
    const isQuantityEdited = values.quantity !== initialValues.quantity;
    return z
      .object({
        quantity: isQuantityEdited ? createQuantityInput(summary, event) : quantityInput,
        date: values.date === initialValues.date ? dateInput : createPastDateInput(today),
        useByDate: optionalUseByInput,
        takenSlots: z.array(slotSchema),
        isInRecount: ignoreUnless(
          isAnswerNeeded(values),
          z
            .boolean()
            .nullable()
            .refine(answer => answer !== null, i18n.t('stock:recountQuestion.required')),
        ),
      })
      .transform(fields =>
        event.quantity < 0 ? { ...fields, quantity: -fields.quantity } : fields,
      );
  }

  const form = useForm({
    defaultValues: initialValues,
    resolver: createDependentResolver(createSchema),
  });
  useRevalidation(form);
  const values = useWatch({ control: form.control, compute: typedValues => ({ ...typedValues }) });

  return {
    form,
    values,
    /** The recount to ask about, if any. */
    recount: isAnswerNeeded(values) ? recount : null,
    /** Null while a field is invalid. */
    correction: createSchema(values).safeParse(values).data ?? null,
  };
}
