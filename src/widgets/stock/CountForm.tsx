import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { CountFields } from './CountFields';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { StockCount } from '../../domain/stock/stockChanges';
import { selectToday } from '../../features/session/sessionSelectors';
import {
  type CountValues,
  createCountSchema,
  createCountValues,
  getCountingRules,
} from '../../features/stock/countValues';
import { createDependentResolver, useRevalidation } from '../../shared/forms/dependentFields';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

type CountFormProps = {
  summary: MedicationSummary;
  submitLabel: string;
  onSubmit: (count: StockCount) => void;
};

export function CountForm({ summary, submitLabel, onSubmit }: CountFormProps) {
  const today = useAppSelector(selectToday);
  const rules = getCountingRules(summary.medication);
  const form = useForm({
    defaultValues: { count: createCountValues(summary) },
    resolver: createDependentResolver(({ count }: { count: CountValues }) =>
      z.object({ count: createCountSchema(count, rules, today) }),
    ),
  });
  useRevalidation(form);

  return (
    <FormProvider {...form}>
      <CountFields rules={rules} hasBoxedStock={summary.boxedQuantity > 0} />
      <Button label={submitLabel} onPress={form.handleSubmit(({ count }) => onSubmit(count))} />
    </FormProvider>
  );
}
