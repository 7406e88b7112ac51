import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DoseUnit } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormTextField } from '../../shared/forms/FormField';
import { positiveQuantityInput } from '../../shared/forms/inputSchemas';
import { Button } from '../../shared/ui/Button';

const quantityFormSchema = z.object({ quantity: positiveQuantityInput });

type QuantityFormProps = {
  label: string;
  hint?: string;
  unit: DoseUnit;
  onSubmit: (quantity: Quantity) => void;
};

/** One positive quantity and a Save button. */
export function QuantityForm({ label, hint, unit, onSubmit }: QuantityFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { quantity: '' },
    resolver: zodResolver(quantityFormSchema),
  });
  return (
    <>
      <FormTextField
        control={control}
        name="quantity"
        label={label}
        hint={hint}
        inputMode="decimal"
        suffix={formatUnit(unit)}
      />
      <Button
        label={t('actions.save')}
        onPress={handleSubmit(({ quantity }) => onSubmit(quantity))}
      />
    </>
  );
}
