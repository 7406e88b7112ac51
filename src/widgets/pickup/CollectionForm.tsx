import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PickupDateField } from './PickupDateField';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { CounterDraft } from '../../domain/pharmacyRun/counterDraft';
import type { Owing } from '../../domain/stock/owing';
import { findLatestRecount, isPickupDateRequired } from '../../domain/stock/pickupQueries';
import type { CollectionDraft } from '../../domain/stock/stockChanges';
import { createPickupDateInput } from '../../features/pickup/createPickupDateInput';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { createCollectionInput } from '../../features/stock/createCollectionInput';
import { formatDate, formatDateInput, formatUseByInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { optionalUseByInput } from '../../shared/forms/inputSchemas';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

type CollectionFormProps = {
  summary: MedicationSummary;
  owing: Owing;
  /** An item of a pharmacy run, which asks for the date itself. */
  initialDraft?: Pick<CounterDraft, 'receivedQuantity' | 'useByDate'>;
  submitLabel: string;
  onSubmit: (draft: CollectionDraft) => void;
};

/** Collects all or part of an owing. */
export function CollectionForm({
  summary,
  owing,
  initialDraft,
  submitLabel,
  onSubmit,
}: CollectionFormProps) {
  const { t } = useTranslation(['medicationDetail', 'pickup']);
  const today = useAppSelector(selectToday);
  const { medication } = summary;
  const [isDateRequired] = useState(() => !initialDraft && isPickupDateRequired(summary, today));
  const { control, handleSubmit } = useForm({
    defaultValues: {
      quantity: formatQuantityInput(
        initialDraft?.receivedQuantity ?? owing.quantity,
        medication.unit,
      ),
      date: isDateRequired ? '' : formatDateInput(today),
      useByDate: formatUseByInput(initialDraft?.useByDate ?? null),
    },
    resolver: zodResolver(
      z.object({
        quantity: createCollectionInput(medication, owing.quantity),
        date: createPickupDateInput(today),
        useByDate: optionalUseByInput,
      }),
    ),
  });
  const date = parseCalendarDate(useWatch({ control, name: 'date' })) ?? today;
  const recount = findLatestRecount(summary, today);

  return (
    <>
      {isDateRequired && <PickupDateField control={control} name="date" today={today} isRequired />}
      {recount && date < recount.date && (
        <Banner
          tone="accent"
          message={t('pickup:beforeRecount', { date: formatDate(recount.date, today) })}
        />
      )}
      <FormQuantityField
        control={control}
        name="quantity"
        medication={medication}
        label={t(
          isDateRequired || initialDraft ? 'owing.collectedEarlier' : 'owing.collectedQuantity',
        )}
        hint={t('owing.collectedQuantityHint')}
      />
      <FormUseByField control={control} name="useByDate" />
      <Button label={submitLabel} onPress={handleSubmit(draft => onSubmit(draft))} />
    </>
  );
}
