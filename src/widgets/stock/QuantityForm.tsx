import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import {
  allowContainers,
  createSupplyInput,
  positiveQuantityInput,
} from '../../shared/forms/inputSchemas';
import { Button } from '../../shared/ui/Button';

type QuantityFormProps = {
  label: string;
  hint?: string;
  medication: Medication;
  /** The quantity comes from a pharmacy, so it has the checks of a pickup. */
  isSupply?: boolean;
  onSubmit: (quantity: Quantity) => void;
};

/** One positive quantity and a Save button. */
export function QuantityForm({ label, hint, medication, isSupply, onSubmit }: QuantityFormProps) {
  const { t } = useTranslation();
  const createInput = isSupply ? createSupplyInput : allowContainers;
  const { control, handleSubmit } = useForm({
    defaultValues: { quantity: '' },
    resolver: zodResolver(z.object({ quantity: createInput(positiveQuantityInput, medication) })),
  });
  return (
    <>
      <FormQuantityField
        control={control}
        name="quantity"
        medication={medication}
        label={label}
        hint={hint}
      />
      <Button
        label={t('actions.save')}
        onPress={handleSubmit(({ quantity }) => onSubmit(quantity))}
      />
    </>
  );
}
