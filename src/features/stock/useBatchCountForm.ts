import { intersection, union, without } from 'es-toolkit/array';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  type CountValues,
  createBlankCountValues,
  createCountSchema,
  getCountingRules,
  hasCountedQuantity,
} from './countValues';
import type { MedicationCount } from './stockThunks';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Slot } from '../../domain/schedules/schedule';
import { listPackSlots } from '../../domain/stock/countQueries';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../runtime/runtimeSelectors';

export type BatchCountValues = { counts: CountValues[] };
export type BatchCountRow = { summary: MedicationSummary; packSlots: Slot[] };

function createRowSchema(
  { summary: { medication }, packSlots }: BatchCountRow,
  values: CountValues | undefined,
  today: CalendarDate,
): z.ZodType<MedicationCount | null> {
  if (!values || !hasCountedQuantity(values)) {
    return z.transform(() => null);
  }
  return createCountSchema(values, getCountingRules(medication), today).transform(count => ({
    ...count,
    medicationId: medication.id,
    takenSlots: intersection(count.takenSlots, packSlots),
  }));
}

/** Counts several medications together. A medication whose quantity is blank is left out. */
export function useBatchCountForm(
  summaries: readonly MedicationSummary[],
  initialTakenSlots: readonly Slot[] = [],
) {
  const today = useAppSelector(selectToday);
  // The fields are bound by index, so the list must not change while the form is open.
  const [rows] = useState((): BatchCountRow[] =>
    summaries.map(summary => ({ summary, packSlots: listPackSlots(summary, today) })),
  );
  const [takenSlots, setTakenSlots] = useState(initialTakenSlots);

  const form = useForm({
    defaultValues: {
      counts: rows.map(row => createBlankCountValues(row.summary, initialTakenSlots)),
    },
    resolver: createDependentResolver(({ counts }: BatchCountValues) => {
      const rowSchemas = rows.map((row, index) => createRowSchema(row, counts[index], today));
      return z
        .object({ counts: z.tuple(rowSchemas as [z.ZodType<MedicationCount | null>]) })
        .transform(fields => fields.counts.filter(count => count !== null));
    }),
  });
  useRevalidation(form);
  const countedRowCount = useWatch({
    control: form.control,
    compute: ({ counts }) => counts.filter(hasCountedQuantity).length,
  });

  /** Answers for every medication, each of which can then be changed on its own. */
  function toggleTakenSlot(slot: Slot) {
    const applyAnswer = (slots: readonly Slot[]) =>
      takenSlots.includes(slot) ? without(slots, slot) : union(slots, [slot]);
    setTakenSlots(applyAnswer);
    form
      .getValues('counts')
      .forEach((count, index) =>
        form.setValue(`counts.${index}.takenSlots`, applyAnswer(count.takenSlots)),
      );
  }

  return { form, rows, countedRowCount, takenSlots, toggleTakenSlot };
}

export type BatchCountForm = ReturnType<typeof useBatchCountForm>;
