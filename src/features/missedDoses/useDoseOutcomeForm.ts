import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MissedDose } from '../../domain/missedDoses/findMissedDose';
import { type DoseOutcomeDraft, getTakenDateRange } from '../../domain/missedDoses/planDoseOutcome';
import { formatShortDate } from '../../shared/format/formatDate';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import { dateInput, ignoreUnless } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'shortage', 'question');

export const DOSE_ANSWERS = ['today', 'dueDate', 'skipped', 'otherDate'] as const;

type DoseOutcomeValues = {
  answer: (typeof DOSE_ANSWERS)[number] | null;
  otherDate: string;
  isFromStock: boolean;
};

/** No answer is preselected, because a default would read as advice. */
export function useDoseOutcomeForm(
  medicationId: string,
  missedDose: MissedDose,
  today: CalendarDate,
) {
  const { dueDate } = missedDose;
  const dateRange = getTakenDateRange(missedDose, today);
  const { minDate, maxDate } = dateRange;

  function createSchema(values: DoseOutcomeValues): z.ZodType<DoseOutcomeDraft, DoseOutcomeValues> {
    const takenDateInput = dateInput.pipe(
      z.custom<CalendarDate>().refine(
        date => date >= minDate && date <= maxDate,
        t('dateOutOfRange', {
          min: formatShortDate(minDate, today),
          max: formatShortDate(maxDate, today),
        }),
      ),
    );
    return z
      .object({
        answer: z.enum(DOSE_ANSWERS, t('answerRequired')),
        otherDate: ignoreUnless(values.answer === 'otherDate', takenDateInput),
        isFromStock: z.boolean(),
      })
      .transform(({ answer, otherDate, isFromStock }) => {
        const takenDates = { today, dueDate, otherDate, skipped: null };
        return { medicationId, dueDate, takenDate: takenDates[answer], isFromStock };
      });
  }

  const form = useForm({
    defaultValues: { answer: null, otherDate: '', isFromStock: true },
    resolver: createDependentResolver(createSchema),
  });
  useRevalidation(form);
  const values = useWatch({ control: form.control, compute: typedValues => ({ ...typedValues }) });

  return { form, dateRange, draft: createSchema(values).safeParse(values).data ?? null };
}
