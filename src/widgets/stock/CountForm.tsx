import { difference, intersection } from 'es-toolkit/array';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CountFields, type CountFieldsProps } from './CountFields';
import { sumBoxedQuantities } from '../../domain/box/boxContents';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Slot } from '../../domain/schedules/schedule';
import { listPackSlots } from '../../domain/stock/countQueries';
import type { StockCount } from '../../domain/stock/stockChanges';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import {
  type CountValues,
  createCountSchema,
  createCountValues,
  getCountingRules,
} from '../../features/stock/countValues';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

type CountFormProps = Pick<CountFieldsProps, 'label' | 'hint'> & {
  summary: MedicationSummary;
  initialValues?: CountValues;
  /** Slots that the caller has already asked about. */
  answeredSlots?: readonly Slot[];
  submitLabel: string;
  isPending?: boolean;
  onSubmit: (count: StockCount) => void;
};

export function CountForm({
  summary,
  initialValues,
  answeredSlots = [],
  submitLabel,
  isPending,
  onSubmit,
  ...fieldProps
}: CountFormProps) {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const today = useAppSelector(selectToday);
  const rules = getCountingRules(summary.medication);
  const packSlots = difference(listPackSlots(summary, today), answeredSlots);
  const form = useForm({
    defaultValues: { count: initialValues ?? createCountValues(summary) },
    resolver: createDependentResolver(({ count }: { count: CountValues }) =>
      z.object({ count: createCountSchema(count, rules, today) }),
    ),
  });
  useRevalidation(form);
  const submitForm = form.handleSubmit(({ count }) =>
    onSubmit({ ...count, takenSlots: intersection(count.takenSlots, packSlots) }),
  );

  return (
    <FormProvider {...form}>
      <CountFields
        rules={rules}
        packSlots={packSlots}
        hint={t(sumBoxedQuantities(summary.boxedQuantities) > 0 ? 'hintWithBox' : 'hint')}
        {...fieldProps}
      />
      <FormUseByField control={form.control} name="count.useByDate" />
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
    </FormProvider>
  );
}
