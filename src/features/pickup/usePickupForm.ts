import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createPickupDateInput } from './createPickupDateInput';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getSupplyQuantity } from '../../domain/medications/getSupplyQuantity';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { countSupplies, type ResolvedScript } from '../../domain/scripts/script';
import { findActiveScript, findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { findLatestRecount, isPickupDateRequired } from '../../domain/stock/pickupQueries';
import type { PickupDraft } from '../../domain/stock/planPickup';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import {
  allowBlank,
  createIntegerInput,
  createSupplyInput,
  optionalUseByInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** Record Pickup, as typed. */
export type PickupValues = {
  scriptId: string;
  isWithoutScript: boolean;
  received: string;
  owed: string;
  date: string;
  supplyCount: string;
  useByDate: string;
  /** The answer for a recount on `date`, and the answer for one after it. */
  isAlreadyCounted: boolean;
  isInLaterRecount: boolean;
};

/** Two candidates mean that a new code arrived before the last pickup was recorded, so the user chooses. */
function listCandidateScripts(
  { medication, scripts }: MedicationSummary,
  scriptId: string | undefined,
): ResolvedScript[] {
  if (scriptId) {
    return scripts.filter(script => script.id === scriptId);
  }
  const candidates = [findUnrecordedScript(scripts), findActiveScript(scripts)];
  return medication.isPrescription ? candidates.filter(script => script !== null) : [];
}

/** With no later code saved, a code that eRx reported as dispensed is the one being recorded. */
function getDefaultScriptId([firstScript, secondScript]: readonly ResolvedScript[]): string {
  const isCertain =
    !secondScript || (firstScript?.check?.status === 'dispensed' && secondScript.code === null);
  return firstScript && isCertain ? firstScript.id : '';
}

export function usePickupForm(
  summary: MedicationSummary,
  scriptId: string | undefined,
  today: CalendarDate,
  initialValues: Partial<PickupValues> = {},
) {
  const { medication } = summary;
  const recount = findLatestRecount(summary, today);
  // A snapshot, so that a sync cannot move the form on to the next repeat while it is open.
  const [candidates] = useState(() => listCandidateScripts(summary, scriptId));
  const [isDateRequired] = useState(() => isPickupDateRequired(summary, today));
  const findScript = (values: PickupValues) =>
    values.isWithoutScript ? null : (candidates.find(({ id }) => id === values.scriptId) ?? null);

  function createSchema(values: PickupValues): z.ZodType<PickupDraft, PickupValues> {
    const script = findScript(values);
    const isScriptRequired = candidates.length > 0 && !values.isWithoutScript;
    const supplyInput = createSupplyInput(quantityInput, medication);
    return z
      .object({
        scriptId: z
          .string()
          .refine(() => script || !isScriptRequired, i18n.t('pickup:scriptChoice.required')),
        isWithoutScript: z.boolean(),
        received: supplyInput,
        owed: allowBlank(supplyInput),
        date: createPickupDateInput(today),
        supplyCount: script
          ? createIntegerInput(1, countSupplies(script))
          : z.string().transform(() => 1),
        useByDate: optionalUseByInput,
        isAlreadyCounted: z.boolean(),
        isInLaterRecount: z.boolean(),
      })
      .refine(({ received, owed }) => received || owed, {
        path: ['received'],
        message: i18n.t('pickup:nothingEntered'),
      })
      .transform(
        ({ received, owed, date, supplyCount, useByDate, isAlreadyCounted, isInLaterRecount }) => ({
          medicationId: medication.id,
          scriptId: script?.id ?? null,
          date,
          receivedQuantity: received,
          owedQuantity: owed ?? 0,
          supplyCount,
          useByDate,
          isAlreadyCounted: isAlreadyCounted && date === recount?.date,
          excludedFromRecountId:
            recount && date < recount.date && !isInLaterRecount ? recount.id : undefined,
        }),
      );
  }

  const [firstCandidate] = candidates;
  const form = useForm({
    defaultValues: {
      scriptId: getDefaultScriptId(candidates),
      isWithoutScript: false,
      received: formatQuantityInput(
        firstCandidate?.quantity ?? getSupplyQuantity(summary),
        medication.unit,
      ),
      owed: '',
      date: isDateRequired ? '' : formatDateInput(today),
      supplyCount: '1',
      useByDate: '',
      isAlreadyCounted: false,
      isInLaterRecount: true,
      ...initialValues,
    },
    resolver: createDependentResolver(createSchema),
  });
  useRevalidation(form);
  const values = useWatch({ control: form.control, compute: typedValues => ({ ...typedValues }) });

  return {
    form,
    values,
    candidates,
    recount,
    isDateRequired,
    script: findScript(values),
    /** Null while a field is invalid. */
    draft: createSchema(values).safeParse(values).data ?? null,
  };
}

export type PickupForm = ReturnType<typeof usePickupForm>;
