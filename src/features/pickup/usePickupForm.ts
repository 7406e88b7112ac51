import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getSupplyQuantity } from '../../domain/medications/getSupplyQuantity';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { countSupplies, type ResolvedScript } from '../../domain/scripts/script';
import { findActiveScript, findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import type { PickupDraft } from '../../domain/stock/planPickup';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import {
  allowBlank,
  createIntegerInput,
  createPastDateInput,
  createSupplyInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** Record Pickup, as typed. */
type PickupValues = {
  scriptId: string;
  isWithoutScript: boolean;
  received: string;
  owed: string;
  date: string;
  supplyCount: string;
  isAlreadyCounted: boolean;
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

export function usePickupForm(
  summary: MedicationSummary,
  scriptId: string | undefined,
  today: CalendarDate,
) {
  const { medication } = summary;
  // A snapshot, so that a sync cannot move the form on to the next repeat while it is open.
  const [candidates] = useState(() => listCandidateScripts(summary, scriptId));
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
        date: createPastDateInput(today),
        supplyCount: script
          ? createIntegerInput(1, countSupplies(script))
          : z.string().transform(() => 1),
        isAlreadyCounted: z.boolean(),
      })
      .refine(({ received, owed }) => received || owed, {
        path: ['received'],
        message: i18n.t('pickup:nothingEntered'),
      })
      .transform(({ received, owed, date, supplyCount, isAlreadyCounted }) => ({
        medicationId: medication.id,
        scriptId: script?.id ?? null,
        date,
        receivedQuantity: received,
        owedQuantity: owed ?? 0,
        supplyCount,
        isAlreadyCounted: isAlreadyCounted && date === summary.balance.recount?.date,
        useByDate: null,
      }));
  }

  const [firstCandidate] = candidates;
  const form = useForm({
    defaultValues: {
      scriptId: firstCandidate && candidates.length === 1 ? firstCandidate.id : '',
      isWithoutScript: false,
      received: formatQuantityInput(
        firstCandidate?.quantity ?? getSupplyQuantity(summary),
        medication.unit,
      ),
      owed: '',
      date: formatDateInput(today),
      supplyCount: '1',
      isAlreadyCounted: false,
    },
    resolver: createDependentResolver(createSchema),
  });
  useRevalidation(form);
  const values = useWatch({ control: form.control, compute: typedValues => ({ ...typedValues }) });

  return {
    form,
    values,
    candidates,
    script: findScript(values),
    /** Null while a field is invalid. */
    draft: createSchema(values).safeParse(values).data ?? null,
  };
}

export type PickupForm = ReturnType<typeof usePickupForm>;
